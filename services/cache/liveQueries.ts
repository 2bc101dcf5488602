import { hashKey, queryOptions, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { SECOND_MS } from '@/domain/common/time';
import type { DatabaseClient } from '@/services/backend/databaseClient';
import type { DocumentSource, QuerySource, SourceListener } from '@/services/backend/sources';
import type { Unsubscribe } from '@/services/device/types';

const PRIVATE_RETRY_COUNT = 3;
const MAX_RETRY_DELAY_MS = 15 * SECOND_MS;

type Watch<T> = (listener: SourceListener<T>) => Unsubscribe;
type ReportReachability = (isReachable: boolean) => void;

/**
 * Backs React Query entries with Firestore listeners. An entry has one listener however many
 * components read it, and none once the last of them unmounts.
 */
export function createLiveQueries(
  queryClient: QueryClient,
  database: DatabaseClient,
  reportReachability: ReportReachability,
) {
  const listeners = new Map<string, Unsubscribe>();

  function stopListener(queryHash: string) {
    listeners.get(queryHash)?.();
    listeners.delete(queryHash);
  }

  /** Resolves with the first data. Later data goes straight into the cache. */
  function startListener<T>(queryKey: QueryKey, source: DocumentSource<unknown>, watch: Watch<T>) {
    const queryHash = hashKey(queryKey);
    const report = (isReachable: boolean) =>
      source.isConnectionProbe && reportReachability(isReachable);
    let hasData = false;
    listeners.get(queryHash)?.();

    return new Promise<T>((resolve, reject) => {
      const unsubscribe = watch({
        onData(data) {
          report(true);
          if (hasData) queryClient.setQueryData(queryKey, data);
          else resolve(data);
          hasData = true;
        },
        onDisconnect: () => report(false),
        onError(error) {
          if (listeners.get(queryHash) !== unsubscribe) return;
          listeners.delete(queryHash);
          report(false);
          if (hasData) void queryClient.invalidateQueries({ queryKey, exact: true });
          else reject(error);
        },
      });
      listeners.set(queryHash, unsubscribe);
    });
  }

  function createOptions<T>(queryKey: QueryKey, source: DocumentSource<unknown>, watch: Watch<T>) {
    return queryOptions({
      queryKey,
      queryFn: () => startListener(queryKey, source, watch),
      meta: { isPersisted: source.isPersisted, isPublic: source.isPublic },
      staleTime: ({ queryHash }) => (listeners.has(queryHash) ? Infinity : 0),
      structuralSharing: false,
      retry: source.isPublic ? true : PRIVATE_RETRY_COUNT,
      retryDelay: (attemptIndex) => Math.min(500 * 2 ** attemptIndex, MAX_RETRY_DELAY_MS),
    });
  }

  queryClient.getQueryCache().subscribe(({ type, query }) => {
    const isUnobserved = type === 'observerRemoved' && query.getObserversCount() === 0;
    if (!isUnobserved && type !== 'removed') return;
    stopListener(query.queryHash);
    // A fetch that still waits for its first data would otherwise never settle.
    void query.cancel({ revert: true });
  });

  return {
    getQueryOptions<T>(source: QuerySource<T>) {
      const { path, where, orderBy, limit } = source;
      return createOptions<T[]>([path, { where, orderBy }, limit], source, (listener) =>
        database.watchQuery(source, listener),
      );
    },
    getDocumentOptions<T>(source: DocumentSource<T>) {
      return createOptions<T | null>([source.path], source, (listener) =>
        database.watchDocument(source, listener),
      );
    },
  };
}
