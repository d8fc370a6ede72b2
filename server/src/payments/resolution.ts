import { toSingaporeDate, type Cents, type Timestamp } from '@lunas/core';
import type { Context, TxContext } from '../context';
import type { RowSelector } from '../db/ownership';
import { getSingleRow } from '../db/rows';
import type { TransactionRow } from '../db/schema';
import { runInTransaction } from '../db/transaction';
import { ApiError } from '../errors';
import type { LoanAccount } from '../loans/account';
import { reconcileLoan } from '../loans/reconcile';
import { lockLoan } from '../loans/store';
import { composeReceiptMail, composeReversalMail } from '../mail/messages';
import { queueAccountMail } from '../mail/queue';
import { buildReceipt } from '../statements/receipt';
import {
  failTransaction,
  loadTransaction,
  updateTransaction,
} from '../transactions/store';
import { assertValidPaidAt } from './paidAt';

interface Confirmation {
  paidAt: Timestamp;
  /** What arrived, if it differs from what was requested. */
  amount?: Cents;
}

function createStateError(action: string, payment: TransactionRow): ApiError {
  const state = payment.failureKind ?? payment.status;
  return new ApiError(
    'invalid_state',
    `Cannot ${action} a ${payment.method} payment in state ${state}`
  );
}

/** Calls `change` with the payment as it stands once its loan is locked. */
export function changePayment(
  context: Context,
  selector: RowSelector,
  change: (
    tx: TxContext,
    payment: TransactionRow,
    loan: LoanAccount
  ) => Promise<TransactionRow>
): Promise<TransactionRow> {
  return runInTransaction(context, async (tx) => {
    const { id, loanId, type } = await loadTransaction(tx, selector);
    if (type !== 'payment') {
      throw new ApiError(
        'invalid_state',
        `The transaction is a ${type}, not a payment`
      );
    }
    const loan = await lockLoan(tx, { id: loanId });
    const payment = getSingleRow(
      loan.transactions.filter((row) => row.id === id)
    );
    return change(tx, payment, loan);
  });
}

export async function reconcileAndSendReceipt(
  tx: TxContext,
  payment: TransactionRow
): Promise<void> {
  const loan = await reconcileLoan(tx, payment.loanId);
  const mail = composeReceiptMail(buildReceipt(loan, payment));
  await queueAccountMail(tx, loan.userId, mail);
}

export async function creditPayment(
  tx: TxContext,
  payment: TransactionRow,
  { paidAt, amount = payment.amount }: Confirmation
): Promise<TransactionRow> {
  const credited = await updateTransaction(tx, payment, {
    status: 'succeeded',
    paidAt,
    amount,
    failureKind: null,
    reason: null,
  });
  await reconcileAndSendReceipt(tx, credited);
  return credited;
}

/** A confirmation with another amount or day is a correction, not a repeat. */
function isRepeatedConfirmation(
  payment: TransactionRow,
  { paidAt, amount = payment.amount }: Confirmation
): boolean {
  return (
    payment.status === 'succeeded' &&
    payment.amount === amount &&
    payment.paidAt !== null &&
    toSingaporeDate(payment.paidAt) === toSingaporeDate(paidAt)
  );
}

export function confirmPayment(
  context: Context,
  id: string,
  confirmation: Confirmation
): Promise<TransactionRow> {
  return changePayment(context, { id }, async (tx, payment, loan) => {
    if (isRepeatedConfirmation(payment, confirmation)) {
      return payment;
    }
    // The money of a transfer that the borrower cancelled may still arrive.
    if (payment.status !== 'pending' && payment.failureKind !== 'cancelled') {
      throw createStateError('confirm', payment);
    }
    assertValidPaidAt(tx, loan, confirmation.paidAt);
    return creditPayment(tx, payment, confirmation);
  });
}

export function failPayment(
  context: Context,
  id: string,
  reason: string
): Promise<TransactionRow> {
  return changePayment(context, { id }, async (tx, payment) => {
    if (payment.status === 'failed') {
      return payment;
    }
    if (payment.status !== 'pending') {
      throw createStateError('fail', payment);
    }
    return failTransaction(tx, payment, 'rejected', reason);
  });
}

export function reversePayment(
  context: Context,
  id: string,
  reason: string
): Promise<TransactionRow> {
  return changePayment(context, { id }, async (tx, payment) => {
    if (payment.failureKind === 'reversed') {
      return payment;
    }
    if (payment.status !== 'succeeded') {
      throw createStateError('reverse', payment);
    }
    const reversed = await failTransaction(tx, payment, 'reversed', reason);
    const loan = await reconcileLoan(tx, payment.loanId);
    await queueAccountMail(
      tx,
      loan.userId,
      composeReversalMail(loan, reversed)
    );
    return reversed;
  });
}

export function cancelTransfer(
  context: Context,
  selector: RowSelector
): Promise<TransactionRow> {
  return changePayment(context, selector, async (tx, payment) => {
    if (payment.failureKind === 'cancelled') {
      return payment;
    }
    if (payment.status !== 'pending' || payment.method !== 'bank_transfer') {
      throw createStateError('cancel', payment);
    }
    return failTransaction(
      tx,
      payment,
      'cancelled',
      'You cancelled this transfer.'
    );
  });
}
