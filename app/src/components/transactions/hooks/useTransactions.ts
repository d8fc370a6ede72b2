import type { Page, Transaction } from '@lunas/core';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { queryKeys, useServices } from '../../../runtime';
import type { TransactionFilter } from '../../../services/Api';

const RETAINED_PAGE_COUNT = 4;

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

/** Drops the oldest cached pages, because each refetch requests every cached page again. */
export function trimCachedPages(queryClient: QueryClient): void {
  queryClient.setQueriesData<InfiniteData<Page<Transaction>>>(
    { queryKey: queryKeys.transactionList },
    (data) =>
      data && data.pages.length > RETAINED_PAGE_COUNT
        ? {
            pages: data.pages.slice(0, RETAINED_PAGE_COUNT),
            pageParams: data.pageParams.slice(0, RETAINED_PAGE_COUNT),
          }
        : undefined
  );
}
