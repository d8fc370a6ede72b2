import type { Application } from '@lunas/core';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useApplications } from '../../../hooks';
import { useRuntime } from '../../../runtime';
import type { DraftState } from '../../../stores/draftStore';

export function useDraft(): DraftState {
  return useStore(useRuntime().draftStore);
}

/** The application that the draft has become, even if the reply to Submit was lost. */
export function useSubmittedApplication(): Application | undefined {
  const draftId = useStore(useRuntime().draftStore, ({ draft }) => draft?.id);
  return useApplications().data?.find(({ id }) => id === draftId);
}

/** Deletes the draft and its photos once the server has the application. */
export function useSubmittedDraftCleanup(): void {
  const { draftStore } = useRuntime();
  const isSubmitted = useSubmittedApplication() !== undefined;
  useEffect(() => {
    if (isSubmitted) {
      void draftStore.getState().discardDraft();
    }
  }, [isSubmitted, draftStore]);
}
