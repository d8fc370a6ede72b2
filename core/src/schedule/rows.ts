import { sumAmounts, type Cents } from '../units/money';
import {
  computeAccruedInterest,
  computeInterest,
  type PeriodActivity,
} from './interest';
import type { RepaymentPlan } from './repaymentPlan';

export interface ScheduleRow {
  seq: number;
  /** The principal that has not fallen due when the period starts. */
  openingBalance: Cents;
  principalPart: Cents;
  interestPart: Cents;
  /** `principalPart + interestPart` */
  amount: Cents;
  closingBalance: Cents;
}

/**
 * Splits the level payment into interest and principal, period by period. The
 * last row takes whatever principal is left. Extra principal in `periods`
 * keeps the level payment and so shortens the schedule.
 */
export function buildRows(
  plan: RepaymentPlan,
  periods: readonly PeriodActivity[] = []
): ScheduleRow[] {
  const rows: ScheduleRow[] = [];
  let openingBalance = plan.principal;
  for (let seq = 1; openingBalance > 0; seq++) {
    const period = periods[seq - 1];
    let interestPart = computeInterest(plan.periodRate, openingBalance);
    let balance = openingBalance;
    if (period?.extras.length) {
      interestPart = computeAccruedInterest(
        plan.periodRate,
        openingBalance,
        period,
        period.dueDate
      );
      balance -= sumAmounts(period.extras, (extra) => extra.amount);
    }
    const principalPart =
      seq === plan.instalmentCount
        ? balance
        : Math.min(balance, plan.levelPayment - interestPart);
    const closingBalance = balance - principalPart;
    rows.push({
      seq,
      openingBalance,
      principalPart,
      interestPart,
      amount: principalPart + interestPart,
      closingBalance,
    });
    openingBalance = closingBalance;
  }
  return rows;
}

export function sumInterest(rows: readonly ScheduleRow[]): Cents {
  return sumAmounts(rows, (row) => row.interestPart);
}
