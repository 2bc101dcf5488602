import { useActiveOrders } from '@/hooks/orders/useActiveOrders';

import { ActiveOrderCard } from './ActiveOrderCard';

/** One card per unfinished order, as siblings: the parent sets the gap. */
export function ActiveOrderCards() {
  const { data: orders = [] } = useActiveOrders();
  return orders.map((order) => <ActiveOrderCard key={order.id} order={order} />);
}
