import { relations, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { identityColumns, instant } from './columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once a deleted account has no loan left to retain. */
    email: text(),
    encryptedProfile: text(),
    hasSignedIn: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    uniqueIndex('users_one_account_per_email')
      .on(table.email)
      .where(sql`deleted_at is null`),
  ]
);
export type UserRow = typeof users.$inferSelect;

export const ownerColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id),
};

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    ...identityColumns,
    emailHmac: text().notNull(),
    codeHmac: text().notNull(),
    attemptCount: integer().notNull().default(0),
    isUsed: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index('sign_in_codes_by_email').on(table.emailHmac)]
);

/** An access token and the refresh token issued with it. */
export const tokenPairs = pgTable(
  'token_pairs',
  {
    accessHash: text().primaryKey(),
    refreshHash: text().notNull(),
    ...ownerColumns,
    /** Shared by all the pairs that descend from one sign-in. */
    sessionId: uuid().notNull(),
    /** The number of refreshes since that sign-in. */
    generation: integer().notNull(),
    issuedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('token_pairs_by_refresh_hash').on(table.refreshHash),
    index('token_pairs_by_user').on(table.userId),
  ]
);
export type TokenPairRow = typeof tokenPairs.$inferSelect;

export const deletionRequests = pgTable(
  'deletion_requests',
  {
    ...identityColumns,
    ...ownerColumns,
    requestedAt: instant().notNull(),
    completedAt: instant(),
  },
  (table) => [
    uniqueIndex('deletion_requests_one_per_user').on(table.userId),
    index('deletion_requests_by_time').on(table.requestedAt, table.ordinal),
  ]
);
export type DeletionRequestRow = typeof deletionRequests.$inferSelect;

export const deletionRequestRelations = relations(
  deletionRequests,
  ({ one }) => ({
    user: one(users, {
      fields: [deletionRequests.userId],
      references: [users.id],
    }),
  })
);
