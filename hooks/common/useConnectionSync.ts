import { useEffect, useState } from 'react';

import { DAY_MS } from '@/domain/common/time';
import { MENU_SOURCE, STORES_SOURCE } from '@/services/catalogSources';

import { useLiveQuery } from './useLiveData';
import { useRuntime } from './useRuntime';

const MAX_SAVED_STORES_AGE_MS = 7 * DAY_MS;

/** Keeps a store list for offline use, without paying one read per store on every launch. */
function useSavedStoresRefresh(): void {
  const { services, queryClient, liveQueries } = useRuntime();
  const [isOutdated] = useState(() => {
    const saved = queryClient.getQueryState(liveQueries.getQueryOptions(STORES_SOURCE).queryKey);
    return services.clock.now().getTime() - (saved?.dataUpdatedAt ?? 0) > MAX_SAVED_STORES_AGE_MS;
  });
  useLiveQuery(isOutdated ? STORES_SOURCE : undefined);
}

/** Tracks the network, and reconnects when it returns or the app comes to the foreground. */
export function useConnectionSync(): void {
  const { services, connection, queryClient } = useRuntime();

  // This listener stays open for the whole launch, so an outage is noticed on any screen.
  useLiveQuery(MENU_SOURCE);
  useSavedStoresRefresh();

  useEffect(() => {
    function reconnect() {
      void services.backend.database.reconnect();
      void queryClient.refetchQueries({
        type: 'active',
        predicate: ({ state }) => state.status === 'error',
      });
    }
    const stopWatchingForeground = services.lifecycle.onForeground(reconnect);
    const stopWatchingNetwork = services.connectivity.onChange((hasNetwork) => {
      if (hasNetwork && !connection.getState().hasNetwork) reconnect();
      connection.setState({ hasNetwork });
    });
    return () => {
      stopWatchingForeground();
      stopWatchingNetwork();
    };
  }, [connection, queryClient, services]);
}
