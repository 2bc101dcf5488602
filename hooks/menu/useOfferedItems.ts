import { useMemo } from 'react';

import { getMalaysianDate, getStartOfMalaysianDay } from '@/domain/common/time';
import { listOfferedItems } from '@/domain/menu/browsing';
import { useMenuQuery } from '@/hooks/common/useCatalog';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useNow } from '@/hooks/common/useNow';

/** Today's menu in display order. `items` is undefined while loading and after a failure. */
export function useOfferedItems() {
  const { data, isError, refetch } = useMenuQuery();
  const isOffline = useIsOffline();
  // Seasons change by date, so the list keeps its identity from minute to minute.
  const today = getMalaysianDate(useNow());
  const items = useMemo(
    () => data && listOfferedItems(data, getStartOfMalaysianDay(today)),
    [data, today],
  );

  return {
    items,
    isOffline,
    hasFailed: !data && (isError || isOffline),
    retry: () => void refetch(),
  };
}
