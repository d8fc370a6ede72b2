import { buildRows } from '../schedule/rows';
import type { Cents } from '../units/money';
import { chargeFee, computeEarlyFee, getUnpaidFeeAmount } from './fees';
import type { Payment } from './history';
import { getCurrentRow, getPeriod, type Fee, type Ledger } from './ledger';
import { computeQuote, type Quote } from './quote';

/** A transfer larger than was asked counts as a custom payment. */
function isInstalmentPayment({ option, amount, request }: Payment): boolean {
  return option === 'next_instalment' && (!request || amount <= request.amount);
}

/** Pays as much of `fee` as `available` covers, and returns what is left. */
function payFee(fee: Fee, available: Cents): Cents {
  const amount = Math.min(available, getUnpaidFeeAmount(fee));
  fee.paidAmount += amount;
  return available - amount;
}

/**
 * Pays the first `rowCount` instalments, oldest first: each one's fee, then
 * its interest and principal. Returns what is left of `available`.
 */
function payInstalments(
  ledger: Ledger,
  rowCount: number,
  available: Cents
): Cents {
  const unpaidFees = ledger.fees.filter((fee) => getUnpaidFeeAmount(fee) > 0);
  let remaining = available;
  let owedThroughRow = 0;
  for (const row of ledger.rows.slice(0, rowCount)) {
    const fee = unpaidFees.find(({ seq }) => seq === row.seq);
    if (fee) {
      remaining = payFee(fee, remaining);
    }
    owedThroughRow += row.amount;
    const unpaid = Math.max(0, owedThroughRow - ledger.rowsPaid);
    const amount = Math.min(remaining, unpaid);
    ledger.rowsPaid += amount;
    remaining -= amount;
    if (remaining === 0) {
      break;
    }
  }
  return remaining;
}

/** Applies a payment that is below the payoff. */
function applyPartialPayment(ledger: Ledger, payment: Payment): void {
  // Only an instalment payment goes on past the current instalment.
  const rowCount = isInstalmentPayment(payment)
    ? ledger.rows.length
    : ledger.pastRowCount + 1;
  const extraAmount = payInstalments(ledger, rowCount, payment.amount);
  const currentRow = getCurrentRow(ledger);
  if (currentRow && extraAmount > 0) {
    getPeriod(ledger, currentRow).extras.push({
      paymentId: payment.id,
      date: ledger.date,
      amount: extraAmount,
    });
    ledger.extraPrincipalPaid += extraAmount;
    ledger.rows = buildRows(ledger.plan, ledger.periods);
  }
}

/**
 * Makes the current instalment the last: its interest is what has accrued and
 * its principal is the period's whole balance.
 */
function endSchedule(ledger: Ledger, quote: Quote): void {
  const row = getCurrentRow(ledger);
  if (row && quote.currentAccrual) {
    const principalPart = row.principalPart + row.closingBalance;
    const interestPart = quote.currentAccrual.interest;
    ledger.rows = [
      ...ledger.rows.slice(0, ledger.pastRowCount),
      {
        ...row,
        principalPart,
        interestPart,
        amount: principalPart + interestPart,
        closingBalance: 0,
      },
    ];
  }
  ledger.endedOn ??= ledger.date;
}

/** Applies a payment that is at or above the payoff. */
function applyPayoff(ledger: Ledger, payment: Payment, quote: Quote): void {
  if (!isInstalmentPayment(payment)) {
    chargeFee(ledger, {
      seq: ledger.pastRowCount + 1,
      kind: 'early',
      chargedOn: ledger.date,
      amount: computeEarlyFee(ledger, quote.outstandingPrincipal).amount,
    });
  }
  endSchedule(ledger, quote);

  const owedOnRows = quote.outstandingPrincipal + quote.accruedInterest;
  ledger.rowsPaid += owedOnRows;
  let remaining = payment.amount - owedOnRows;
  // Fees are in date order, so only the early fee can be left part paid.
  for (const fee of ledger.fees) {
    remaining = payFee(fee, remaining);
  }
  ledger.overpaid += remaining;
}

/** Applies `payment` on the ledger's day. */
export function applyPayment(ledger: Ledger, payment: Payment): void {
  const quote = computeQuote(ledger);
  if (payment.amount < quote.payoff) {
    applyPartialPayment(ledger, payment);
  } else {
    applyPayoff(ledger, payment, quote);
  }
}
