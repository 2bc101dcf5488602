import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { DAY_MS } from '@/domain/common/time';
import { STORES_SOURCE } from '@/services/catalogSources';
import type { KeyValueStorage, Unsubscribe } from '@/services/device/types';

import { deserialize, serialize } from './serialization';

export const QUERY_CACHE_KEY = 'petik.queryCache';
/** Increase it when a persisted type changes shape. A cache of another version is discarded. */
const QUERY_CACHE_VERSION = '1';
const MAX_CACHE_AGE_MS = 30 * DAY_MS;
const PERSONAL_FIELDS = ['customerName'];

export function createQueryClient(): QueryClient {
  // The connection store decides what is offline, so queries and mutations are never paused.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always' },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  // The store list is kept for offline use while no screen reads it.
  queryClient.setQueryDefaults([STORES_SOURCE.path], { gcTime: Infinity });
  return queryClient;
}

export function createQueryPersistence(queryClient: QueryClient, storage: KeyValueStorage) {
  const persister = createAsyncStoragePersister({
    storage,
    key: QUERY_CACHE_KEY,
    serialize: (client) => serialize(client, PERSONAL_FIELDS),
    deserialize,
  });
  const options = { queryClient, persister, buster: QUERY_CACHE_VERSION };

  return {
    /** Rejects after discarding a cache that it cannot read. */
    restore: () => persistQueryClientRestore({ ...options, maxAge: MAX_CACHE_AGE_MS }),
    startSaving: (): Unsubscribe =>
      persistQueryClientSubscribe({
        ...options,
        dehydrateOptions: {
          // The default would drop the saved data of a query whose latest attempt failed.
          shouldDehydrateQuery: ({ meta, state }) =>
            meta?.isPersisted === true && state.data !== undefined,
          shouldDehydrateMutation: () => false,
        },
      }),
  };
}
