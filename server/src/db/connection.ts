import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { userInfo } from 'node:os';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import { memoizeByObject } from './memoize';
import * as schema from './schema';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export type Database = NodePgDatabase<typeof schema>;

/** Defaults to the OS user, as psql does. pg reads $USER, which may be unset. */
export function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  return url.href;
}

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: addDefaultUser(databaseUrl),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Frees the row locks of a server that vanished mid-transaction.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    options: '-c TimeZone=UTC',
  });
  // An `error` event with no listener would end the process.
  pool.on('connect', (client) => {
    client.on('error', (error) =>
      logger.warn({ error }, 'Database connection lost')
    );
  });
  pool.on('error', () => logger.debug('Idle connection removed from the pool'));
  return pool;
}

export const getDatabase = memoizeByObject(
  (client: Pool | PoolClient): Database =>
    drizzle({ client, schema, casing: 'snake_case' })
);
