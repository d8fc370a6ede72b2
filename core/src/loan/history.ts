import type { IsoDate, Timestamp } from '../units/dates';
import type { Cents } from '../units/money';

export const PAYMENT_OPTIONS = [
  'next_instalment',
  'overdue_total',
  'custom',
  'full_settlement',
] as const;
export type PaymentOption = (typeof PAYMENT_OPTIONS)[number];

export const FEE_KINDS = ['late', 'early'] as const;
export type FeeKind = (typeof FEE_KINDS)[number];

/** A payment that succeeded and has not been reversed. */
export interface Payment {
  id: string;
  /** The amount that arrived. */
  amount: Cents;
  option: PaymentOption;
  paidAt: Timestamp;
  /** What the borrower started in the app; null for money taken outside it. */
  request: { amount: Cents; startedAt: Timestamp } | null;
}

export interface FeeWaiver {
  seq: number;
  kind: FeeKind;
}

interface Refund {
  amount: Cents;
  refundedAt: Timestamp;
}

/** The recorded facts of a loan. Every balance is derived from them. */
export interface LoanHistory {
  /** In the order recorded, which breaks ties between equal times. */
  payments: Payment[];
  waivers: FeeWaiver[];
  refunds: Refund[];
  closedOn: IsoDate | null;
}

export const EMPTY_HISTORY: LoanHistory = {
  payments: [],
  waivers: [],
  refunds: [],
  closedOn: null,
};
