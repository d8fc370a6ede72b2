import { ApiError } from '@lunas/app';
import {
  EMPTY_HISTORY,
  buildLoanResponse,
  buildPayNowPayload,
  computeLoanState,
  enforceRateCap,
  getPayByDate,
  toSingaporeDate,
  type FailureKind,
  type Loan,
  type LoanRecord,
  type LoanState,
  type PaymentRequest,
  type Transaction,
} from '@lunas/core';
import type { SampleLoan } from '../sampleData/sampleLoans';
import { LENDER, UID, createId, findById } from './records';

function computeStateToday(loan: LoanRecord): LoanState {
  return computeLoanState(loan, loan.history, toSingaporeDate(new Date()));
}

/** The loans and payments of the in-memory `Api`. Every figure comes from core. */
export class InMemoryLedger {
  /** Newest first. */
  readonly payments: Transaction[] = [];
  private readonly loans: LoanRecord[] = [];

  addLoan({ payments, ...terms }: SampleLoan): string {
    const id = createId();
    this.loans.unshift(
      enforceRateCap({
        ...terms,
        id,
        uid: UID,
        applicationId: null,
        accountNumber: `LN-${id}`,
        agreedRate: terms.annualRate,
        history: EMPTY_HISTORY,
        closeReason: null,
        fees: [],
        pendingPayment: null,
      })
    );
    for (const { paidAt, ...payment } of payments) {
      this.confirmPayment(
        this.startPayment({ ...payment, loanId: id, method: 'wallet' }).id,
        paidAt
      );
    }
    return id;
  }

  listLoans(): Loan[] {
    return this.loans.map((loan) =>
      buildLoanResponse(loan, computeStateToday(loan))
    );
  }

  startPayment({
    loanId,
    amount,
    option,
    method,
  }: PaymentRequest): Transaction {
    const loan = findById(this.loans, loanId);
    if (loan.pendingPayment) {
      throw new ApiError('payment_pending');
    }
    const id = createId();
    const payBy = getPayByDate(computeStateToday(loan));
    const payee = { ...LENDER, payeeName: LENDER.name, reference: `REF${id}` };
    const payment: Transaction = {
      id,
      uid: UID,
      loanId,
      type: 'payment',
      amount,
      option,
      method,
      reference: payee.reference,
      status: 'pending',
      createdAt: new Date().toISOString(),
      paidAt: null,
      requestedAmount: amount,
      feeKind: null,
      instalmentSeq: null,
      failureKind: null,
      reason: null,
      instructions:
        method === 'bank_transfer'
          ? {
              ...payee,
              payBy,
              payNowPayload: buildPayNowPayload({
                ...payee,
                amount,
                lastValidDate: payBy,
              }),
            }
          : null,
    };
    loan.pendingPayment = payment;
    this.payments.unshift(payment);
    return payment;
  }

  confirmPayment(id: string, paidAt = new Date().toISOString()): void {
    const { loanId, amount, option } = this.resolvePayment(id, {
      status: 'succeeded',
      paidAt,
    });
    const loan = findById(this.loans, loanId);
    loan.history = {
      ...loan.history,
      payments: [
        ...loan.history.payments,
        { id, amount, option: option ?? 'custom', paidAt, request: null },
      ],
    };
  }

  failPayment(id: string, failureKind: FailureKind): Transaction {
    return this.resolvePayment(id, { status: 'failed', failureKind });
  }

  private resolvePayment(
    id: string,
    result: Partial<Transaction>
  ): Transaction {
    const payment = findById(this.payments, id);
    findById(this.loans, payment.loanId).pendingPayment = null;
    return Object.assign(payment, { instructions: null, ...result });
  }
}
