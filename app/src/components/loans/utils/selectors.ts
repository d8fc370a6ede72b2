import type {
  FixedPaymentOption,
  InstalmentStatus,
  IsoDate,
  LoanState,
} from '@lunas/core';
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

function getNextDueDate({ state }: LoanWithState): IsoDate {
  return state.nextInstalment?.dueDate ?? state.asOf;
}

/** Returns the loans with money owed, the one due soonest first. */
export function listPayableLoans(loans: LoanWithState[]): LoanWithState[] {
  return loans
    .filter(({ state }) => state.status !== 'settled')
    .sort((left, right) =>
      getNextDueDate(left).localeCompare(getNextDueDate(right))
    );
}

/** Returns the options with a fixed amount that apply to a loan, the default first. */
export function listFixedOptions({
  status,
}: LoanState): [FixedPaymentOption, ...FixedPaymentOption[]] {
  switch (status) {
    case 'overdue':
      return ['overdue_total', 'next_instalment', 'full_settlement'];
    case 'active':
      return ['next_instalment', 'full_settlement'];
    default:
      return ['full_settlement'];
  }
}
