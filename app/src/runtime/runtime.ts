import type { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import type { StoreApi } from 'zustand';
import type { Services } from '../services/Services';
import { createDraftStore, type DraftState } from '../stores/draftStore';
import {
  createPaymentsStore,
  type PaymentsState,
} from '../stores/paymentsStore';
import {
  createPreferencesStore,
  type Preferences,
} from '../stores/preferencesStore';
import { createSessionStore, type SessionState } from '../stores/sessionStore';
import {
  createPersistOptions,
  createQueryClient,
  type PersistOptions,
} from './queryClient';

/** The services that were handed in, and the state that is built on them. */
export interface Runtime {
  services: Services;
  queryClient: QueryClient;
  persistOptions: PersistOptions;
  sessionStore: StoreApi<SessionState>;
  preferencesStore: StoreApi<Preferences>;
  paymentsStore: StoreApi<PaymentsState>;
  draftStore: StoreApi<DraftState>;
}

export function createRuntime(services: Services): Runtime {
  return {
    services,
    queryClient: createQueryClient(services.crashReporter),
    persistOptions: createPersistOptions(services.storage),
    sessionStore: createSessionStore(services.storage),
    preferencesStore: createPreferencesStore(services.storage),
    paymentsStore: createPaymentsStore(services.storage),
    draftStore: createDraftStore(services),
  };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside RuntimeContext');
  }
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
