import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../services/Services';
import type { LoanRequestValues } from './draftStore';

export interface SessionState {
  status: 'signedOut' | 'signedIn' | 'expired';
  /** Whose data is on the phone. It outlives an expired session. */
  email: string | null;
  /** Stored because the app may be killed while the borrower reads the mail. */
  codeRequest: { email: string; expiresAtMs: number } | null;
  isFirstSignIn: boolean;
  /** Calculator values to apply with once the borrower has signed in. */
  pendingPrefill: LoanRequestValues | null;
}

export const SIGNED_OUT_SESSION: SessionState = {
  status: 'signedOut',
  email: null,
  codeRequest: null,
  isFirstSignIn: false,
  pendingPrefill: null,
};

export function createSessionStore(
  storage: KeyValueStorage
): StoreApi<SessionState> {
  return createStore(
    persist(() => SIGNED_OUT_SESSION, {
      name: 'session',
      version: 1,
      storage: createJSONStorage(() => storage),
      partialize: ({ status, email, codeRequest }) => ({
        status,
        email,
        codeRequest,
      }),
    })
  );
}
