import { timestampSchema, type Page, type Timestamp } from '@lunas/core';
import { and, desc, sql, type Column, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { createValidationError } from '../errors';

export interface PageQuery {
  cursor?: string;
  limit: number;
}

interface PageRequest<SortKey extends string> {
  table: Record<NoInfer<SortKey> | 'ordinal', Column>;
  /** A timestamp column that is set on every row that matches `where`. */
  sortKey: SortKey;
  where?: SQL;
  query: PageQuery;
}

interface PageClauses {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

const cursorSchema = z.tuple([timestampSchema, z.coerce.number().int()]);

function encodeCursor(timestamp: Timestamp | null, ordinal: number): string {
  return Buffer.from(`${timestamp},${ordinal}`).toString('base64url');
}

function decodeCursor(cursor: string): SQL {
  const result = cursorSchema.safeParse(
    Buffer.from(cursor, 'base64url').toString().split(',')
  );
  if (!result.success) {
    throw createValidationError({
      cursor: 'Must be the nextCursor of an earlier page',
    });
  }
  const [timestamp, ordinal] = result.data;
  return sql`(${new Date(timestamp).toISOString()}, ${ordinal})`;
}

/** Returns one page, latest first. Rows inserted meanwhile shift no later page. */
export async function fetchPage<
  SortKey extends string,
  Row extends Record<SortKey, Timestamp | null> & { ordinal: number },
>(
  { table, sortKey, where, query }: PageRequest<SortKey>,
  fetchRows: (clauses: PageClauses) => Promise<Row[]>
): Promise<Page<Row>> {
  const afterCursor = query.cursor
    ? sql`(${table[sortKey]}, ${table.ordinal}) < ${decodeCursor(query.cursor)}`
    : undefined;
  const rows = await fetchRows({
    where: and(where, afterCursor),
    orderBy: [desc(table[sortKey]), desc(table.ordinal)],
    limit: query.limit + 1,
  });
  const items = rows.slice(0, query.limit);
  const lastItem = items.at(-1);
  const hasNextPage = lastItem && rows.length > items.length;
  return {
    items,
    nextCursor: hasNextPage
      ? encodeCursor(lastItem[sortKey], lastItem.ordinal)
      : null,
  };
}

export function mapPage<Row, Item>(
  { items, nextCursor }: Page<Row>,
  mapRow: (row: Row) => Item
): Page<Item> {
  return { items: items.map(mapRow), nextCursor };
}
