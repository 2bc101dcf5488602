import type { RouteTable } from '@/app/navigation/routeTable';
import type { ReorderChange } from '@/domain/orders/reorder';

import { CheckoutScreen } from './CheckoutScreen';

export type CartRoutes = {
  Checkout: { reorderChanges: ReorderChange[] } | undefined;
};

export const cartRoutes: RouteTable<CartRoutes> = {
  Checkout: { component: CheckoutScreen },
};
