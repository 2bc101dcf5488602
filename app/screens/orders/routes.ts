import type { RouteTable } from '@/app/navigation/routeTable';

import { OrderReceiptScreen } from './OrderReceiptScreen';
import { OrderTrackingScreen } from './OrderTrackingScreen';

export type OrdersRoutes = {
  OrderTracking: { orderId: string };
  OrderReceipt: { orderId: string };
};

export const ordersRoutes: RouteTable<OrdersRoutes> = {
  OrderTracking: { component: OrderTrackingScreen, access: 'member' },
  OrderReceipt: { component: OrderReceiptScreen, access: 'member' },
};
