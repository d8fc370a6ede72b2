import type { PeriodActivity } from '../schedule/interest';
import { listPeriods } from '../schedule/periods';
import {
  createRepaymentPlan,
  type RepaymentPlan,
} from '../schedule/repaymentPlan';
import { buildRows, sumInterest, type ScheduleRow } from '../schedule/rows';
import { getFeeCeiling } from '../terms/legalCeilings';
import type { LoanTerms } from '../terms/types';
import type { IsoDate } from '../units/dates';
import { sumAmounts, type Cents } from '../units/money';
import type { FeeKind, FeeWaiver } from './history';

export interface Fee {
  seq: number;
  kind: FeeKind;
  chargedOn: IsoDate;
  amount: Cents;
  paidAmount: Cents;
  /** A waived fee was never owed, but counts toward the fee ceiling. */
  isWaived: boolean;
}

/** Where money went. The four parts add up to the amount paid. */
export interface Breakdown {
  principal: Cents;
  interest: Cents;
  fees: Cents;
  refundDue: Cents;
}

/** The working state while a history is replayed. It never leaves `loan/`. */
export interface Ledger {
  readonly terms: LoanTerms;
  readonly plan: RepaymentPlan;
  readonly waivers: readonly FeeWaiver[];
  readonly feeCeiling: Cents;
  readonly periods: PeriodActivity[];
  readonly fees: Fee[];
  rows: ScheduleRow[];
  /** The day that the replay has reached. */
  date: IsoDate;
  /** How many due dates are before `date`; also the current row's index. */
  pastRowCount: number;
  /** Paid toward the rows. It fills them oldest first, interest first. */
  rowsPaid: Cents;
  extraPrincipalPaid: Cents;
  overpaid: Cents;
  /** The day a payment reached the payoff, after which nothing accrues. */
  endedOn: IsoDate | null;
}

export function createLedger(
  terms: LoanTerms,
  waivers: readonly FeeWaiver[]
): Ledger {
  const plan = createRepaymentPlan(terms);
  const rows = buildRows(plan);
  return {
    terms,
    plan,
    waivers,
    feeCeiling: getFeeCeiling(terms, sumInterest(rows)),
    periods: listPeriods(terms).map(({ seq, startDate, dueDate }) => ({
      seq,
      startDate,
      dueDate,
      extras: [],
    })),
    fees: [],
    rows,
    date: terms.startDate,
    pastRowCount: 0,
    rowsPaid: 0,
    extraPrincipalPaid: 0,
    overpaid: 0,
    endedOn: null,
  };
}

export function getPeriod(ledger: Ledger, row: ScheduleRow): PeriodActivity {
  const period = ledger.periods[row.seq - 1];
  if (!period) {
    throw new RangeError(`No period exists for row seq=${row.seq}`);
  }
  return period;
}

/** Returns the row whose period holds the day; none after the last due date. */
export function getCurrentRow(ledger: Ledger): ScheduleRow | undefined {
  return ledger.rows[ledger.pastRowCount];
}

/** Returns the unpaid interest and principal of `row`, without its fee. */
export function getUnpaidRowAmount(ledger: Ledger, row: ScheduleRow): Cents {
  const owedThroughRow = sumAmounts(
    ledger.rows.slice(0, row.seq),
    ({ amount }) => amount
  );
  return Math.min(row.amount, Math.max(0, owedThroughRow - ledger.rowsPaid));
}

/** Returns where all the money paid so far stands. */
export function sumPaid(ledger: Ledger): Breakdown {
  let interest = 0;
  let remaining = ledger.rowsPaid;
  for (const row of ledger.rows) {
    if (remaining <= 0) {
      break;
    }
    interest += Math.min(remaining, row.interestPart);
    remaining -= row.amount;
  }
  return {
    principal: ledger.rowsPaid - interest + ledger.extraPrincipalPaid,
    interest,
    fees: sumAmounts(ledger.fees, (fee) => fee.paidAmount),
    refundDue: ledger.overpaid,
  };
}
