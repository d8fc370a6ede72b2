import type { LoanHistory, Payment } from '../loan/history';
import { summarizeReplay, type LoanState } from '../loan/loanState';
import {
  replayHistory,
  type AppliedPayment,
  type Replay,
} from '../loan/replay';
import type { LoanTerms } from '../terms/types';
import type { IsoDate } from '../units/dates';
import { sumAmounts, type Cents } from '../units/money';

/** A payment, and the loan as it stood straight after it. */
export interface PaymentOutcome {
  payment: AppliedPayment;
  stateAfter: LoanState;
}

export interface PaymentPreview extends PaymentOutcome {
  monthsSaved: number;
  interestSaved: Cents;
  /** The early repayment fee that the payment would cause. */
  earlyFee: Cents;
  /** `interestSaved − earlyFee`; negative when the payment raises the loan's cost. */
  netSaving: Cents;
}

const MAX_DATE: IsoDate = '9999-12-31';
const PREVIEW_PAYMENT_ID = 'preview';

function findPayment({ payments }: Replay, paymentId: string): AppliedPayment {
  const payment = payments.find(({ id }) => id === paymentId);
  if (!payment) {
    throw new RangeError(`history has no payment with paymentId=${paymentId}`);
  }
  return payment;
}

function replayThroughPayment(
  terms: LoanTerms,
  history: LoanHistory,
  paymentId: string,
  date: IsoDate
): PaymentOutcome {
  const replay = replayHistory(terms, history, date, paymentId);
  return {
    payment: findPayment(replay, paymentId),
    stateAfter: summarizeReplay(replay, history, date),
  };
}

/** Returns the figures for the receipt of a payment in `history`. */
export function computePaymentOutcome(
  terms: LoanTerms,
  history: LoanHistory,
  paymentId: string
): PaymentOutcome {
  // Only a replay can tell the day on which a payment counts.
  const { date } = findPayment(
    replayHistory(terms, history, MAX_DATE, paymentId),
    paymentId
  );
  return replayThroughPayment(terms, history, paymentId, date);
}

function sumFeesDue({ instalments }: LoanState): Cents {
  return sumAmounts(instalments, ({ feesDue }) => feesDue);
}

/** Returns what a payment would do if it were the last one made on `stateBefore.asOf`. */
export function previewPayment(
  terms: LoanTerms,
  history: LoanHistory,
  stateBefore: LoanState,
  { amount, option }: Pick<Payment, 'amount' | 'option'>
): PaymentPreview {
  const date = stateBefore.asOf;
  const payment: Payment = {
    id: PREVIEW_PAYMENT_ID,
    amount,
    option,
    paidAt: `${date}T23:59:59.999+08:00`,
    request: null,
  };
  const outcome = replayThroughPayment(
    terms,
    { ...history, payments: [...history.payments, payment] },
    payment.id,
    date
  );
  const { stateAfter } = outcome;
  // A closed loan has no future interest to save.
  const baseline = stateBefore.status === 'closed' ? stateAfter : stateBefore;
  const interestSaved = baseline.totalInterest - stateAfter.totalInterest;
  const earlyFee = sumFeesDue(stateAfter) - sumFeesDue(stateBefore);
  return {
    ...outcome,
    monthsSaved: baseline.instalments.length - stateAfter.instalments.length,
    interestSaved,
    earlyFee,
    netSaving: interestSaved - earlyFee,
  };
}
