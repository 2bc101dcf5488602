import {
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import type { DocumentSource, QuerySource } from '@/services/backend/sources';

import { useRuntime } from './useRuntime';

const FIRST_PAGE_SIZE = 20;

function getDisabledOptions<T>(): UseQueryOptions<T> {
  return { queryKey: ['disabled'], queryFn: skipToken, meta: { isPublic: true } };
}

/** The documents that match `source`, live. Pass undefined to read nothing. */
export function useLiveQuery<T>(source: QuerySource<T> | undefined): UseQueryResult<T[]> {
  const { liveQueries } = useRuntime();
  return useQuery(source ? liveQueries.getQueryOptions(source) : getDisabledOptions<T[]>());
}

/** One document, live. Its data is null if it does not exist. Pass undefined to read nothing. */
export function useLiveDocument<T>(
  source: DocumentSource<T> | undefined,
): UseQueryResult<T | null> {
  const { liveQueries } = useRuntime();
  return useQuery(source ? liveQueries.getDocumentOptions(source) : getDisabledOptions<T | null>());
}

/**
 * A live list that grows on demand. `loadMore` doubles the limit, which keeps every row live and
 * the total reads under twice the rows shown.
 */
export function usePagedLiveQuery<T>(source: QuerySource<T> | undefined) {
  const { liveQueries } = useRuntime();
  const sourceKey = JSON.stringify([source?.path, source?.where]);
  const [page, setPage] = useState({ sourceKey, limit: FIRST_PAGE_SIZE });
  const limit = page.sourceKey === sourceKey ? page.limit : FIRST_PAGE_SIZE;
  const isFirstPage = limit === FIRST_PAGE_SIZE;

  const query = useQuery({
    ...(source
      ? liveQueries.getQueryOptions({
          ...source,
          limit,
          isPersisted: source.isPersisted && isFirstPage,
        })
      : getDisabledOptions<T[]>()),
    placeholderData: (previousData: T[] | undefined) => (isFirstPage ? undefined : previousData),
  });

  function loadMore() {
    if (query.data?.length === limit) setPage({ sourceKey, limit: limit * 2 });
  }
  return { query, loadMore, isLoadingMore: query.isPlaceholderData };
}
