import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@lunas/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { addMinutes } from 'date-fns/addMinutes';
import { useRuntime } from '../../../runtime';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { services, sessionStore } = useRuntime();
  return useMutation({
    mutationFn: (email: string) => services.api.requestCode(email),
    onSuccess(_result, email) {
      const expiresAtMs = addMinutes(
        new Date(),
        SIGN_IN_CODE_LIFETIME_MINUTES
      ).getTime();
      sessionStore.setState({ codeRequest: { email, expiresAtMs } });
    },
  });
}
