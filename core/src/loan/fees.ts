import type { LoanTerms } from '../terms/types';
import { addCalendarDays, type IsoDate } from '../units/dates';
import {
  BASIS_POINTS_PER_UNIT,
  divideHalfUp,
  sumAmounts,
  type Cents,
} from '../units/money';
import type { FeeKind } from './history';
import {
  getCurrentRow,
  getPeriod,
  getUnpaidRowAmount,
  type Fee,
  type Ledger,
} from './ledger';

/** Why the early repayment fee has the value it has. */
export type EarlyFeeBasis =
  | 'not_in_terms'
  | 'free_period'
  | 'last_instalment'
  | 'waived'
  | 'already_charged'
  | 'cut_to_ceiling'
  | 'percentage';

export interface EarlyFee {
  amount: Cents;
  basis: EarlyFeeBasis;
}

export function getUnpaidFeeAmount(fee: Fee): Cents {
  return fee.isWaived ? 0 : fee.amount - fee.paidAmount;
}

/** An instalment has at most one fee. */
export function findFee(ledger: Ledger, seq: number): Fee | undefined {
  return ledger.fees.find((fee) => fee.seq === seq);
}

/** Cuts `amount` to what the legal ceiling on all fees still allows. */
export function limitToFeeCeiling(ledger: Ledger, amount: Cents): Cents {
  const charged = sumAmounts(ledger.fees, (fee) => fee.amount);
  return Math.min(amount, ledger.feeCeiling - charged);
}

export function isFeeWaived(
  ledger: Ledger,
  seq: number,
  kind: FeeKind
): boolean {
  return ledger.waivers.some(
    (waiver) => waiver.seq === seq && waiver.kind === kind
  );
}

export function chargeFee(
  ledger: Ledger,
  charge: Pick<Fee, 'seq' | 'kind' | 'chargedOn' | 'amount'>
): void {
  const { seq, kind, chargedOn, amount } = charge;
  if (amount > 0) {
    const isWaived = isFeeWaived(ledger, seq, kind);
    ledger.fees.push({ seq, kind, chargedOn, amount, paidAmount: 0, isWaived });
  }
}

/**
 * Moves the ledger to `date`. Each instalment that is unpaid when its due date
 * passes gets the late fee, dated the next day.
 */
export function advanceLedger(ledger: Ledger, date: IsoDate): void {
  let row = getCurrentRow(ledger);
  while (row && getPeriod(ledger, row).dueDate < date) {
    if (getUnpaidRowAmount(ledger, row) > 0) {
      chargeFee(ledger, {
        seq: row.seq,
        kind: 'late',
        chargedOn: addCalendarDays(getPeriod(ledger, row).dueDate, 1),
        amount: limitToFeeCeiling(ledger, ledger.terms.lateFee),
      });
    }
    ledger.pastRowCount += 1;
    row = getCurrentRow(ledger);
  }
  ledger.date = date;
}

/** Returns the last day on which settling carries no early repayment fee. */
export function getLastFeeFreeDate(terms: LoanTerms): IsoDate {
  return addCalendarDays(terms.startDate, terms.earlyFeeFreeDays);
}

/** Returns the fee for ending the schedule on the ledger's day, before any waiver. */
export function computeEarlyFee(
  ledger: Ledger,
  outstandingPrincipal: Cents
): EarlyFee {
  if (ledger.terms.earlyFeePct === 0) {
    return { amount: 0, basis: 'not_in_terms' };
  }
  if (ledger.endedOn) {
    return { amount: 0, basis: 'already_charged' };
  }
  if (ledger.pastRowCount >= ledger.rows.length - 1) {
    return { amount: 0, basis: 'last_instalment' };
  }
  if (ledger.date <= getLastFeeFreeDate(ledger.terms)) {
    return { amount: 0, basis: 'free_period' };
  }
  const fullAmount = divideHalfUp(
    outstandingPrincipal * ledger.terms.earlyFeePct,
    BASIS_POINTS_PER_UNIT
  );
  const amount = limitToFeeCeiling(ledger, fullAmount);
  return {
    amount,
    basis: amount < fullAmount ? 'cut_to_ceiling' : 'percentage',
  };
}
