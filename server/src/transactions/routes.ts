import type {
  Page,
  RouteQuery,
  Transaction,
  backOfficeRoutes,
} from '@lunas/core';
import { and } from 'drizzle-orm';
import type { Context } from '../context';
import { matchIfDefined } from '../db/ownership';
import { fetchPage, mapPage } from '../db/pagination';
import { transactions } from '../db/schema';
import type { BackOfficeHandlers, BorrowerHandlers } from '../http/handlers';
import { reconcileStaleLoans } from '../loans/staleLoans';
import { normalizeReference } from './reference';
import { toTransactionResponse } from './response';
import { loadTransaction } from './store';

type TransactionQuery = RouteQuery<typeof backOfficeRoutes.listTransactions>;

function canMatchNewFee({
  type = 'fee',
  status = 'succeeded',
  reference,
}: TransactionQuery): boolean {
  return type === 'fee' && status === 'succeeded' && reference === undefined;
}

async function listTransactions(
  context: Context,
  query: TransactionQuery,
  userId?: string
): Promise<Page<Transaction>> {
  const { loanId, type, status, reference } = query;
  if (canMatchNewFee(query)) {
    await reconcileStaleLoans(context, { id: loanId, userId });
  }
  const where = and(
    matchIfDefined(transactions.userId, userId),
    matchIfDefined(transactions.loanId, loanId),
    matchIfDefined(transactions.type, type),
    matchIfDefined(transactions.status, status),
    matchIfDefined(
      transactions.reference,
      reference && normalizeReference(reference)
    )
  );
  const page = await fetchPage(
    { table: transactions, sortKey: 'createdAt', where, query },
    (clauses) => context.db.query.transactions.findMany(clauses)
  );
  return mapPage(page, (row) => toTransactionResponse(context, row));
}

export const borrowerHandlers = {
  listTransactions: (context, { query, userId }) =>
    listTransactions(context, query, userId),

  async getTransaction(context, { params, userId }) {
    const row = await loadTransaction(context, { id: params.id, userId });
    return toTransactionResponse(context, row);
  },
} satisfies Partial<BorrowerHandlers>;

export const backOfficeHandlers = {
  listTransactions: (context, { query }) => listTransactions(context, query),
} satisfies Partial<BackOfficeHandlers>;
