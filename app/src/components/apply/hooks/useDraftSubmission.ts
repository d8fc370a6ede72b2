import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useListMutation } from '../../../hooks';
import type { StackNavigation } from '../../../navigation/types';
import { queryKeys, useRuntime } from '../../../runtime';
import type { Draft } from '../../../stores/draftStore';
import type { LoanRequest } from '../../calculator';
import { submitDraft, type UploadProgress } from '../utils/submitDraft';
import { useSubmittedApplication } from './useDraft';

interface DraftSubmission {
  submit: () => void;
  isSubmitting: boolean;
  progress: UploadProgress | undefined;
  error: Error | null;
}

/** Submits the draft, and opens the application once the server has it. */
export function useDraftSubmission(
  draft: Draft,
  request: LoanRequest
): DraftSubmission {
  const runtime = useRuntime();
  const navigation = useNavigation<StackNavigation>();
  const [progress, setProgress] = useState<UploadProgress>();
  const { mutate, isPending, error } = useListMutation(
    queryKeys.applications,
    () => submitDraft(runtime, draft, request, setProgress)
  );

  const applicationId = useSubmittedApplication()?.id;
  useEffect(() => {
    if (applicationId) {
      navigation.replace('ApplicationDetail', { applicationId });
    }
  }, [applicationId, navigation]);

  return {
    submit: () => mutate(),
    isSubmitting: isPending,
    progress: isPending ? progress : undefined,
    error,
  };
}
