import { formatDate, getRepaidPercent } from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LoanWithState } from '../../../hooks';
import { sizes, spacing } from '../../../theme';
import { describeTenure } from '../../../utils';
import { BigAmount, Card, Divider, SpacedRow, Stat, Text } from '../../ui';
import { countInstalmentsWithStatus } from '../utils/selectors';
import { LoanStatusPill } from './LoanStatusPill';
import { ProgressRing } from './ProgressRing';

interface LoanSummaryProps {
  loan: LoanWithState;
}

export function LoanSummary({ loan }: LoanSummaryProps): JSX.Element {
  const { t } = useTranslation();
  const { state } = loan;
  const headline =
    state.status === 'settled'
      ? {
          label: t('loans.totalPaid'),
          amount: state.totalPaid,
          detail: t('loans.settledCost', { ...state.paid }),
        }
      : {
          label: t('loans.principalLeft'),
          amount: state.quote.outstandingPrincipal,
          detail: t('loans.ofPrincipal', {
            amount: loan.principal,
            paidCount: countInstalmentsWithStatus(state, 'paid'),
            count: state.instalments.length,
          }),
        };

  return (
    <Card isHero>
      <View style={styles.row}>
        <View accessible style={styles.headline}>
          <View style={[styles.row, styles.labelRow]}>
            <Text variant="small" color="muted">
              {headline.label}
            </Text>
            <LoanStatusPill status={state.status} />
          </View>
          <BigAmount
            amount={headline.amount}
            variant="figure"
            reservedWidth={sizes.progressRing}
          />
          <Text variant="caption" color="muted">
            {headline.detail}
          </Text>
        </View>
        <ProgressRing percent={getRepaidPercent(state)} />
      </View>
      <Divider />
      <SpacedRow>
        <Stat
          label={t('loans.rate')}
          value={t('common.yearlyRate', { rate: loan.annualRate })}
        />
        <Stat label={t('loans.tenure')} value={describeTenure(loan)} />
        <Stat label={t('loans.started')} value={formatDate(loan.startDate)} />
      </SpacedRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labelRow: { flexWrap: 'wrap' },
  headline: { flex: 1, gap: spacing.xxs },
});
