import { addDefaultUser } from '@lunas/server';
import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { parseEnv } from 'node:util';
import {
  Client,
  DatabaseError,
  escapeIdentifier,
  type QueryResultRow,
} from 'pg';

const ENV_FILE = new URL('../../.env', import.meta.url);
const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/lunas_dev';
const MAINTENANCE_DATABASE = 'postgres';
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Reads DATABASE_URL from the environment, then from `.env` in the root. */
export function resolveDatabaseUrl(): string {
  const fileVariables: NodeJS.Dict<string> = existsSync(ENV_FILE)
    ? { ...parseEnv(readFileSync(ENV_FILE, 'utf8')) }
    : {};
  return addDefaultUser(
    process.env.DATABASE_URL ||
      fileVariables.DATABASE_URL ||
      DEFAULT_DATABASE_URL
  );
}

/** Runs one statement on a connection of its own, and returns the rows. */
export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  values?: unknown[]
): Promise<Row[]> {
  const client = new Client({
    connectionString: addDefaultUser(databaseUrl),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function createSetupError(databaseUrl: string, cause: unknown): Error {
  const { host, pathname } = new URL(databaseUrl);
  const reason = cause instanceof AggregateError ? cause.errors[0] : cause;
  return new Error(
    [
      `Cannot use PostgreSQL at ${host}${pathname} (${String(reason)}).`,
      '',
      'Start PostgreSQL and create a role that may create databases:',
      '',
      `  sudo -u postgres createuser --createdb --pwprompt ${userInfo().username}`,
      '',
      'Then put this line in .env, in the root of the repository:',
      '',
      `  DATABASE_URL=postgres://${userInfo().username}:PASSWORD@localhost:5432/lunas_dev`,
    ].join('\n')
  );
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  try {
    await queryDatabase(
      replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
      `create database ${escapeIdentifier(name)}`
    );
  } catch (error) {
    throw createSetupError(databaseUrl, error);
  }
}

/** Creates the database if it is missing. Its error says how to set PostgreSQL up. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, 'select 1');
  } catch (error) {
    const isMissing =
      error instanceof DatabaseError &&
      error.code === UNKNOWN_DATABASE_SQLSTATE;
    if (!isMissing) {
      throw createSetupError(databaseUrl, error);
    }
    await createDatabase(databaseUrl);
  }
}

/** Avoids `with (force)`, which an ordinary role cannot use while autovacuum runs. */
async function dropDatabase(databaseUrl: string, name: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE);
  await queryDatabase(
    maintenanceUrl,
    `alter database ${name} allow_connections false`
  );
  await queryDatabase(
    maintenanceUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = $1 and usename = current_user`,
    [name]
  );
  await queryDatabase(maintenanceUrl, `drop database ${name}`);
}

/** Creates an empty database on the PostgreSQL server of `resolveDatabaseUrl`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `lunas_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(resolveDatabaseUrl(), name);
  await createDatabase(url);
  return { url, drop: () => dropDatabase(url, name) };
}
