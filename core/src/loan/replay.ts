import type { LoanTerms } from '../terms/types';
import {
  countDaysBetween,
  toSingaporeDate,
  type IsoDate,
  type Timestamp,
} from '../units/dates';
import type { Cents } from '../units/money';
import { applyPayment } from './allocation';
import { advanceLedger } from './fees';
import type { LoanHistory, Payment } from './history';
import { createLedger, sumPaid, type Breakdown, type Ledger } from './ledger';
import { computeQuote } from './quote';

/** What one payment did to the loan. */
export interface AppliedPayment {
  id: string;
  /** The day it counts as paid. */
  date: IsoDate;
  amount: Cents;
  breakdown: Breakdown;
  outstandingPrincipal: Cents;
}

export interface Replay {
  ledger: Ledger;
  payments: AppliedPayment[];
}

interface PaymentEvent {
  payment: Payment;
  stage: 'started' | 'paid';
  epochMs: number;
  date: IsoDate;
}

function createEvent(
  payment: Payment,
  stage: PaymentEvent['stage'],
  at: Timestamp
): PaymentEvent {
  const instant = new Date(at);
  return {
    payment,
    stage,
    epochMs: instant.getTime(),
    date: toSingaporeDate(instant),
  };
}

/**
 * A payment that arrived in full on the day after it was started gets a second
 * event, because it counts from its start if it would have settled the loan.
 */
function listPaymentEvents(payment: Payment): PaymentEvent[] {
  const paid = createEvent(payment, 'paid', payment.paidAt);
  if (!payment.request || payment.amount < payment.request.amount) {
    return [paid];
  }
  const started = createEvent(payment, 'started', payment.request.startedAt);
  return countDaysBetween(started.date, paid.date) === 1
    ? [started, paid]
    : [paid];
}

function wouldRequestSettle(
  ledger: Ledger,
  { option, request }: Payment
): boolean {
  const quote = computeQuote(ledger);
  const amountToSettle =
    option === 'next_instalment' ? quote.payoff : quote.total;
  return request !== null && request.amount >= amountToSettle;
}

function recordPayment(
  ledger: Ledger,
  { payment, date }: PaymentEvent
): AppliedPayment {
  const before = sumPaid(ledger);
  applyPayment(ledger, payment);
  const after = sumPaid(ledger);
  return {
    id: payment.id,
    date,
    amount: payment.amount,
    breakdown: {
      principal: after.principal - before.principal,
      interest: after.interest - before.interest,
      fees: after.fees - before.fees,
      refundDue: after.refundDue - before.refundDue,
    },
    outstandingPrincipal: ledger.terms.principal - after.principal,
  };
}

/** Nothing accrues before a loan starts or after the back office closes it. */
function clampToLoanLife(
  date: IsoDate,
  { startDate }: LoanTerms,
  { closedOn }: LoanHistory
): IsoDate {
  if (closedOn && date > closedOn) {
    return closedOn;
  }
  return date < startDate ? startDate : date;
}

/**
 * Applies the payments made through `asOf` in the order they were really paid.
 * With `lastPaymentId`, it stops once that payment is applied.
 */
export function replayHistory(
  terms: LoanTerms,
  history: LoanHistory,
  asOf: IsoDate,
  lastPaymentId?: string
): Replay {
  const ledger = createLedger(terms, history.waivers);
  // The sort is stable, so equal times keep the order recorded.
  const events = history.payments
    .flatMap(listPaymentEvents)
    .filter((event) => event.date <= asOf)
    .sort((left, right) => left.epochMs - right.epochMs);

  const applied = new Map<Payment, AppliedPayment>();
  for (const event of events) {
    const { payment } = event;
    advanceLedger(ledger, clampToLoanLife(event.date, terms, history));
    const countsNow =
      event.stage === 'paid'
        ? !applied.has(payment)
        : wouldRequestSettle(ledger, payment);
    if (countsNow) {
      applied.set(payment, recordPayment(ledger, event));
      if (payment.id === lastPaymentId) {
        break;
      }
    }
  }
  advanceLedger(ledger, clampToLoanLife(asOf, terms, history));
  return { ledger, payments: [...applied.values()] };
}
