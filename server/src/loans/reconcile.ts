import {
  addCalendarDays,
  toSingaporeDate,
  toSingaporeInstant,
  type Fee,
  type IsoDate,
  type LoanState,
} from '@lunas/core';
import { eq } from 'drizzle-orm';
import type { TxContext } from '../context';
import { loans, type TransactionRow } from '../db/schema';
import { failTransaction, insertTransaction } from '../transactions/store';
import { listActiveFees, type LoanAccount } from './account';
import { selectLoan } from './queries';

const SUPERSEDED_FEE_REASON =
  'This fee no longer applies after an update to your payments.';

function isSameFee(row: TransactionRow, fee: Fee): boolean {
  return (
    row.instalmentSeq === fee.seq &&
    row.feeKind === fee.kind &&
    row.amount === fee.amount &&
    toSingaporeDate(row.createdAt) === fee.chargedOn
  );
}

async function writeFees(tx: TxContext, loan: LoanAccount): Promise<void> {
  const expectedFees = loan.state.fees.filter((fee) => !fee.isWaived);
  const rows = listActiveFees(loan);

  for (const row of rows) {
    if (!expectedFees.some((fee) => isSameFee(row, fee))) {
      await failTransaction(tx, row, 'superseded', SUPERSEDED_FEE_REASON);
    }
  }
  for (const fee of expectedFees) {
    if (!rows.some((row) => isSameFee(row, fee))) {
      await insertTransaction(tx, loan, {
        type: 'fee',
        status: 'succeeded',
        amount: fee.amount,
        method: 'other',
        createdAt: toSingaporeInstant(fee.chargedOn, '00:00').toISOString(),
        feeKind: fee.kind,
        instalmentSeq: fee.seq,
      });
    }
  }
}

/** Returns the day after the next due date that has something unpaid. */
function findStaleDate({
  status,
  instalments,
  asOf,
}: LoanState): IsoDate | null {
  const instalment = instalments.find(
    ({ dueDate, unpaidAmount }) => dueDate >= asOf && unpaidAmount > 0
  );
  return instalment && status !== 'closed'
    ? addCalendarDays(instalment.dueDate, 1)
    : null;
}

/** Around midnight, another server's clock may already be on the next day. */
function hasFutureTransaction({ transactions, state }: LoanAccount): boolean {
  return transactions.some(
    ({ paidAt, createdAt }) => toSingaporeDate(paidAt ?? createdAt) > state.asOf
  );
}

/**
 * Writes all that follows from a loan's recorded facts: its fee transactions
 * and its derived columns. The caller must hold the lock on the loan's row.
 */
export async function reconcileLoan(
  tx: TxContext,
  id: string
): Promise<LoanAccount> {
  const loan = await selectLoan(tx, { id });
  const { state } = loan;
  if (hasFutureTransaction(loan)) {
    const staleOn = addCalendarDays(state.asOf, 1);
    await tx.db.update(loans).set({ staleOn }).where(eq(loans.id, id));
    return loan;
  }

  await writeFees(tx, loan);
  await tx.db
    .update(loans)
    .set({
      status: state.status,
      staleOn: findStaleDate(state),
      endedOn: state.settledOn ?? loan.closedOn,
    })
    .where(eq(loans.id, id));
  return selectLoan(tx, { id });
}
