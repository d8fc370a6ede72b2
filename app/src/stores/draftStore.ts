import type {
  DocumentKind,
  Employment,
  LoanType,
  TenureUnit,
} from '@lunas/core';
import uuid from 'react-native-uuid';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Services } from '../services/Services';

/** As typed, so that half-finished input survives a restart. */
export interface LoanRequestValues {
  loanType: LoanType;
  amount: string;
  tenure: string;
  tenureUnit: TenureUnit;
}

export interface ApplicationValues extends LoanRequestValues {
  purpose: string;
}

export const APPLICATION_STEPS = [
  'loan',
  'income',
  'photos',
  'review',
] as const;
export type ApplicationStep = (typeof APPLICATION_STEPS)[number];

export interface Draft {
  /** Becomes the application's id on the server. */
  id: string;
  step: ApplicationStep;
  values: ApplicationValues;
  /** Edits on the income step that are not yet saved to the profile. */
  incomeEdits?: { employment?: Employment; monthlyIncome: string };
  photoIds: Partial<Record<DocumentKind, string>>;
}

export interface DraftState {
  isLoaded: boolean;
  hasSaveFailed: boolean;
  draft: Draft | null;
  /** Creates the draft on its first change. */
  updateDraft(changes: Partial<Omit<Draft, 'id'>>): void;
  /** Replaces or removes the photo of `kind`, and deletes the old file. */
  setPhoto(kind: DocumentKind, photoId: string | undefined): Promise<void>;
  discardDraft(): Promise<void>;
}

export const EMPTY_DRAFT: Omit<Draft, 'id'> = {
  step: 'loan',
  values: {
    loanType: 'personal',
    amount: '',
    tenure: '',
    tenureUnit: 'month',
    purpose: '',
  },
  photoIds: {},
};

export function createDraftStore({
  draftFiles,
  crashReporter,
}: Services): StoreApi<DraftState> {
  async function writeDraft(text: string): Promise<void> {
    // With no draft in memory, as after a failed read, the file must not be overwritten.
    if (!store.getState().draft) {
      return;
    }
    const hasSaveFailed = await draftFiles.writeDraft(text).then(
      () => false,
      () => true
    );
    // Every setState writes again, so only a change is stored.
    if (hasSaveFailed !== store.getState().hasSaveFailed) {
      store.setState({ hasSaveFailed });
    }
  }

  const store: StoreApi<DraftState> = createStore<DraftState>()(
    persist(
      (set, get) => ({
        isLoaded: false,
        hasSaveFailed: false,
        draft: null,
        updateDraft(changes) {
          const draft = get().draft ?? { id: uuid.v4(), ...EMPTY_DRAFT };
          set({ draft: { ...draft, ...changes } });
        },
        async setPhoto(kind, photoId) {
          const photoIds = get().draft?.photoIds;
          get().updateDraft({ photoIds: { ...photoIds, [kind]: photoId } });
          const oldPhotoId = photoIds?.[kind];
          if (oldPhotoId) {
            await draftFiles.deletePhoto(oldPhotoId);
          }
        },
        async discardDraft() {
          set({ draft: null });
          await draftFiles.deleteAll();
        },
      }),
      {
        name: 'draft',
        version: 1,
        storage: createJSONStorage(() => ({
          getItem: () => draftFiles.readDraft(),
          setItem: (_name, text) => writeDraft(text),
          removeItem: () => draftFiles.deleteAll(),
        })),
        partialize: ({ draft }) => ({ draft }),
        onRehydrateStorage: () => (_state, error) => {
          if (error) {
            crashReporter.reportError(error);
          }
          store.setState({ isLoaded: true });
        },
      }
    )
  );
  return store;
}
