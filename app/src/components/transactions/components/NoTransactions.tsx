import Receipt from 'lucide-react-native/icons/receipt';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../ui';

interface NoTransactionsProps {
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function NoTransactions({
  isFiltered,
  onClearFilter,
}: NoTransactionsProps): JSX.Element {
  const { t } = useTranslation();
  if (!isFiltered) {
    return (
      <EmptyState
        icon={Receipt}
        title={t('transactions.empty.title')}
        message={t('transactions.empty.message')}
      />
    );
  }
  return (
    <EmptyState
      icon={Receipt}
      tone="neutral"
      title={t('transactions.noMatches.title')}
      message={t('transactions.noMatches.message')}
    >
      <Button
        label={t('transactions.noMatches.action')}
        variant="secondary"
        onPress={onClearFilter}
      />
    </EmptyState>
  );
}
