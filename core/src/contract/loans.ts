import * as z from 'zod';
import { FEE_KINDS, PAYMENT_OPTIONS } from '../loan/history';
import { INSTALMENT_STATUSES } from '../loan/instalments';
import { LOAN_STATUSES } from '../loan/loanState';
import { LOAN_TYPES } from '../terms/types';
import {
  dateSchema,
  emailSchema,
  idParamsSchema,
  idSchema,
  moneySchema,
  pageQuerySchema,
  rateSchema,
  signedMoneySchema,
  timestampSchema,
} from './primitives';
import { loanAmountSchema, pricingShape, tenureShape } from './termsRules';
import { externalPaymentSchema, transactionSchema } from './transactions';

const MAX_IMPORTED_PAYMENTS = 500;

const instalmentSchema = z.object({
  loanId: idSchema,
  seq: z.int(),
  dueDate: dateSchema,
  principalPart: moneySchema,
  interestPart: moneySchema,
  feesDue: moneySchema,
  paidAmount: signedMoneySchema,
  status: z.enum(INSTALMENT_STATUSES),
});

const settlementQuoteSchema = z.object({
  asOf: dateSchema,
  outstandingPrincipal: moneySchema,
  accruedInterest: signedMoneySchema,
  unpaidFees: signedMoneySchema,
  earlyFee: moneySchema,
  total: signedMoneySchema,
});

const historySchema = z.object({
  payments: z.array(
    z.object({
      id: z.string(),
      amount: moneySchema,
      option: z.enum(PAYMENT_OPTIONS),
      paidAt: timestampSchema,
      request: z
        .object({ amount: moneySchema, startedAt: timestampSchema })
        .nullable(),
    })
  ),
  waivers: z.array(z.object({ seq: z.int(), kind: z.enum(FEE_KINDS) })),
  refunds: z.array(
    z.object({ amount: moneySchema, refundedAt: timestampSchema })
  ),
  closedOn: dateSchema.nullable(),
});

/** What is stored about a loan. */
const loanRecordSchema = z.object({
  id: idSchema,
  uid: idSchema,
  applicationId: idSchema.nullable(),
  accountNumber: z.string(),
  loanType: z.enum(LOAN_TYPES),
  principal: moneySchema,
  ...tenureShape,
  ...pricingShape,
  agreedRate: rateSchema.describe('annualRate is this rate, capped at 36%'),
  startDate: dateSchema,
  history: historySchema,
  closeReason: z.string().nullable(),
  fees: z
    .array(transactionSchema)
    .describe('Every fee ever listed, oldest first, cancelled ones too'),
  pendingPayment: transactionSchema.nullable(),
});
export type LoanRecord = z.output<typeof loanRecordSchema>;

export const loanSchema = loanRecordSchema.extend({
  status: z.enum(LOAN_STATUSES),
  outstandingPrincipal: moneySchema,
  instalments: z.array(instalmentSchema),
  settlementQuote: settlementQuoteSchema,
  nextInstalmentAmount: signedMoneySchema,
  overdueTotal: signedMoneySchema,
  refundDue: signedMoneySchema,
});
export type Loan = z.output<typeof loanSchema>;

export const loanQuerySchema = pageQuerySchema.extend({
  status: z.enum(LOAN_STATUSES).optional(),
});

export const instalmentParamsSchema = idParamsSchema.extend({
  seq: z.coerce.number<string | number>().int().min(1).max(1000),
});

export const newLoanSchema = z.object({
  email: emailSchema,
  loanType: z.enum(LOAN_TYPES),
  principal: loanAmountSchema,
  ...tenureShape,
  ...pricingShape,
  startDate: dateSchema,
  payments: z
    .array(externalPaymentSchema)
    .max(MAX_IMPORTED_PAYMENTS)
    .default([]),
});
