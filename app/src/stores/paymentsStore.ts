import type { PaymentRequest } from '@lunas/core';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../services/Services';

/** A payment request that was sent and has no definitive response. */
export interface PaymentAttempt {
  idempotencyKey: string;
  request: PaymentRequest;
}

export interface PaymentsState {
  /** At most one for each loan. */
  attempts: PaymentAttempt[];
  /** Payments started on this phone whose result has not been shown. */
  unseenPaymentIds: string[];
  saveAttempt(attempt: PaymentAttempt): void;
  removeAttempt(loanId: string): void;
  trackPayment(paymentId: string): void;
  markPaymentSeen(paymentId: string): void;
  clearPayments(): void;
}

export function createPaymentsStore(
  storage: KeyValueStorage
): StoreApi<PaymentsState> {
  return createStore<PaymentsState>()(
    persist(
      (set, get) => {
        const listOtherAttempts = (loanId: string): PaymentAttempt[] =>
          get().attempts.filter(({ request }) => request.loanId !== loanId);
        const listOtherIds = (paymentId: string): string[] =>
          get().unseenPaymentIds.filter((id) => id !== paymentId);
        return {
          attempts: [],
          unseenPaymentIds: [],
          saveAttempt: (attempt) =>
            set({
              attempts: [...listOtherAttempts(attempt.request.loanId), attempt],
            }),
          removeAttempt: (loanId) =>
            set({ attempts: listOtherAttempts(loanId) }),
          trackPayment: (paymentId) =>
            set({ unseenPaymentIds: [...listOtherIds(paymentId), paymentId] }),
          markPaymentSeen: (paymentId) =>
            set({ unseenPaymentIds: listOtherIds(paymentId) }),
          clearPayments: () => set({ attempts: [], unseenPaymentIds: [] }),
        };
      },
      {
        name: 'payments',
        version: 1,
        storage: createJSONStorage(() => storage),
      }
    )
  );
}
