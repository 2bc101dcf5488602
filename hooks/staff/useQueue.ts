import { useEffect, useMemo } from 'react';

import { buildQueueColumns } from '@/domain/staff/queue';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useNow } from '@/hooks/common/useNow';
import { useServices } from '@/hooks/common/useRuntime';

import { useAdvanceOrder } from './useAdvanceOrder';
import { QUEUE_TICK_MS, useQueueOrders } from './useQueueOrders';

export type QueueConnection = 'connecting' | 'live' | 'disconnected';

/** The live queue. While mounted, it keeps the screen awake. */
export function useQueue() {
  const { backend, display } = useServices();
  const query = useQueueOrders();
  const isOffline = useIsOffline();
  const now = useNow(QUEUE_TICK_MS);
  const { requestedStatuses, advanceOrder } = useAdvanceOrder();
  const orders = query.data;

  useEffect(() => display.keepAwake(), [display]);

  const columns = useMemo(
    () => buildQueueColumns(orders ?? [], now, requestedStatuses),
    [now, orders, requestedStatuses],
  );

  function getConnection(): QueueConnection {
    if (isOffline || query.isError) return 'disconnected';
    return orders ? 'live' : 'connecting';
  }

  function reconnect() {
    void backend.database.reconnect();
    void query.refetch();
  }

  return { query, columns, connection: getConnection(), now, advanceOrder, reconnect };
}
