import {
  estimateLoan,
  findCeilingViolation,
  formatMoney,
  type BasisPoints,
} from '@lunas/core';
import { useMemo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../../theme';
import { ExpandableSchedule, ScheduleChart, WeeksNotice } from '../../schedule';
import {
  BigAmount,
  Card,
  Columns,
  Divider,
  Notice,
  Stat,
  Text,
} from '../../ui';
import type { LoanRequest } from '../utils/loanRequest';

interface EstimateResultProps extends LoanRequest {
  annualRate: BasisPoints;
}

export function EstimateResult({
  loanType,
  amount,
  tenure,
  tenureUnit,
  annualRate,
}: EstimateResultProps): JSX.Element {
  const { t } = useTranslation();
  const terms = useMemo(
    () => ({
      loanType,
      principal: amount,
      tenure,
      tenureUnit,
      annualRate,
      lateFee: 0,
    }),
    [loanType, amount, tenure, tenureUnit, annualRate]
  );
  const { rows, levelPayment, totalInterest, totalRepayable } = useMemo(
    () => estimateLoan(terms),
    [terms]
  );

  return (
    <>
      {findCeilingViolation(terms) && (
        <Notice tone="warning" message={t('calculator.cannotOffer')} />
      )}
      <WeeksNotice terms={terms} />
      <Card isHero>
        <View accessible style={styles.payment}>
          <Text color="muted">
            {t('schedule.payment', { count: rows.length })}
          </Text>
          <BigAmount amount={levelPayment} />
        </View>
        {rows.length > 1 && (
          <ScheduleChart
            rows={rows}
            startLabel={t('schedule.month', { seq: 1 })}
            endLabel={String(rows.length)}
          />
        )}
        <Divider />
        <Columns minColumnWidth={sizes.minNarrowColumn}>
          <Stat
            label={t('schedule.totalInterest')}
            value={formatMoney(totalInterest)}
            isCentered
          />
          <Stat
            label={t('schedule.totalRepayable')}
            value={formatMoney(totalRepayable)}
            isCentered
          />
        </Columns>
      </Card>
      <ExpandableSchedule rows={rows} />
      <Text variant="caption" color="muted" isCentered>
        {t('calculator.estimateOnly')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ payment: { alignItems: 'center' } });
