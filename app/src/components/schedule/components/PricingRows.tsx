import { applyRateCap, formatRate, type LoanTerms } from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { describeMonthlyRate } from '../../../utils';
import { FigureRow } from '../../ui';

interface PricingRowsProps {
  terms: Pick<
    LoanTerms,
    'annualRate' | 'lateFee' | 'earlyFeePct' | 'earlyFeeFreeDays'
  >;
}

/** The rate and every fee of an offer or a loan. */
export function PricingRows({ terms }: PricingRowsProps): JSX.Element {
  const { t } = useTranslation();
  const { lateFee, earlyFeePct, earlyFeeFreeDays } = terms;
  const rate = applyRateCap(terms.annualRate);
  return (
    <>
      <FigureRow
        label={t('schedule.rate')}
        value={t('common.yearlyRate', { rate })}
        hint={t('schedule.rateHint', {
          monthlyRate: describeMonthlyRate(rate),
        })}
      />
      {lateFee > 0 ? (
        <FigureRow
          label={t('schedule.lateFee')}
          value={t('schedule.lateFeeValue', { amount: lateFee })}
          hint={t('schedule.lateFeeHint')}
        />
      ) : (
        <FigureRow label={t('schedule.lateFee')} value={t('common.none')} />
      )}
      {earlyFeePct > 0 ? (
        <FigureRow
          label={t('schedule.earlyFee')}
          value={formatRate(earlyFeePct)}
          hint={t('schedule.earlyFeeHint', { days: earlyFeeFreeDays })}
        />
      ) : (
        <FigureRow label={t('schedule.earlyFee')} value={t('common.none')} />
      )}
    </>
  );
}
