import type { Transaction } from '@lunas/core';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { queryKeys, useServices } from '../../../runtime';

export function useCancelTransfer(
  transactionId: string
): UseMutationResult<Transaction, Error, void> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.cancelTransfer(transactionId),
    onSettled: () =>
      queryClient.invalidateQueries({
        queryKey: [...queryKeys.transaction, transactionId],
      }),
  });
}
