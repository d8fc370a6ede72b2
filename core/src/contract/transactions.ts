import * as z from 'zod';
import { FEE_KINDS, PAYMENT_OPTIONS } from '../loan/history';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  moneySchema,
  pageQuerySchema,
  positiveMoneySchema,
  timestampSchema,
} from './primitives';

export const TRANSACTION_TYPES = [
  'disbursement',
  'payment',
  'fee',
  'refund',
] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const TRANSACTION_STATUSES = ['pending', 'succeeded', 'failed'] as const;

export const APP_PAYMENT_METHODS = ['wallet', 'bank_transfer'] as const;
export type AppPaymentMethod = (typeof APP_PAYMENT_METHODS)[number];

export const PAYMENT_METHODS = [
  ...APP_PAYMENT_METHODS,
  'cash',
  'other',
] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const FAILURE_KINDS = [
  'declined', // The gateway refused a wallet payment.
  'cancelled', // The borrower did not send a transfer.
  'rejected', // The back office failed a pending payment.
  'reversed', // The back office reversed a payment that had succeeded.
  'waived', // The back office waived a fee.
  'superseded', // A fee fell away when the payment history changed.
] as const;
export type FailureKind = (typeof FAILURE_KINDS)[number];

const transferInstructionsSchema = z.object({
  payeeName: z.string(),
  uen: z.string(),
  bankName: z.string(),
  bankAccount: z.string(),
  reference: z.string(),
  payNowPayload: z.string().nullable().describe("Null above PayNow's limit"),
  payBy: dateSchema,
});
export type TransferInstructions = z.output<typeof transferInstructionsSchema>;

export const transactionSchema = z.object({
  id: idSchema,
  uid: idSchema,
  loanId: idSchema,
  type: z.enum(TRANSACTION_TYPES),
  amount: moneySchema,
  method: z.enum(PAYMENT_METHODS),
  reference: z.string(),
  status: z.enum(TRANSACTION_STATUSES),
  createdAt: timestampSchema.describe(
    'Lists sort by this. A fee, a disbursement and money taken outside the app carry the time they happened'
  ),
  paidAt: timestampSchema.nullable().describe('When the money really moved'),
  option: z.enum(PAYMENT_OPTIONS).nullable(),
  requestedAmount: moneySchema
    .nullable()
    .describe('What the borrower was asked for; amount is what arrived'),
  feeKind: z.enum(FEE_KINDS).nullable(),
  instalmentSeq: z.int().nullable().describe("A fee's instalment"),
  failureKind: z.enum(FAILURE_KINDS).nullable(),
  reason: z.string().nullable().describe('Why it failed'),
  instructions: transferInstructionsSchema
    .nullable()
    .describe('Set while a bank transfer is pending'),
});
export type Transaction = z.output<typeof transactionSchema>;

export const transactionQuerySchema = pageQuerySchema.extend({
  loanId: idSchema.optional(),
  type: z.enum(TRANSACTION_TYPES).optional(),
});

export const backOfficeTransactionQuerySchema = transactionQuerySchema.extend({
  status: z.enum(TRANSACTION_STATUSES).optional(),
  reference: createTextSchema(60).optional(),
});

export const paymentRequestSchema = z
  .object({
    loanId: idSchema,
    option: z.enum(PAYMENT_OPTIONS),
    amount: positiveMoneySchema,
    method: z.enum(APP_PAYMENT_METHODS),
    paymentCount: z
      .int()
      .min(0)
      .optional()
      .describe(
        'The length of history.payments that the borrower was shown. Instalments are equal, so amount alone cannot detect that one was paid meanwhile'
      ),
    walletToken: createTextSchema(20_000).min(1).optional(),
  })
  .refine((request) => request.method !== 'wallet' || request.walletToken, {
    path: ['walletToken'],
    error: 'Required when method is wallet',
  });
export type PaymentRequest = z.output<typeof paymentRequestSchema>;

export const externalPaymentSchema = z.object({
  amount: positiveMoneySchema,
  method: z.enum(PAYMENT_METHODS),
  paidAt: timestampSchema,
  option: z.enum(PAYMENT_OPTIONS).default('custom'),
});

export const confirmationSchema = z.object({
  paidAt: timestampSchema,
  amount: positiveMoneySchema.optional(),
});

export const refundRequestSchema = z.object({
  amount: positiveMoneySchema,
  method: z.enum(PAYMENT_METHODS),
});
