import type { OrdersFailureReason } from '@/domain/orders/api';

export const ordersFailures: Record<OrdersFailureReason, string> = {};
