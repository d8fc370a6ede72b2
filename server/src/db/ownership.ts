import { and, eq, type Column, type SQL } from 'drizzle-orm';

/** Identifies a row. With `userId`, another borrower's row counts as missing. */
export interface RowSelector {
  id: string;
  userId?: string;
}

/** Returns no condition when `value` is undefined. */
export function matchIfDefined(
  column: Column,
  value: string | undefined
): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}

export function matchSelector(
  table: { id: Column; userId: Column },
  { id, userId }: RowSelector
): SQL | undefined {
  return and(eq(table.id, id), matchIfDefined(table.userId, userId));
}
