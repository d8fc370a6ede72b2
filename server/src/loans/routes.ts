import type { Loan, LoanStatus, Page } from '@lunas/core';
import { and } from 'drizzle-orm';
import type { Context } from '../context';
import { matchIfDefined } from '../db/ownership';
import type { PageQuery } from '../db/pagination';
import { loans } from '../db/schema';
import { runInTransaction } from '../db/transaction';
import type { BackOfficeHandlers, BorrowerHandlers } from '../http/handlers';
import { createOnce } from '../http/idempotency';
import { closeLoan, waiveFee } from './adjustments';
import { createWalkInLoan } from './creation';
import { selectLoanPage } from './queries';
import { toLoanResponse } from './response';
import { reconcileStaleLoans } from './staleLoans';
import { loadLoan, refreshIfStale } from './store';

async function listLoans(
  context: Context,
  query: PageQuery & { status?: LoanStatus },
  userId?: string
): Promise<Page<Loan>> {
  if (query.status) {
    await reconcileStaleLoans(context, { userId });
  }
  const where = and(
    matchIfDefined(loans.userId, userId),
    matchIfDefined(loans.status, query.status)
  );
  const page = await selectLoanPage(context, where, query);
  const items: Loan[] = [];
  for (const loan of page.items) {
    items.push(toLoanResponse(context, await refreshIfStale(context, loan)));
  }
  return { items, nextCursor: page.nextCursor };
}

export const borrowerHandlers = {
  listLoans: (context, { query, userId }) => listLoans(context, query, userId),

  async getLoan(context, { params, userId }) {
    const loan = await loadLoan(context, { id: params.id, userId });
    return toLoanResponse(context, loan);
  },
} satisfies Partial<BorrowerHandlers>;

export const backOfficeHandlers = {
  listLoans: (context, { query }) => listLoans(context, query),

  async getLoan(context, { params }) {
    return toLoanResponse(context, await loadLoan(context, params));
  },

  async createLoan(context, input) {
    const loan = await createOnce(context, input, {
      create: (tx, id) => createWalkInLoan(tx, id, input.body),
      load: loadLoan,
    });
    return toLoanResponse(context, loan);
  },

  async waiveFee(context, { params, body }) {
    const loan = await runInTransaction(context, (tx) =>
      waiveFee(tx, params, body.reason)
    );
    return toLoanResponse(context, loan);
  },

  async closeLoan(context, { params, body }) {
    const loan = await runInTransaction(context, (tx) =>
      closeLoan(tx, params.id, body.reason)
    );
    return toLoanResponse(context, loan);
  },
} satisfies Partial<BackOfficeHandlers>;
