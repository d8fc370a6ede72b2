import { formatMoney, getLastFeeFreeDate } from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoanWithState } from '../../../hooks';
import { describeMonthlyRate } from '../../../utils';
import { Card, Divider, FigureRow } from '../../ui';

interface QuoteLinesProps {
  loan: LoanWithState;
}

export function QuoteLines({ loan }: QuoteLinesProps): JSX.Element {
  const { t } = useTranslation();
  const { quote, asOf } = loan.state;
  const { currentAccrual, carriedInterest } = quote;
  return (
    <Card>
      <FigureRow
        label={t('loans.principalLeft')}
        value={formatMoney(quote.outstandingPrincipal)}
      />
      {carriedInterest > 0 && (
        <FigureRow
          label={t('loans.quote.pastInterest')}
          value={formatMoney(carriedInterest)}
          hint={t('loans.quote.pastInterestHint')}
        />
      )}
      {currentAccrual && (
        <FigureRow
          label={t('loans.quote.interest', {
            date: loan.state.closedOn ?? asOf,
          })}
          value={formatMoney(currentAccrual.interest)}
          hint={t('loans.quote.interestHint', {
            ...currentAccrual,
            monthlyRate: describeMonthlyRate(loan.annualRate),
          })}
        />
      )}
      {carriedInterest < 0 && (
        <FigureRow
          label={t('loans.quote.interestCredit')}
          value={formatMoney(carriedInterest)}
          valueColor="success"
          hint={t('loans.quote.interestCreditHint')}
        />
      )}
      <FigureRow
        label={t('loans.quote.unpaidFees')}
        value={formatMoney(quote.unpaidFees)}
      />
      <FigureRow
        label={t('schedule.earlyFee')}
        value={formatMoney(quote.earlyFee)}
        hint={t(`loans.quote.earlyFeeHint.${quote.earlyFeeBasis}`, {
          percentage: loan.earlyFeePct,
          date: getLastFeeFreeDate(loan),
        })}
      />
      <Divider />
      <FigureRow
        label={t('common.total')}
        value={formatMoney(quote.total)}
        isTotal
      />
    </Card>
  );
}
