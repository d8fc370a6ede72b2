import {
  computePaymentOutcome,
  formatDate,
  formatMoney,
  toSingaporeDate,
  type Breakdown,
  type Cents,
  type IsoDate,
} from '@lunas/core';
import type { TransactionRow } from '../db/schema';
import type { LoanAccount } from '../loans/account';
import {
  METHOD_LABELS,
  describeNextDue,
  listPayoffFields,
  type Field,
  type Section,
} from './wording';

/** What the receipt's PDF and mail both say (Moneylenders Rules 2009, rule 14). */
export interface Receipt {
  reference: string;
  amount: Cents;
  sections: Section[];
  nextDue: string;
}

function listDateFields(payment: TransactionRow, appliedOn: IsoDate): Field[] {
  const paidOn = toSingaporeDate(payment.paidAt ?? payment.createdAt);
  const fields: Field[] = [['Date paid', formatDate(paidOn)]];
  if (appliedOn !== paidOn) {
    fields.push(['Counted as paid on', formatDate(appliedOn)]);
  }
  return fields;
}

function listBreakdownFields({
  principal,
  interest,
  fees,
  refundDue,
}: Breakdown): Field[] {
  const fields: Field[] = [
    ['Principal', formatMoney(principal)],
    [
      interest < 0 ? 'Interest credited back' : 'Interest',
      formatMoney(interest),
    ],
    ['Fees', formatMoney(fees)],
  ];
  if (refundDue > 0) {
    fields.push(['Overpaid, to refund to you', formatMoney(refundDue)]);
  }
  return fields;
}

/** `payment` must have succeeded. */
export function buildReceipt(
  loan: LoanAccount,
  payment: TransactionRow
): Receipt {
  const { payment: applied, stateAfter } = computePaymentOutcome(
    loan,
    loan.history,
    payment.id
  );
  return {
    reference: payment.reference,
    amount: payment.amount,
    sections: [
      {
        title: 'Payment',
        fields: [
          ...listDateFields(payment, applied.date),
          ['Method', METHOD_LABELS[payment.method]],
          ['Reference', payment.reference],
          ['Loan account', loan.accountNumber],
        ],
      },
      { title: 'What it paid', fields: listBreakdownFields(applied.breakdown) },
      {
        title: 'After this payment',
        fields: [
          ...listPayoffFields(stateAfter.quote),
          ['Balance', formatMoney(stateAfter.quote.payoff)],
        ],
      },
    ],
    nextDue: describeNextDue(stateAfter),
  };
}
