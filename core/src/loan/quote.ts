import { computeAccruedInterest } from '../schedule/interest';
import { sumInterest } from '../schedule/rows';
import { countDaysBetween } from '../units/dates';
import { sumAmounts, type Cents } from '../units/money';
import {
  computeEarlyFee,
  getUnpaidFeeAmount,
  isFeeWaived,
  type EarlyFee,
  type EarlyFeeBasis,
} from './fees';
import { getCurrentRow, getPeriod, sumPaid, type Ledger } from './ledger';

/** The interest that the current period has earned so far. */
interface CurrentAccrual {
  interest: Cents;
  elapsedDays: number;
  periodDays: number;
}

/** What it takes to settle a loan on one day. */
export interface Quote {
  outstandingPrincipal: Cents;
  /** Negative when interest was paid ahead. */
  accruedInterest: Cents;
  unpaidFees: Cents;
  earlyFee: Cents;
  total: Cents;
  /** `total` without `earlyFee`. */
  payoff: Cents;
  /** Null once nothing accrues. */
  currentAccrual: CurrentAccrual | null;
  /**
   * The rest of `accruedInterest`: unpaid interest of past periods when
   * positive, interest paid ahead when negative.
   */
  carriedInterest: Cents;
  earlyFeeBasis: EarlyFeeBasis;
}

function computeCurrentAccrual(ledger: Ledger): CurrentAccrual | null {
  const row = getCurrentRow(ledger);
  if (!row || ledger.endedOn) {
    return null;
  }
  const period = getPeriod(ledger, row);
  return {
    interest: computeAccruedInterest(
      ledger.plan.periodRate,
      row.openingBalance,
      period,
      ledger.date
    ),
    elapsedDays: countDaysBetween(period.startDate, ledger.date),
    periodDays: countDaysBetween(period.startDate, period.dueDate),
  };
}

export function computeQuote(ledger: Ledger): Quote {
  const paid = sumPaid(ledger);
  const currentAccrual = computeCurrentAccrual(ledger);
  const fullyAccruedRows = currentAccrual
    ? ledger.rows.slice(0, ledger.pastRowCount)
    : ledger.rows;

  const outstandingPrincipal = ledger.terms.principal - paid.principal;
  const carriedInterest = sumInterest(fullyAccruedRows) - paid.interest;
  const accruedInterest = carriedInterest + (currentAccrual?.interest ?? 0);
  const unpaidFees = sumAmounts(ledger.fees, getUnpaidFeeAmount);
  const payoff = outstandingPrincipal + accruedInterest + unpaidFees;
  const earlyFee: EarlyFee = isFeeWaived(
    ledger,
    ledger.pastRowCount + 1,
    'early'
  )
    ? { amount: 0, basis: 'waived' }
    : computeEarlyFee(ledger, outstandingPrincipal);

  return {
    outstandingPrincipal,
    accruedInterest,
    unpaidFees,
    earlyFee: earlyFee.amount,
    total: payoff + earlyFee.amount,
    payoff,
    currentAccrual,
    carriedInterest,
    earlyFeeBasis: earlyFee.basis,
  };
}
