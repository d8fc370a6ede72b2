import type { LoanRecord, Transaction } from '@lunas/core';
import { queryKeys, type Runtime } from '../../../runtime';
import { hasErrorCode, isOutcomeUnknown } from '../../../services/ApiError';
import type {
  PaymentAttempt,
  PaymentsState,
} from '../../../stores/paymentsStore';
import { refreshBalances } from '../../transactions';

export function findAttempt(
  { attempts }: PaymentsState,
  loanId: string
): PaymentAttempt | undefined {
  return attempts.find(({ request }) => request.loanId === loanId);
}

/** True when `loan` has a new or pending payment that `attempt` could have started. */
export function hasAttemptArrived(
  { request }: PaymentAttempt,
  loan: LoanRecord
): boolean {
  const newPayments = loan.history.payments.slice(request.paymentCount);
  return (
    loan.pendingPayment?.amount === request.amount ||
    newPayments.some((payment) => payment.request?.amount === request.amount)
  );
}

/**
 * Sends `attempt` once. It is stored first and kept until a definitive
 * response, so a retry uses the same idempotency key even after a restart.
 */
export async function sendAttempt(
  { services, paymentsStore, queryClient }: Runtime,
  attempt: PaymentAttempt
): Promise<Transaction> {
  const { saveAttempt, removeAttempt, trackPayment } = paymentsStore.getState();
  const { request, idempotencyKey } = attempt;
  saveAttempt(attempt);
  try {
    const payment = await services.api.createPayment(request, idempotencyKey);
    queryClient.setQueryData([...queryKeys.transaction, payment.id], payment);
    trackPayment(payment.id);
    removeAttempt(request.loanId);
    return payment;
  } catch (error) {
    // A 401 or 429 says nothing of an earlier send under this key.
    if (
      !isOutcomeUnknown(error) &&
      !hasErrorCode(error, 'unauthorized', 'rate_limited')
    ) {
      removeAttempt(request.loanId);
    }
    throw error;
  } finally {
    void refreshBalances(queryClient);
  }
}
