import { sql } from 'drizzle-orm';
import type { Context, TxContext } from '../context';
import { getDatabase } from './connection';

/** Runs `work` in a database transaction, or in the one that `context` has open. */
export async function runInTransaction<Result>(
  context: Context,
  work: (tx: TxContext) => Promise<Result>
): Promise<Result> {
  if (context.isInTransaction) {
    return work({ ...context, isInTransaction: true });
  }
  // Given the pool, Drizzle never releases a connection on which BEGIN fails.
  const client = await context.pool.connect();
  try {
    const db = getDatabase(client);
    return await db.transaction(() =>
      work({ ...context, db, isInTransaction: true })
    );
  } finally {
    client.release();
  }
}

/** Serializes the transactions that pass the same `name`, across all servers. */
export async function acquireAdvisoryLock(
  tx: TxContext,
  name: string
): Promise<void> {
  await tx.db.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`
  );
}
