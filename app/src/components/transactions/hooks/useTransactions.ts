import type { Page, Transaction } from '@lunas/core';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { queryKeys, useServices } from '../../../runtime';
import type { TransactionFilter } from '../../../services/Api';

export function flattenPages({
  pages,
}: InfiniteData<Page<Transaction>>): Transaction[] {
  return pages.flatMap(({ items }) => items);
}

/** The pages loaded so far, newest first. */
export function useTransactions(
  filter: TransactionFilter = {}
): UseInfiniteQueryResult<Transaction[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [...queryKeys.transactionList, filter],
    queryFn: ({ pageParam }) => api.listTransactions(filter, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
  });
}
