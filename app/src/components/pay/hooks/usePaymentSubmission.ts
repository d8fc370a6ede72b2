import type { PaymentRequest, Transaction } from '@lunas/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import uuid from 'react-native-uuid';
import { useStore } from 'zustand';
import { useLender, type LoanWithState } from '../../../hooks';
import { useRuntime } from '../../../runtime';
import type { PaymentAttempt } from '../../../stores/paymentsStore';
import { findAttempt, sendAttempt } from '../utils/paymentAttempts';

export interface PaymentSubmission {
  /** Resolves to null when the borrower closes the wallet sheet. */
  start: UseMutationResult<Transaction | null, Error, PaymentRequest>;
  retry: UseMutationResult<Transaction, Error, PaymentAttempt>;
  /** A request that was sent and has no definitive response. */
  unansweredAttempt: PaymentAttempt | undefined;
}

export function usePaymentSubmission(
  loan: LoanWithState,
  onStarted: (payment: Transaction) => void
): PaymentSubmission {
  const runtime = useRuntime();
  const payeeName = useLender().data?.name ?? '';
  const storedAttempt = useStore(runtime.paymentsStore, (state) =>
    findAttempt(state, loan.id)
  );

  async function startPayment(
    request: PaymentRequest
  ): Promise<Transaction | null> {
    const walletToken =
      request.method === 'wallet'
        ? await runtime.services.wallet.requestToken({
            amount: request.amount,
            payeeName,
          })
        : undefined;
    if (walletToken === null) {
      return null;
    }
    // A second tap that lands before the button is disabled shares the first one's key.
    const attempt = findAttempt(runtime.paymentsStore.getState(), loan.id) ?? {
      idempotencyKey: uuid.v4(),
      request: { ...request, walletToken },
    };
    return sendAttempt(runtime, attempt);
  }

  const start = useMutation({
    mutationFn: startPayment,
    onSuccess: (payment) => payment && onStarted(payment),
  });
  const retry = useMutation({
    mutationFn: (attempt: PaymentAttempt) => sendAttempt(runtime, attempt),
    onSuccess: (payment) => onStarted(payment),
  });

  return {
    start,
    retry,
    unansweredAttempt: start.isPending ? undefined : storedAttempt,
  };
}
