import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../services/Services';

export interface Preferences {
  remindBeforeDueDate: boolean;
  remindOnDueDate: boolean;
  remindBeforeAppointment: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  remindBeforeDueDate: true,
  remindOnDueDate: true,
  remindBeforeAppointment: true,
};

export function createPreferencesStore(
  storage: KeyValueStorage
): StoreApi<Preferences> {
  return createStore(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => storage),
    })
  );
}
