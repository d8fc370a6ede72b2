import type { Profile, ProfileInput } from '@lunas/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { FORM_ERROR, type FormApi, type SubmissionErrors } from 'final-form';
import { useState, type JSX, type ReactNode } from 'react';
import { Form } from 'react-final-form';
import { useToday } from '../../../hooks';
import { queryKeys, useServices } from '../../../runtime';
import { ApiError } from '../../../services/ApiError';
import { describeError } from '../../../utils';
import {
  describeFieldErrors,
  toProfileInput,
  toProfileValues,
  validateProfileValues,
  type ProfileValues,
} from '../utils/profileValues';

interface ProfileFormProps {
  profile: Profile;
  /** Earlier edits to start from. */
  unsavedValues?: Partial<ProfileValues>;
  children: ReactNode;
}

/** Holds the profile's values, validates them and saves them if they changed. */
export function ProfileForm({
  profile,
  unsavedValues,
  children,
}: ProfileFormProps): JSX.Element {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const today = useToday();
  // A refetch must not replace what is being typed.
  const [initialValues] = useState(() => ({
    ...toProfileValues(profile),
    ...unsavedValues,
  }));
  const save = useMutation({
    mutationFn: (input: ProfileInput) => api.saveProfile(input),
    onSuccess: (saved) => queryClient.setQueryData(queryKeys.profile, saved),
  });

  async function saveValues(
    values: ProfileValues,
    form: FormApi<ProfileValues>
  ): Promise<SubmissionErrors> {
    try {
      if (form.getState().dirty || unsavedValues) {
        // Validation has passed, so no field is missing.
        await save.mutateAsync(toProfileInput(values) as ProfileInput);
      }
      return undefined;
    } catch (error) {
      const fieldErrors = describeFieldErrors(
        error instanceof ApiError ? error.fields : {},
        values
      );
      return Object.keys(fieldErrors).length > 0
        ? fieldErrors
        : { [FORM_ERROR]: describeError(error) };
    }
  }

  return (
    <Form<ProfileValues>
      initialValues={initialValues}
      validate={(values) => validateProfileValues(values, today)}
      subscription={{}}
      onSubmit={saveValues}
    >
      {() => children}
    </Form>
  );
}
