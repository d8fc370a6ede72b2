import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../runtime';
import { sizes } from '../../theme';
import { describeError } from '../../utils';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

const { skeletonHero, skeletonRow } = sizes;

const SKELETON_LAYOUTS = {
  detail: [skeletonHero, skeletonRow, skeletonHero],
  list: [skeletonRow, skeletonRow, skeletonRow],
};

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPending' | 'isFetching'> & {
    refetch: () => unknown;
  };
  layout?: keyof typeof SKELETON_LAYOUTS;
}

/** Rendered while `query` lacks the data that a screen needs: loading, failed or not found. */
export function QueryFallback({
  query,
  layout = 'detail',
}: QueryFallbackProps): JSX.Element {
  const { t } = useTranslation();
  const { Skeleton } = useServices();

  if (query.error) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('common.loadFailed')}
        message={describeError(query.error)}
      >
        <Button
          label={t('common.retry')}
          isBusy={query.isFetching}
          onPress={query.refetch}
        />
      </EmptyState>
    );
  }
  if (query.isPending || query.isFetching) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        <Skeleton blockHeights={SKELETON_LAYOUTS[layout]} />
      </View>
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
    />
  );
}
