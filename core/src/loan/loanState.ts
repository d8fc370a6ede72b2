import { sumInterest } from '../schedule/rows';
import type { LoanTerms } from '../terms/types';
import { addCalendarDays, toSingaporeDate, type IsoDate } from '../units/dates';
import { sumAmounts, type Cents } from '../units/money';
import { limitToFeeCeiling } from './fees';
import type { LoanHistory } from './history';
import { listInstalments, type Instalment } from './instalments';
import { sumPaid, type Breakdown, type Fee, type Ledger } from './ledger';
import { computeQuote, type Quote } from './quote';
import { replayHistory, type AppliedPayment, type Replay } from './replay';

export const LOAN_STATUSES = [
  'active',
  'overdue',
  'settled',
  'closed',
] as const;
export type LoanStatus = (typeof LOAN_STATUSES)[number];

/** The late fee that falls next if nothing more is paid. */
interface NextLateFee {
  /** The last day to pay without it. */
  dueDate: IsoDate;
  chargedOn: IsoDate;
  amount: Cents;
}

/** A loan as it stands on the day `asOf`. */
export interface LoanState {
  asOf: IsoDate;
  status: LoanStatus;
  levelPayment: Cents;
  instalments: Instalment[];
  fees: Fee[];
  /** In the order applied. */
  payments: AppliedPayment[];
  quote: Quote;
  /** The oldest instalment that is not fully paid. */
  nextInstalment: Instalment | null;
  nextInstalmentAmount: Cents;
  overdueTotal: Cents;
  nextLateFee: NextLateFee | null;
  /** What is left to pay if the schedule runs to its end with no more fees. */
  remainingTotal: Cents;
  /** `remainingTotal − quote.total`; negative when settling costs more. */
  settlementSaving: Cents;
  /** The interest of the schedule as it now stands. */
  totalInterest: Cents;
  paid: Breakdown;
  /** Principal, interest and fees paid, without overpayments. */
  totalPaid: Cents;
  /** Negative when a payment was reversed after part of it was refunded. */
  refundDue: Cents;
  /** The day a payment reached the payoff. */
  endedOn: IsoDate | null;
  settledOn: IsoDate | null;
  closedOn: IsoDate | null;
}

function getLoanStatus(
  amountOwed: Cents,
  overdueTotal: Cents,
  isClosed: boolean
): LoanStatus {
  if (amountOwed === 0) {
    return 'settled';
  }
  if (isClosed) {
    return 'closed';
  }
  return overdueTotal > 0 ? 'overdue' : 'active';
}

function findNextLateFee(
  ledger: Ledger,
  instalments: Instalment[]
): NextLateFee | null {
  const instalment = instalments
    .slice(ledger.pastRowCount)
    .find(({ unpaidAmount }) => unpaidAmount > 0);
  const amount = limitToFeeCeiling(ledger, ledger.terms.lateFee);
  if (!instalment || amount === 0 || ledger.endedOn) {
    return null;
  }
  const { dueDate } = instalment;
  return { dueDate, chargedOn: addCalendarDays(dueDate, 1), amount };
}

/** Returns the day of the last payment that was not wholly an overpayment. */
function findSettlementDate(payments: AppliedPayment[]): IsoDate | null {
  const owedPayments = payments.filter(
    ({ amount, breakdown }) => breakdown.refundDue < amount
  );
  return owedPayments.at(-1)?.date ?? null;
}

export function summarizeReplay(
  { ledger, payments }: Replay,
  history: LoanHistory,
  asOf: IsoDate
): LoanState {
  const instalments = listInstalments(ledger);
  const quote = computeQuote(ledger);
  const paid = sumPaid(ledger);
  const nextInstalment =
    instalments.find(({ unpaidAmount }) => unpaidAmount > 0) ?? null;
  const overdueTotal = sumAmounts(
    instalments.slice(0, ledger.pastRowCount),
    ({ unpaidAmount }) => unpaidAmount
  );
  const remainingTotal = sumAmounts(
    instalments,
    ({ unpaidAmount }) => unpaidAmount
  );
  const refunds = history.refunds.filter(
    ({ refundedAt }) => toSingaporeDate(refundedAt) <= asOf
  );
  const isClosed = history.closedOn !== null && history.closedOn <= asOf;
  const status = getLoanStatus(quote.total, overdueTotal, isClosed);
  return {
    asOf,
    status,
    levelPayment: ledger.plan.levelPayment,
    instalments,
    fees: ledger.fees,
    payments,
    quote,
    nextInstalment,
    nextInstalmentAmount: Math.min(
      nextInstalment?.unpaidAmount ?? 0,
      quote.payoff
    ),
    overdueTotal,
    nextLateFee: isClosed ? null : findNextLateFee(ledger, instalments),
    remainingTotal,
    settlementSaving: remainingTotal - quote.total,
    totalInterest: sumInterest(ledger.rows),
    paid,
    totalPaid: paid.principal + paid.interest + paid.fees,
    refundDue: ledger.overpaid - sumAmounts(refunds, ({ amount }) => amount),
    endedOn: ledger.endedOn,
    closedOn: isClosed ? history.closedOn : null,
    settledOn: status === 'settled' ? findSettlementDate(payments) : null,
  };
}

/** Terms + history + a day → the loan as it stands that day. */
export function computeLoanState(
  terms: LoanTerms,
  history: LoanHistory,
  asOf: IsoDate
): LoanState {
  return summarizeReplay(replayHistory(terms, history, asOf), history, asOf);
}
