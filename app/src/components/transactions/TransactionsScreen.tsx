import type { Transaction } from '@lunas/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLoans } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import type { TransactionFilter } from '../../services/Api';
import { spacing } from '../../theme';
import { ListScreen, QueryFallback } from '../ui';
import { NoTransactions } from './components/NoTransactions';
import { TransactionFilters } from './components/TransactionFilters';
import { TransactionRow } from './components/TransactionRow';
import { trimCachedPages, useTransactions } from './hooks/useTransactions';

function matchesFilter(
  { loanId, type }: Transaction,
  filter: TransactionFilter
): boolean {
  return loanId === (filter.loanId ?? loanId) && type === (filter.type ?? type);
}

export function TransactionsScreen({
  route,
}: ScreenProps<'Transactions'>): JSX.Element {
  const { t } = useTranslation();
  const loans = useLoans().data;
  const [filter, setFilter] = useState<TransactionFilter>({
    loanId: route.params?.loanId,
  });
  const query = useTransactions(filter);
  // The unfiltered list is always cached, so a new filter works at once and offline.
  const unfiltered = useTransactions().data ?? [];
  const transactions =
    query.data ??
    unfiltered.filter((transaction) => matchesFilter(transaction, filter));
  const isWaitingForRows =
    (!query.data && transactions.length === 0) ||
    query.isFetchingNextPage ||
    query.isFetchNextPageError;

  const queryClient = useQueryClient();
  useEffect(() => () => trimCachedPages(queryClient), [queryClient]);

  return (
    <ListScreen
      title={t('transactions.title')}
      list={{
        data: transactions,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item, index }) => (
          <TransactionRow
            transaction={item}
            previous={transactions[index - 1]}
            next={transactions[index + 1]}
            loanType={loans?.find(({ id }) => id === item.loanId)?.loanType}
          />
        ),
        onEndReachedThreshold: 2,
        onEndReached() {
          if (query.hasNextPage && !query.isFetchingNextPage) {
            void query.fetchNextPage();
          }
        },
        ListFooterComponent: isWaitingForRows ? (
          <QueryFallback query={query} layout="list" />
        ) : null,
        ListFooterComponentStyle: styles.footer,
      }}
    >
      <TransactionFilters filter={filter} onChange={setFilter} />
      {query.data?.length === 0 && (
        <NoTransactions
          isFiltered={unfiltered.length > 0}
          onClearFilter={() => setFilter({})}
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.lg } });
