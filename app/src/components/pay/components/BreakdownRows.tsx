import { formatMoney, type Breakdown } from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../ui';

interface BreakdownRowsProps {
  breakdown: Breakdown;
}

export function BreakdownRows({ breakdown }: BreakdownRowsProps): JSX.Element {
  const { t } = useTranslation();
  const { principal, interest, fees, refundDue } = breakdown;
  return (
    <>
      <FigureRow label={t('common.principal')} value={formatMoney(principal)} />
      <FigureRow
        label={t('common.interest')}
        value={formatMoney(interest)}
        hint={interest < 0 ? t('pay.interestCredit') : undefined}
      />
      <FigureRow label={t('common.fees')} value={formatMoney(fees)} />
      {refundDue > 0 && (
        <FigureRow label={t('pay.toRefund')} value={formatMoney(refundDue)} />
      )}
    </>
  );
}
