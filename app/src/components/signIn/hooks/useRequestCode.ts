import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../../runtime';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  return useMutation({ mutationFn: (email: string) => api.requestCode(email) });
}
