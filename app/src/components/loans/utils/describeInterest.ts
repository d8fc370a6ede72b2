import {
  countDaysBetween,
  isShorterThanMonth,
  type Instalment,
} from '@lunas/core';
import type { LoanWithState } from '../../../hooks';
import { t } from '../../../locales/i18n';
import { describeMonthlyRate, describeTenure } from '../../../utils';

/** Says how an instalment's interest was worked out, one step a line. */
export function describeInterest(
  loan: LoanWithState,
  { periodStartDate, dueDate, extras }: Instalment
): string {
  const { endedOn } = loan.state;
  const periodDays = countDaysBetween(periodStartDate, dueDate);
  const lastAccrualDate = endedOn && endedOn < dueDate ? endedOn : dueDate;

  const monthlyRate = describeMonthlyRate(loan.annualRate);
  const lines: string[] = [
    isShorterThanMonth(loan)
      ? t('loans.instalment.interestWeeks', {
          monthlyRate,
          tenure: describeTenure(loan),
        })
      : t('loans.instalment.interestMonth', { monthlyRate }),
  ];
  if (lastAccrualDate < dueDate) {
    lines.push(
      t('loans.instalment.interestEnded', {
        elapsedDays: countDaysBetween(periodStartDate, lastAccrualDate),
        periodDays,
        date: lastAccrualDate,
      })
    );
  }
  for (const { date, amount } of extras.filter(
    (extra) => extra.date < lastAccrualDate
  )) {
    lines.push(
      t('loans.instalment.interestExtra', {
        days: countDaysBetween(date, lastAccrualDate),
        periodDays,
        amount,
      })
    );
  }
  return lines.join('\n');
}
