import { eq } from 'drizzle-orm';
import type { TxContext } from '../context';
import { loans } from '../db/schema';
import { ApiError, assertFound } from '../errors';
import { failTransaction } from '../transactions/store';
import { listActiveFees, type LoanAccount } from './account';
import { reconcileLoan } from './reconcile';
import { lockLoan } from './store';

export async function waiveFee(
  tx: TxContext,
  { id, seq }: { id: string; seq: number },
  reason: string
): Promise<LoanAccount> {
  const loan = await lockLoan(tx, { id });
  const fee = listActiveFees(loan).find((row) => row.instalmentSeq === seq);
  if (fee) {
    await failTransaction(tx, fee, 'waived', reason);
    return reconcileLoan(tx, id);
  }
  if (loan.history.waivers.some((waiver) => waiver.seq === seq)) {
    return loan;
  }
  assertFound(loan.state.instalments[seq - 1], 'Instalment');
  throw new ApiError('invalid_state', `Instalment ${seq} has no fee`);
}

export async function closeLoan(
  tx: TxContext,
  id: string,
  reason: string
): Promise<LoanAccount> {
  const loan = await lockLoan(tx, { id });
  if (loan.closedOn) {
    return loan;
  }
  if (loan.state.status === 'settled') {
    throw new ApiError('invalid_state', 'A settled loan cannot be closed');
  }
  await tx.db
    .update(loans)
    .set({ closedOn: loan.state.asOf, closeReason: reason })
    .where(eq(loans.id, id));
  return reconcileLoan(tx, id);
}
