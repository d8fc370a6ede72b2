import type { InstalmentStatus, LoanState } from '@lunas/core';
import type { LoanWithState } from '../../../hooks';

export function isLoanOpen({ state }: LoanWithState): boolean {
  return state.status === 'active' || state.status === 'overdue';
}

export function countInstalmentsWithStatus(
  state: LoanState,
  status: InstalmentStatus
): number {
  return state.instalments.filter((instalment) => instalment.status === status)
    .length;
}

/** Returns the loans with money owed, the one due soonest first. */
export function listPayableLoans(loans: LoanWithState[]): LoanWithState[] {
  const getDueDate = ({ state }: LoanWithState): string =>
    state.nextInstalment?.dueDate ?? '';
  return loans
    .filter(getDueDate)
    .sort((left, right) => getDueDate(left).localeCompare(getDueDate(right)));
}

/** Returns the option that most borrowers mean by "Pay". */
export function getDefaultOption(
  state: LoanState
): 'overdue_total' | 'next_instalment' {
  return state.overdueTotal > 0 ? 'overdue_total' : 'next_instalment';
}
