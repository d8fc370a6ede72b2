import {
  notifyManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { isServerUnreachable } from '../services/ApiError';

/** True when the phone has no network, or a read in use cannot reach the server. */
export function useIsOffline(): boolean {
  const queryCache = useQueryClient().getQueryCache();

  const subscribe = useCallback(
    (onChange: () => void) => {
      // The cache also emits during a render; batching defers the update.
      const unsubscribeFromCache = queryCache.subscribe(
        notifyManager.batchCalls(onChange)
      );
      const unsubscribeFromNetwork = onlineManager.subscribe(onChange);
      return () => {
        unsubscribeFromCache();
        unsubscribeFromNetwork();
      };
    },
    [queryCache]
  );

  return useSyncExternalStore(
    subscribe,
    () =>
      !onlineManager.isOnline() ||
      queryCache
        .getAll()
        .some(
          (query) => isServerUnreachable(query.state.error) && query.isActive()
        )
  );
}

/** Why a button that needs the server is disabled; undefined while online. */
export function useOfflineReason(
  action: 'other' | 'pay' | 'submit' | 'book' = 'other'
): string | undefined {
  const { t } = useTranslation();
  return useIsOffline() ? t(`common.offline.reason.${action}`) : undefined;
}
