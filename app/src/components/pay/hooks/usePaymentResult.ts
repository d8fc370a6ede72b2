import {
  computePaymentOutcome,
  type PaymentOutcome,
  type Transaction,
} from '@lunas/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useLoan } from '../../../hooks';
import { useRuntime } from '../../../runtime';
import { useTransaction } from '../../transactions';

interface PaymentResult {
  paymentQuery: UseQueryResult<Transaction>;
  outcome: PaymentOutcome | undefined;
  /** True when the result had not been shown before this screen opened. */
  isFirstView: boolean;
}

export function usePaymentResult(paymentId: string): PaymentResult {
  const { paymentsStore } = useRuntime();
  const paymentQuery = useTransaction(paymentId);
  const loan = useLoan(paymentQuery.data?.loanId);
  const [isFirstView] = useState(() =>
    paymentsStore.getState().unseenPaymentIds.includes(paymentId)
  );

  const status = paymentQuery.data?.status ?? 'pending';
  useEffect(() => {
    if (status !== 'pending') {
      paymentsStore.getState().markPaymentSeen(paymentId);
    }
  }, [status, paymentId, paymentsStore]);

  const outcome = useMemo(
    () =>
      loan?.history.payments.some(({ id }) => id === paymentId)
        ? computePaymentOutcome(loan, loan.history, paymentId)
        : undefined,
    [loan, paymentId]
  );
  return { paymentQuery, outcome, isFirstView };
}
