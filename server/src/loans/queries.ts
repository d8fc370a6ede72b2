import type { Page } from '@lunas/core';
import DataLoader from 'dataloader';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { getToday, type Context, type TxContext } from '../context';
import type { RowSelector } from '../db/ownership';
import { fetchPage, mapPage, type PageQuery } from '../db/pagination';
import { definePreparedQuery } from '../db/prepared';
import { loans, transactions } from '../db/schema';
import { assertFound } from '../errors';
import { computeLoanAccount, type LoanAccount } from './account';

/** Small enough that PostgreSQL works on one batch while Node handles another. */
const MAX_BATCH_SIZE = 8;

// One statement reads a loan and its transactions, so they share a snapshot.
const WITH_TRANSACTIONS = { transactions: { orderBy: transactions.ordinal } };

/** Loans requested in the same tick share one query. Nothing is cached. */
const getLoanLoader = definePreparedQuery((db) => {
  const query = db.query.loans
    .findMany({
      where: sql`${loans.id} = any(${sql.placeholder('ids')})`,
      with: WITH_TRANSACTIONS,
    })
    .prepare('select_loans');
  return new DataLoader(
    async (ids: readonly string[]) => {
      const rows = await query.execute({ ids });
      return ids.map((id) => rows.find((row) => row.id === id));
    },
    { cache: false, maxBatchSize: MAX_BATCH_SIZE }
  );
});

const getLockQuery = definePreparedQuery((db) =>
  db
    .select({ id: loans.id })
    .from(loans)
    .where(
      and(
        eq(loans.id, sql.placeholder('id')),
        eq(
          loans.userId,
          sql`coalesce(${sql.placeholder('userId')}, ${loans.userId})`
        )
      )
    )
    .for('no key update')
    .prepare('lock_loan')
);

/** Returns the loan as stored, which may be stale. */
export async function selectLoan(
  context: Context,
  { id, userId }: RowSelector
): Promise<LoanAccount> {
  const row = await getLoanLoader(context.db).load(id);
  const loan = userId === undefined || row?.userId === userId ? row : undefined;
  assertFound(loan, 'Loan');
  return computeLoanAccount(loan, getToday(context));
}

export async function selectLoanPage(
  context: Context,
  where: SQL | undefined,
  query: PageQuery
): Promise<Page<LoanAccount>> {
  const today = getToday(context);
  const page = await fetchPage(
    { table: loans, sortKey: 'disbursedAt', where, query },
    (clauses) =>
      context.db.query.loans.findMany({ ...clauses, with: WITH_TRANSACTIONS })
  );
  return mapPage(page, (loan) => computeLoanAccount(loan, today));
}

/**
 * Is a statement of its own, because one that waits for a lock does not see
 * the transactions that the previous holder inserted.
 */
export async function lockLoanRow(
  tx: TxContext,
  { id, userId }: RowSelector
): Promise<void> {
  await getLockQuery(tx.db).execute({ id, userId });
}
