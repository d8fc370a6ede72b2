import type { ScheduleTerms } from '../terms/types';
import type { Cents } from '../units/money';
import { createRepaymentPlan } from './repaymentPlan';
import { buildRows, sumInterest, type ScheduleRow } from './rows';

export interface LoanEstimate {
  levelPayment: Cents;
  totalInterest: Cents;
  totalRepayable: Cents;
  rows: ScheduleRow[];
}

/** Returns what a loan costs when every instalment is paid on time. */
export function estimateLoan(terms: ScheduleTerms): LoanEstimate {
  const plan = createRepaymentPlan(terms);
  const rows = buildRows(plan);
  const totalInterest = sumInterest(rows);
  return {
    levelPayment: plan.levelPayment,
    totalInterest,
    totalRepayable: terms.principal + totalInterest,
    rows,
  };
}
