import type { LoanHistory, Payment } from '../loan/history';
import {
  computeLoanState,
  summarizeReplay,
  type LoanState,
} from '../loan/loanState';
import { replayHistory, type AppliedPayment } from '../loan/replay';
import type { LoanTerms } from '../terms/types';
import type { IsoDate } from '../units/dates';
import type { Cents } from '../units/money';

/** A payment, and the loan as it stood straight after it. */
export interface PaymentOutcome {
  payment: AppliedPayment;
  stateAfter: LoanState;
}

export interface PaymentPreview extends PaymentOutcome {
  monthsSaved: number;
  interestSaved: Cents;
}

const MAX_DATE: IsoDate = '9999-12-31';
const PREVIEW_PAYMENT_ID = 'preview';

/** Returns the figures for the receipt of a payment in `history`. */
export function computePaymentOutcome(
  terms: LoanTerms,
  history: LoanHistory,
  paymentId: string
): PaymentOutcome {
  const { payments } = replayHistory(terms, history, MAX_DATE, paymentId);
  const payment = payments.find(({ id }) => id === paymentId);
  if (!payment) {
    throw new RangeError(`history has no payment with paymentId=${paymentId}`);
  }
  const replay = replayHistory(terms, history, payment.date, paymentId);
  return {
    payment,
    stateAfter: summarizeReplay(replay, history, payment.date),
  };
}

/** Returns what a payment would do if it were the last one made on `date`. */
export function previewPayment(
  terms: LoanTerms,
  history: LoanHistory,
  date: IsoDate,
  { amount, option }: Pick<Payment, 'amount' | 'option'>
): PaymentPreview {
  const stateBefore = computeLoanState(terms, history, date);
  const payment: Payment = {
    id: PREVIEW_PAYMENT_ID,
    amount,
    option,
    paidAt: `${date}T23:59:59.999+08:00`,
    request: null,
  };
  const outcome = computePaymentOutcome(
    terms,
    { ...history, payments: [...history.payments, payment] },
    payment.id
  );
  return {
    ...outcome,
    monthsSaved:
      stateBefore.instalments.length - outcome.stateAfter.instalments.length,
    interestSaved: stateBefore.totalInterest - outcome.stateAfter.totalInterest,
  };
}
