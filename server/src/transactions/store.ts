import type { FailureKind } from '@lunas/core';
import { eq } from 'drizzle-orm';
import type { Context, TxContext } from '../context';
import { matchSelector, type RowSelector } from '../db/ownership';
import { getSingleRow } from '../db/rows';
import { transactions, type LoanRow, type TransactionRow } from '../db/schema';
import { assertFound } from '../errors';
import { generateReference } from './reference';

// Callers of the functions that write must hold the lock on the loan's row.

export type NewTransaction = Omit<
  typeof transactions.$inferInsert,
  'loanId' | 'userId' | 'reference'
>;

export async function loadTransaction(
  { db }: Context,
  selector: RowSelector
): Promise<TransactionRow> {
  const [transaction] = await db
    .select()
    .from(transactions)
    .where(matchSelector(transactions, selector));
  assertFound(transaction, 'Transaction');
  return transaction;
}

export async function insertTransaction(
  tx: TxContext,
  loan: LoanRow,
  values: NewTransaction
): Promise<TransactionRow> {
  return getSingleRow(
    await tx.db
      .insert(transactions)
      .values({
        ...values,
        loanId: loan.id,
        userId: loan.userId,
        reference: generateReference(),
      })
      .returning()
  );
}

export async function updateTransaction(
  tx: TxContext,
  { id }: TransactionRow,
  changes: Partial<NewTransaction>
): Promise<TransactionRow> {
  return getSingleRow(
    await tx.db
      .update(transactions)
      .set(changes)
      .where(eq(transactions.id, id))
      .returning()
  );
}

/** `reason` is shown to the borrower. */
export function failTransaction(
  tx: TxContext,
  transaction: TransactionRow,
  failureKind: FailureKind,
  reason: string
): Promise<TransactionRow> {
  return updateTransaction(tx, transaction, {
    status: 'failed',
    failureKind,
    reason,
  });
}
