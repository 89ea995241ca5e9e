import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { CACHE_KEY_PREFIX, CACHE_MAX_AGE_MS, cacheStorage, parseCacheEntry } from './cacheStorage';

const REFRESH_INTERVAL_MS = 15 * 60_000;
const STALE_TIME_MS = 60_000;

/** API responses, held in memory and in device storage. */
export interface ResponseCache {
  queryClient: QueryClient;
  store(queryKey: QueryKey, body: unknown): void;
  /** Cancels the requests and deletes the responses whose key starts with `queryKey`. */
  remove(queryKey: QueryKey): void;
}

export function createResponseCache(): ResponseCache {
  const persister = createQueryPersister({
    storage: cacheStorage,
    prefix: CACHE_KEY_PREFIX,
    maxAge: CACHE_MAX_AGE_MS,
    deserialize: parseCacheEntry,
    refetchOnRestore: 'always',
  });

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        // Queries also run offline: they read device storage, and a success ends the offline state.
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        refetchInterval: REFRESH_INTERVAL_MS,
        refetchOnReconnect: true,
      },
    },
  });

  return {
    queryClient,
    store(queryKey, body) {
      queryClient.setQueryData(queryKey, body);
      persister.persistQueryByKey(queryKey, queryClient).catch(console.warn);
    },
    remove(queryKey) {
      queryClient.removeQueries({ queryKey });
      persister.removeQueries({ queryKey }).catch(console.warn);
    },
  };
}
