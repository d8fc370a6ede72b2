import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  MutationCache,
  QueryCache,
  QueryClient,
  matchQuery,
  type Query,
} from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { ApiError, isServerUnreachable } from '../services/ApiError';
import type { CrashReporter, KeyValueStorage } from '../services/Services';
import { queryKeys } from './queryKeys';

const STALE_TIME_MS = 10_000;
const RECONNECT_INTERVAL_MS = 5_000;

/** Change this when cached data changes shape; the cache is then fetched again. */
const CACHE_VERSION = '1';

const PERSISTED_KEYS = [
  queryKeys.lender,
  queryKeys.profile,
  queryKeys.loans,
  queryKeys.applications,
  queryKeys.appointments,
  queryKeys.deletionRequest,
  queryKeys.transaction,
  queryKeys.transactionList,
];

export type PersistOptions = PersistQueryClientProviderProps['persistOptions'];

/** A read that cannot reach the server repeats until it does. */
export function getReconnectInterval(error: unknown): number | false {
  return isServerUnreachable(error) && RECONNECT_INTERVAL_MS;
}

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  function reportUnexpectedError(error: unknown): void {
    if (!(error instanceof ApiError)) {
      crashReporter.reportError(error);
    }
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        refetchInterval: ({ state }) => getReconnectInterval(state.error),
      },
      // In the default network mode, a write made offline would be queued and sent later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Unlike the default, this keeps the data of a query whose last refetch failed. */
function shouldDehydrateQuery(query: Query): boolean {
  return (
    query.state.data !== undefined &&
    PERSISTED_KEYS.some((queryKey) => matchQuery({ queryKey }, query))
  );
}

export function createPersistOptions(storage: KeyValueStorage): PersistOptions {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queryCache' }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery },
  };
}

/** Tabs stay mounted, so moving between them would otherwise fetch nothing. */
export function refetchStaleLists(queryClient: QueryClient): void {
  for (const queryKey of [
    queryKeys.loans,
    queryKeys.applications,
    queryKeys.appointments,
  ]) {
    void queryClient.refetchQueries(
      { queryKey, type: 'active', stale: true },
      { cancelRefetch: false }
    );
  }
}
