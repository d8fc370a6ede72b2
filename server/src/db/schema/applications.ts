import {
  APPLICATION_STATUSES,
  DOCUMENT_KINDS,
  type Application,
} from '@lunas/core';
import { relations } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerColumns } from './accounts';
import { bytea, cents, identityColumns, instant } from './columns';
import {
  createRateCapCheck,
  loanType,
  pricingColumns,
  tenureColumns,
} from './terms';

export const applicationStatus = pgEnum(
  'application_status',
  APPLICATION_STATUSES
);
export const documentKind = pgEnum('document_kind', DOCUMENT_KINDS);

export const applications = pgTable(
  'applications',
  {
    ...identityColumns,
    ...ownerColumns,
    loanType: loanType().notNull(),
    amount: cents().notNull(),
    ...tenureColumns,
    purpose: text().notNull(),
    status: applicationStatus().notNull().default('draft'),
    history: jsonb().$type<Application['history']>().notNull().default([]),
    /** The profile as it was at submission. */
    encryptedProfile: text(),
    submittedAt: instant(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index('applications_by_user').on(table.userId),
    index('applications_by_time').on(table.submittedAt, table.ordinal),
    index('applications_by_status').on(
      table.status,
      table.submittedAt,
      table.ordinal
    ),
  ]
);
export type ApplicationRow = typeof applications.$inferSelect;

const applicationChildColumns = {
  ...identityColumns,
  applicationId: uuid()
    .notNull()
    .references(() => applications.id, { onDelete: 'cascade' }),
};

/** Every offer made. The latest replaces the others. */
export const offers = pgTable(
  'offers',
  {
    ...applicationChildColumns,
    amount: cents().notNull(),
    ...tenureColumns,
    ...pricingColumns,
  },
  (table) => [
    createRateCapCheck('offers_rate_cap', table),
    index('offers_by_application').on(table.applicationId),
  ]
);
export type OfferRow = typeof offers.$inferSelect;

export const documents = pgTable(
  'documents',
  {
    ...applicationChildColumns,
    kind: documentKind().notNull(),
    /** Of the bytes as uploaded, to recognize a repeated upload. */
    uploadHmac: text().notNull(),
    encryptedImage: bytea().notNull(),
    sizeBytes: integer().notNull(),
    uploadedAt: instant().notNull(),
  },
  (table) => [index('documents_by_application').on(table.applicationId)]
);
export type DocumentMetadata = Omit<
  typeof documents.$inferSelect,
  'encryptedImage' | 'ordinal'
>;

export const offerRelations = relations(offers, ({ one }) => ({
  application: one(applications, {
    fields: [offers.applicationId],
    references: [applications.id],
  }),
}));

export const documentRelations = relations(documents, ({ one }) => ({
  application: one(applications, {
    fields: [documents.applicationId],
    references: [applications.id],
  }),
}));
