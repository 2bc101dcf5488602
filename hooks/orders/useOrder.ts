import type { Order } from '@/domain/orders/types';
import { useLiveDocument } from '@/hooks/common/useLiveData';

import { useActiveOrders } from './useActiveOrders';

/** One order, live. An active order is available at once, also offline after a restart. */
export function useOrder(orderId: string | undefined) {
  const { data: activeOrders } = useActiveOrders();
  const query = useLiveDocument<Order>(orderId ? { path: `orders/${orderId}` } : undefined);
  const order = activeOrders?.find(({ id }) => id === orderId) ?? query.data ?? undefined;
  return { order, query };
}
