import { formatMoney, type LoanEstimate } from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, FigureRow } from '../../ui';

interface CostRowsProps {
  estimate: LoanEstimate;
}

/** What a loan costs when every instalment is paid on time. */
export function CostRows({ estimate }: CostRowsProps): JSX.Element {
  const { t } = useTranslation();
  const { rows, levelPayment, totalInterest, totalRepayable } = estimate;
  const lastAmount = rows.at(-1)?.amount;
  return (
    <>
      <FigureRow
        label={t('schedule.payment', { count: rows.length })}
        value={formatMoney(levelPayment)}
        hint={
          lastAmount === levelPayment
            ? undefined
            : t('schedule.lastPayment', { amount: lastAmount })
        }
      />
      <FigureRow
        label={t('schedule.totalInterest')}
        value={formatMoney(totalInterest)}
      />
      <Divider />
      <FigureRow
        label={t('schedule.totalRepayable')}
        value={formatMoney(totalRepayable)}
        isTotal
      />
    </>
  );
}
