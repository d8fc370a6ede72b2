import { buildLoanResponse, type Loan } from '@lunas/core';
import type { Context } from '../context';
import { toTransactionResponse } from '../transactions/response';
import { findPendingPayment, type LoanAccount } from './account';

export function toLoanResponse(context: Context, loan: LoanAccount): Loan {
  const fees = loan.transactions
    .filter(({ type }) => type === 'fee')
    .sort(
      (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt)
    )
    .map((fee) => toTransactionResponse(context, fee));
  const pendingRow = findPendingPayment(loan);
  const pendingPayment = pendingRow
    ? toTransactionResponse(context, pendingRow)
    : null;
  return buildLoanResponse(
    { uid: loan.userId, fees, pendingPayment, ...loan },
    loan.state
  );
}
