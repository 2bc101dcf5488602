import { randomUUID } from 'node:crypto';

import { hasFailureReason } from '@/domain/api';
import { createDefaultSelection } from '@/domain/cart/selection';
import type { MenuItem } from '@/domain/menu/types';
import { parseMenuItem } from '@/domain/menu/parseMenuItem';
import type { PlaceOrderRequest } from '@/domain/orders/api';
import { createQrPayload } from '@/domain/orders/qrPayload';
import type { CartLine, Order, OrderStatus } from '@/domain/orders/types';
import { waitUntil } from '@/test/support/waitUntil';

import { createStaff, readDocument } from './documents';
import { callAs, submitPayment } from './requests';

/** One unit of a stored menu item with its default options. */
export async function createCartLine(
  itemId = 'cameron-greens',
  overrides: Partial<CartLine> = {},
): Promise<CartLine> {
  const { value: item } = parseMenuItem(await readDocument('menuItems', itemId)) as {
    value: MenuItem;
  };
  return { ...createDefaultSelection(item), qty: 1, ...overrides };
}

export function waitUntilOrderStatus(orderId: string, status: OrderStatus): Promise<Order> {
  return waitUntil(async () => {
    const order = await readDocument('orders', orderId);
    return order?.status === status ? order : undefined;
  });
}

/** Learns the price from the server's refusal of a wrong one. */
async function placeAtServerPrice(member: { id: string }, request: PlaceOrderRequest) {
  try {
    return await callAs(member, 'placeOrder', request);
  } catch (error) {
    if (!hasFailureReason(error, 'priceChanged')) throw error;
    return callAs(member, 'placeOrder', {
      ...request,
      expectedPaidSen: Number(error.params.paidSen),
    });
  }
}

/** Has staff of the order's store take it forward to `status`, or cancel it. */
export async function moveOrderTo(orderId: string, status: OrderStatus): Promise<Order> {
  let order = await readDocument('orders', orderId);
  const staff = await createStaff(order.storeId);
  while (order.status !== status) {
    if (status === 'cancelled')
      await callAs(staff, 'cancelOrder', { orderId, reason: 'outOfStock' });
    else if (order.status === 'ready')
      await callAs(staff, 'collectOrder', { qrPayload: createQrPayload(order) });
    else await callAs(staff, 'advanceOrder', { orderId, expectedStatus: order.status });
    order = await readDocument('orders', orderId);
  }
  return order;
}

interface OrderOptions extends Partial<PlaceOrderRequest> {
  member: { id: string };
  storeId: string;
  status?: OrderStatus;
}

/** Takes a new order to `status` through the real callables and the fake Airwallex server. */
export async function createOrder({
  member,
  status = 'paid',
  ...overrides
}: OrderOptions): Promise<Order> {
  const { orderId, status: placedStatus } = await placeAtServerPrice(member, {
    requestId: randomUUID(),
    lines: overrides.lines ?? [await createCartLine()],
    paymentMethod: 'card',
    expectedPaidSen: 0,
    ...overrides,
  });
  if (status === 'pendingPayment') return waitUntilOrderStatus(orderId, status);
  if (placedStatus === 'pendingPayment')
    await submitPayment(orderId, status === 'failed' ? 'declined' : 'succeeded');
  const order = await waitUntilOrderStatus(orderId, status === 'failed' ? status : 'paid');
  return order.status === status ? order : moveOrderTo(orderId, status);
}
