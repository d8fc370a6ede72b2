import type { Context, TxContext } from '../context';
import type { RowSelector } from '../db/ownership';
import { runInTransaction } from '../db/transaction';
import type { LoanAccount } from './account';
import { lockLoanRow, selectLoan } from './queries';
import { reconcileLoan } from './reconcile';

function isStale({ staleOn, state }: LoanAccount): boolean {
  return staleOn !== null && staleOn <= state.asOf;
}

/**
 * Locks a loan and returns it up to date. After changing its facts, call
 * `reconcileLoan` in the same transaction.
 */
export async function lockLoan(
  tx: TxContext,
  selector: RowSelector
): Promise<LoanAccount> {
  await lockLoanRow(tx, selector);
  const loan = await selectLoan(tx, selector);
  return isStale(loan) ? reconcileLoan(tx, loan.id) : loan;
}

/** Returns `loan` up to date, whether or not the nightly fee run has reached it. */
export async function refreshIfStale(
  context: Context,
  loan: LoanAccount
): Promise<LoanAccount> {
  return isStale(loan)
    ? runInTransaction(context, (tx) => lockLoan(tx, loan))
    : loan;
}

export async function loadLoan(
  context: Context,
  selector: RowSelector
): Promise<LoanAccount> {
  return refreshIfStale(context, await selectLoan(context, selector));
}
