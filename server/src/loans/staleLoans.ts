import { and, lte } from 'drizzle-orm';
import { getToday, type Context } from '../context';
import { matchIfDefined, type RowSelector } from '../db/ownership';
import { loans } from '../db/schema';
import { runInTransaction } from '../db/transaction';
import { enqueueJob } from '../jobs/queue';
import { lockLoanRow } from './queries';
import { reconcileLoan } from './reconcile';

const BATCH_SIZE = 200;

/** Reconciles up to `BATCH_SIZE` stale loans, each in its own transaction. */
async function reconcileBatch(
  context: Context,
  filter: Partial<RowSelector>
): Promise<{ hasMore: boolean }> {
  const staleLoans = await context.db
    .select({ id: loans.id })
    .from(loans)
    .where(
      and(
        lte(loans.staleOn, getToday(context)),
        matchIfDefined(loans.id, filter.id),
        matchIfDefined(loans.userId, filter.userId)
      )
    )
    .orderBy(loans.staleOn)
    .limit(BATCH_SIZE);
  for (const { id } of staleLoans) {
    await runInTransaction(context, async (tx) => {
      await lockLoanRow(tx, { id });
      await reconcileLoan(tx, id);
    });
  }
  return { hasMore: staleLoans.length === BATCH_SIZE };
}

/** Call before a query that filters on loan status or lists fee transactions. */
export async function reconcileStaleLoans(
  context: Context,
  filter: Partial<RowSelector>
): Promise<void> {
  const { hasMore } = await reconcileBatch(context, filter);
  if (hasMore) {
    await reconcileStaleLoans(context, filter);
  }
}

/** The nightly fee run. Each job takes one batch and queues the next. */
export async function chargeLateFees(context: Context): Promise<void> {
  const { hasMore } = await reconcileBatch(context, {});
  if (hasMore) {
    await enqueueJob(
      context,
      'chargeLateFees',
      {},
      { jobKey: 'chargeLateFees' }
    );
  }
}
