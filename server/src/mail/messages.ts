import {
  SIGN_IN_CODE_LIFETIME_MINUTES,
  estimateLoan,
  formatDate,
  formatMoney,
  type Lender,
  type Offer,
} from '@lunas/core';
import type { TransactionRow } from '../db/schema';
import type { LoanAccount } from '../loans/account';
import type { Receipt } from '../statements/receipt';
import {
  describeNextDue,
  listRateCapNotes,
  listTermsFields,
  type Field,
} from '../statements/wording';

export interface MailContent {
  subject: string;
  paragraphs: string[];
}

function formatFields(fields: Field[]): string {
  return fields.map(([label, value]) => `${label}: ${value}`).join('\n');
}

export function composeSignature(lender: Lender): string {
  return [
    lender.name,
    `Moneylender's licence ${lender.licence}`,
    lender.address,
    lender.phone,
  ].join('\n');
}

export function composeSignInMail(code: string): MailContent {
  return {
    subject: 'Your Lunas sign-in code',
    paragraphs: [
      `Your sign-in code is ${code}`,
      `Enter it in the Lunas app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Do not share it. We will never ask you for it.`,
      'If you did not ask for a code, you can ignore this e-mail.',
    ],
  };
}

export function composeOfferMail(offer: Omit<Offer, 'id'>): MailContent {
  const terms = { ...offer, principal: offer.amount };
  const { levelPayment, totalRepayable } = estimateLoan(terms);
  return {
    subject: 'Your loan offer is ready',
    paragraphs: [
      'We have reviewed your application. This is our offer.',
      formatFields([
        ...listTermsFields(terms),
        ['Instalment', formatMoney(levelPayment)],
        ['Total to repay', formatMoney(totalRepayable)],
      ]),
      ...listRateCapNotes(offer),
      'Open the Lunas app to see the schedule, then accept or decline. You do not have to accept.',
    ],
  };
}

export function composeRejectionMail(): MailContent {
  return {
    subject: 'About your loan application',
    paragraphs: [
      'Thank you for applying. We are sorry, but we cannot offer you this loan.',
      'You owe nothing for this application. You can see it in the Lunas app, or call us if you have a question.',
    ],
  };
}

export function composeDisbursementMail(loan: LoanAccount): MailContent {
  return {
    subject: 'Your loan has been paid out',
    paragraphs: [
      `Your loan ${loan.accountNumber} started on ${formatDate(loan.startDate)}.`,
      formatFields(listTermsFields(loan)),
      ...listRateCapNotes(loan),
      describeNextDue(loan.state),
      'You can see your schedule and pay in the Lunas app.',
    ],
  };
}

export function composeReceiptMail(receipt: Receipt): MailContent {
  return {
    subject: `Your payment receipt ${receipt.reference}`,
    paragraphs: [
      `Thank you. We have received your payment of ${formatMoney(receipt.amount)}.`,
      ...receipt.sections.map(
        ({ title, fields }) => `${title}\n${formatFields(fields)}`
      ),
      receipt.nextDue,
      'You can save this receipt as a PDF in the Lunas app, under Transactions.',
    ],
  };
}

export function composeReversalMail(
  loan: LoanAccount,
  { amount, reference, reason }: TransactionRow
): MailContent {
  return {
    subject: `Your payment ${reference} was reversed`,
    paragraphs: [
      `Your payment of ${formatMoney(amount)} no longer counts toward loan ${loan.accountNumber}.`,
      `Reason: ${reason}`,
      describeNextDue(loan.state),
      'Please call us if you did not expect this.',
    ],
  };
}
