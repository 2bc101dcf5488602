import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useHasQueryFailed } from '@/hooks/common/useHasQueryFailed';
import { useIsOffline } from '@/hooks/common/useIsOffline';

import { ErrorState } from './ErrorState';

interface QueryContentProps<T> {
  query: UseQueryResult<T>;
  skeleton: ReactNode;
  children(data: T): ReactNode;
}

/** Renders a query's data whenever it has any, and otherwise its offline, error or loading state. */
export function QueryContent<T>({ query, skeleton, children }: QueryContentProps<T>) {
  const isOffline = useIsOffline();
  const hasFailed = useHasQueryFailed(query);
  if (query.data !== undefined) return children(query.data);
  if (!hasFailed) return skeleton;
  return <ErrorState isOffline={isOffline} onRetry={() => void query.refetch()} />;
}
