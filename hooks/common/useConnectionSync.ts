import { useEffect } from 'react';

import { MENU_SOURCE, STORES_SOURCE } from '@/services/catalogSources';

import { useLiveQuery } from './useLiveData';
import { useRuntime } from './useRuntime';

/** Tracks the network, and reconnects when it returns or the app comes to the foreground. */
export function useConnectionSync(): void {
  const { services, connection, queryClient } = useRuntime();

  // These listeners stay open for the whole launch, so an outage is noticed on any screen.
  useLiveQuery(MENU_SOURCE);
  useLiveQuery(STORES_SOURCE);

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
