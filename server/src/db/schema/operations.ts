import {
  bigint,
  boolean,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { identityColumns, instant } from './columns';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    /** A borrower's id, or `backoffice`. */
    callerId: text().notNull(),
    key: text().notNull(),
    requestHmac: text().notNull(),
    resourceId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.callerId, table.key] })]
);

export const auditRecords = pgTable('audit_records', {
  ...identityColumns,
  /** The route's name in `backOfficeRoutes`. */
  action: text().notNull(),
  path: text().notNull(),
  /** The id of the resource in the response, if it has one. */
  resourceId: uuid(),
  ipAddress: text().notNull(),
  createdAt: instant().notNull(),
});

/** rate-limiter-flexible requires these columns, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export const dataKey = pgTable('data_key', {
  singleton: boolean().primaryKey().default(true),
  fingerprint: text().notNull(),
});
