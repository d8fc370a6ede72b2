import type { FailureKind } from '@lunas/core';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Context, TxContext } from '../context';
import { matchSelector, type RowSelector } from '../db/ownership';
import { createPlaceholders, definePreparedQuery } from '../db/prepared';
import { getSingleRow } from '../db/rows';
import { transactions, type LoanRow, type TransactionRow } from '../db/schema';
import { assertFound } from '../errors';
import { generateReference } from './reference';

// Callers of the functions that write must hold the lock on the loan's row.

type NewTransaction = Omit<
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

const getInsertQuery = definePreparedQuery((db) =>
  db
    .insert(transactions)
    .values(createPlaceholders(transactions))
    .returning()
    .prepare('insert_transaction')
);

export async function insertTransaction(
  tx: TxContext,
  loan: LoanRow,
  { id = randomUUID(), ...values }: NewTransaction
): Promise<TransactionRow> {
  const row: Omit<TransactionRow, 'ordinal'> = {
    id,
    loanId: loan.id,
    userId: loan.userId,
    reference: generateReference(),
    paidAt: null,
    option: null,
    requestedAmount: null,
    payBy: null,
    feeKind: null,
    instalmentSeq: null,
    failureKind: null,
    reason: null,
    ...values,
  };
  return getSingleRow(await getInsertQuery(tx.db).execute(row));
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
