import {
  formatMoney,
  type RouteBody,
  type backOfficeRoutes,
} from '@lunas/core';
import { getTimestamp, type TxContext } from '../context';
import type { LoanRow, TransactionRow } from '../db/schema';
import { createValidationError } from '../errors';
import { lockLoan } from '../loans/store';
import { insertTransaction } from '../transactions/store';
import { assertValidPaidAt } from './paidAt';
import { reconcileAndSendReceipt } from './resolution';

export type ExternalPayment = RouteBody<typeof backOfficeRoutes.recordPayment>;
type RefundRequest = RouteBody<typeof backOfficeRoutes.recordRefund>;

export function insertExternalPayment(
  tx: TxContext,
  loan: LoanRow,
  payment: ExternalPayment & { id?: string }
): Promise<TransactionRow> {
  return insertTransaction(tx, loan, {
    ...payment,
    type: 'payment',
    status: 'succeeded',
    createdAt: payment.paidAt,
  });
}

/** Records money that the lender took outside the app. */
export async function recordPayment(
  tx: TxContext,
  loanId: string,
  request: ExternalPayment & { id: string }
): Promise<TransactionRow> {
  const loan = await lockLoan(tx, { id: loanId });
  assertValidPaidAt(tx, loan, request.paidAt);
  const payment = await insertExternalPayment(tx, loan, request);
  await reconcileAndSendReceipt(tx, payment);
  return payment;
}

/** Records money that the lender paid back. It changes no fee and no status. */
export async function recordRefund(
  tx: TxContext,
  loanId: string,
  request: RefundRequest & { id: string }
): Promise<TransactionRow> {
  const loan = await lockLoan(tx, { id: loanId });
  const { refundDue } = loan.state;
  if (request.amount > refundDue) {
    throw createValidationError({
      amount: `Must be at most refundDue, ${formatMoney(refundDue)}`,
    });
  }
  const now = getTimestamp(tx);
  return insertTransaction(tx, loan, {
    ...request,
    type: 'refund',
    status: 'succeeded',
    createdAt: now,
    paidAt: now,
  });
}
