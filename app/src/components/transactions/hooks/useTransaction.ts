import type { Loan, Page, Transaction } from '@lunas/core';
import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getReconnectInterval, queryKeys, useServices } from '../../../runtime';
import { flattenPages } from './useTransactions';

const POLL_INTERVAL_MS = 3_000;

function findInCachedLists(
  queryClient: QueryClient,
  transactionId: string
): Transaction | undefined {
  const listed = queryClient
    .getQueriesData<InfiniteData<Page<Transaction>>>({
      queryKey: queryKeys.transactionList,
    })
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
  const pending = (
    queryClient.getQueryData<Loan[]>(queryKeys.loans) ?? []
  ).flatMap(({ pendingPayment }) => pendingPayment ?? []);
  return [...listed, ...pending].find(({ id }) => id === transactionId);
}

/** Fetches the loans and the transaction lists again, after money has moved. */
export async function refreshBalances(queryClient: QueryClient): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: queryKeys.transactionList });
  await queryClient.invalidateQueries({ queryKey: queryKeys.loans });
}

/** One transaction, polled while it is pending. It opens offline if any list has it. */
export function useTransaction(
  transactionId: string
): UseQueryResult<Transaction> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const queryKey = [...queryKeys.transaction, transactionId];

  return useQuery({
    queryKey,
    async queryFn() {
      const transaction = await api.getTransaction(transactionId);
      // A new status is shown only once the loan's figures agree with it.
      if (
        transaction.status !==
        queryClient.getQueryData<Transaction>(queryKey)?.status
      ) {
        await refreshBalances(queryClient);
      }
      return transaction;
    },
    initialData: () => findInCachedLists(queryClient, transactionId),
    initialDataUpdatedAt: 0,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending'
        ? POLL_INTERVAL_MS
        : getReconnectInterval(state.error),
  });
}
