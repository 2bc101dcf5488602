import { useState } from 'react';

import type { Order } from '@/domain/orders/types';
import { useLiveDocument } from '@/hooks/common/useLiveData';

import { useActiveOrders } from './useActiveOrders';

/**
 * One order, live. An active order comes from the active orders, which are saved for offline use
 * and already have a listener. Any other gets a listener of its own.
 */
export function useOrder(orderId: string | undefined) {
  const activeOrder = useActiveOrders().data?.find(({ id }) => id === orderId);
  const query = useLiveDocument<Order>(
    orderId && !activeOrder ? { path: `orders/${orderId}` } : undefined,
  );

  // An order that has just ended stays on screen until its own listener answers.
  const [lastActiveOrder, setLastActiveOrder] = useState(activeOrder);
  if (activeOrder && activeOrder !== lastActiveOrder) setLastActiveOrder(activeOrder);
  const isAwaitingListener = lastActiveOrder?.id === orderId && !query.isFetchedAfterMount;

  const order = activeOrder ?? (isAwaitingListener ? lastActiveOrder : query.data) ?? undefined;
  return { order, query };
}
