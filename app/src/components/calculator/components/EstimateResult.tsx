import { estimateLoan, findCeilingViolation, formatMoney } from '@lunas/core';
import type { JSX } from 'react';
import { useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../../theme';
import { ExpandableSchedule, ScheduleChart, WeeksNotice } from '../../schedule';
import {
  BigAmount,
  Card,
  Columns,
  Divider,
  HeroCard,
  Notice,
  Stat,
  Text,
} from '../../ui';
import { parseTerms, type CalculatorValues } from '../utils/calculatorValues';

export function EstimateResult(): JSX.Element {
  const { t } = useTranslation();
  const { values } = useFormState<CalculatorValues>({
    subscription: { values: true },
  });
  const terms = parseTerms(values);
  if (!terms) {
    return (
      <HeroCard>
        <Text color="muted" isCentered>
          {t('calculator.incomplete')}
        </Text>
      </HeroCard>
    );
  }

  const { rows, levelPayment, totalInterest, totalRepayable } =
    estimateLoan(terms);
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
