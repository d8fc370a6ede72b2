import {
  formatMoney,
  getOptionAmount,
  getPayByDate,
  validateCustomAmount,
  type LoanState,
  type PaymentRequest,
} from '@lunas/core';
import { getTimestamp, type TxContext } from '../context';
import type { TransactionRow } from '../db/schema';
import { ApiError, createValidationError } from '../errors';
import { findPendingPayment, type LoanAccount } from '../loans/account';
import { lockLoan } from '../loans/store';
import { insertTransaction } from '../transactions/store';
import { queueWalletCharge } from '../wallet/charge';

function assertPayable(
  loan: LoanAccount,
  { paymentCount }: PaymentRequest
): void {
  if (findPendingPayment(loan)) {
    throw new ApiError(
      'payment_pending',
      'The loan already has a pending payment'
    );
  }
  if (loan.state.status === 'settled') {
    throw new ApiError('invalid_state', 'The loan is settled');
  }
  const actualCount = loan.history.payments.length;
  if (paymentCount !== undefined && paymentCount !== actualCount) {
    throw new ApiError('amount_changed', `paymentCount is now ${actualCount}`);
  }
}

function assertValidAmount(
  state: LoanState,
  { option, amount }: PaymentRequest
): void {
  if (option === 'custom') {
    const error = validateCustomAmount(state, amount);
    if (error) {
      throw createValidationError({ amount: error });
    }
    return;
  }
  const expectedAmount = getOptionAmount(state, option);
  if (amount !== expectedAmount) {
    throw new ApiError(
      'amount_changed',
      `The amount of ${option} is now ${formatMoney(expectedAmount)}`
    );
  }
}

/** Records a pending payment, which counts for nothing until it is resolved. */
export async function startPayment(
  tx: TxContext,
  userId: string,
  request: PaymentRequest & { id: string }
): Promise<TransactionRow> {
  const { id, loanId, option, amount, method, walletToken } = request;
  if (!tx.lender.paymentMethods.includes(method)) {
    throw createValidationError({ method: `${method} is not offered` });
  }
  const loan = await lockLoan(tx, { id: loanId, userId });
  assertPayable(loan, request);
  assertValidAmount(loan.state, request);

  if (method === 'wallet') {
    await queueWalletCharge(tx, {
      paymentId: id,
      encryptedToken: tx.cipher.encryptJson(walletToken),
      attemptCount: 0,
    });
  }
  return insertTransaction(tx, loan, {
    id,
    type: 'payment',
    status: 'pending',
    amount,
    requestedAmount: amount,
    method,
    option,
    createdAt: getTimestamp(tx),
    payBy: method === 'bank_transfer' ? getPayByDate(loan.state) : null,
  });
}
