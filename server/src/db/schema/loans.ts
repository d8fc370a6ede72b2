import {
  FAILURE_KINDS,
  FEE_KINDS,
  LOAN_STATUSES,
  PAYMENT_METHODS,
  PAYMENT_OPTIONS,
  TRANSACTION_STATUSES,
  TRANSACTION_TYPES,
} from '@lunas/core';
import { relations, sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerColumns } from './accounts';
import { applications, documents, offers } from './applications';
import { cents, identityColumns, instant } from './columns';
import {
  createRateCapCheck,
  loanType,
  pricingColumns,
  tenureColumns,
} from './terms';

export const loanStatus = pgEnum('loan_status', LOAN_STATUSES);
export const transactionType = pgEnum('transaction_type', TRANSACTION_TYPES);
export const transactionStatus = pgEnum(
  'transaction_status',
  TRANSACTION_STATUSES
);
export const paymentMethod = pgEnum('payment_method', PAYMENT_METHODS);
export const paymentOption = pgEnum('payment_option', PAYMENT_OPTIONS);
export const feeKind = pgEnum('fee_kind', FEE_KINDS);
export const failureKind = pgEnum('failure_kind', FAILURE_KINDS);

/** Holds no balance: core derives each one from the terms and transactions. */
export const loans = pgTable(
  'loans',
  {
    ...identityColumns,
    ...ownerColumns,
    applicationId: uuid().references(() => applications.id),
    loanType: loanType().notNull(),
    principal: cents().notNull(),
    ...tenureColumns,
    ...pricingColumns,
    startDate: date().notNull(),
    disbursedAt: instant().notNull(),
    closedOn: date(),
    closeReason: text(),

    // Derived for filtering, and written only by `reconcileLoan`.
    status: loanStatus().notNull().default('active'),
    /** The first day on which time alone can add a fee or change `status`. */
    staleOn: date(),
    /** The day it was settled or closed, which starts the retention period. */
    endedOn: date(),
  },
  (table) => [
    createRateCapCheck('loans_rate_cap', table),
    uniqueIndex('loans_one_per_application').on(table.applicationId),
    index('loans_by_user').on(table.userId),
    index('loans_by_time').on(table.disbursedAt, table.ordinal),
    index('loans_by_status').on(table.status, table.disbursedAt, table.ordinal),
    index('loans_by_stale_date').on(table.staleOn),
  ]
);
export type LoanRow = typeof loans.$inferSelect;

export const transactions = pgTable(
  'transactions',
  {
    ...identityColumns,
    ...ownerColumns,
    loanId: uuid()
      .notNull()
      .references(() => loans.id, { onDelete: 'cascade' }),
    type: transactionType().notNull(),
    status: transactionStatus().notNull(),
    amount: cents().notNull(),
    method: paymentMethod().notNull(),
    reference: text().notNull(),
    createdAt: instant().notNull(),
    paidAt: instant(),
    option: paymentOption(),
    /** Set on a payment started in the app. */
    requestedAmount: cents(),
    /** Set on a bank transfer started in the app. */
    payBy: date(),
    feeKind: feeKind(),
    instalmentSeq: integer(),
    /** A fee whose `failureKind` is `waived` is the record of the waiver. */
    failureKind: failureKind(),
    reason: text(),
  },
  (table) => [
    check('transactions_positive_amount', sql`amount > 0`),
    check(
      'transactions_failure_has_kind',
      sql`(status = 'failed') = (failure_kind is not null)`
    ),
    check(
      'transactions_payment_is_complete',
      sql`type <> 'payment' or (option is not null and (status <> 'succeeded' or paid_at is not null))`
    ),
    uniqueIndex('transactions_one_pending_per_loan')
      .on(table.loanId)
      .where(sql`status = 'pending'`),
    uniqueIndex('transactions_one_fee_per_instalment')
      .on(table.loanId, table.instalmentSeq)
      .where(sql`type = 'fee' and status = 'succeeded'`),
    uniqueIndex('transactions_by_reference').on(table.reference),
    index('transactions_by_loan').on(table.loanId, table.ordinal),
    index('transactions_by_user').on(
      table.userId,
      table.createdAt,
      table.ordinal
    ),
    index('transactions_by_time').on(table.createdAt, table.ordinal),
    index('transactions_by_type')
      .on(table.type, table.createdAt, table.ordinal)
      .where(sql`type <> 'payment'`),
    index('transactions_by_status')
      .on(table.status, table.createdAt, table.ordinal)
      .where(sql`status <> 'succeeded'`),
  ]
);
export type TransactionRow = typeof transactions.$inferSelect;

export const applicationRelations = relations(
  applications,
  ({ one, many }) => ({
    offers: many(offers),
    documents: many(documents),
    loan: one(loans),
  })
);

export const loanRelations = relations(loans, ({ one, many }) => ({
  application: one(applications, {
    fields: [loans.applicationId],
    references: [applications.id],
  }),
  transactions: many(transactions),
}));

export const transactionRelations = relations(transactions, ({ one }) => ({
  loan: one(loans, { fields: [transactions.loanId], references: [loans.id] }),
}));
