import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { createWorkerLogger } from '../logger';
import { MIGRATIONS_DIRECTORY } from '../paths';
import type { Services } from '../services';
import { getDatabase } from './connection';

/** Servers that start together wait on one lock, so each migration runs once. */
export async function migrateDatabase({
  pool,
  logger,
}: Services): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(
      "select pg_advisory_lock(hashtextextended('migrations', 0))"
    );
    await migrate(getDatabase(client), {
      migrationsFolder: MIGRATIONS_DIRECTORY,
    });
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
