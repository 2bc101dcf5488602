import type { UseQueryResult } from '@tanstack/react-query';

import { useIsOffline } from './useIsOffline';

/** A public query retries without end, so it never reports `isError`. */
const MAX_SILENT_FAILURE_COUNT = 3;

/** True when `query` has no data to show and is not expected to get any soon. */
export function useHasQueryFailed({ data, isError, failureCount }: UseQueryResult): boolean {
  const isOffline = useIsOffline();
  return data === undefined && (isOffline || isError || failureCount > MAX_SILENT_FAILURE_COUNT);
}
