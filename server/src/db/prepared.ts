import {
  getTableColumns,
  sql,
  type Placeholder,
  type Table,
} from 'drizzle-orm';
import type { Database } from './connection';
import { memoizeByObject } from './memoize';

/** Builds a prepared query once for each `Database`, instead of once a request. */
export function definePreparedQuery<Query>(
  prepareQuery: (db: Database) => Query
): (db: Database) => Query {
  return memoizeByObject(prepareQuery);
}

type Placeholders<T extends Table> = Record<
  keyof T['$inferInsert'],
  Placeholder
>;

/** Returns a placeholder for each insertable column, named after the column. */
export function createPlaceholders<T extends Table>(table: T): Placeholders<T> {
  const entries = Object.entries(getTableColumns(table))
    .filter(([, column]) => !column.generatedIdentity)
    .map(([name]) => [name, sql.placeholder(name)]);
  return Object.fromEntries(entries);
}
