import { randomUUID } from 'node:crypto';

import type { PlaceOrderRequest } from '@/domain/orders/api';
import { createQrPayload } from '@/domain/orders/qrPayload';
import type { TestServer } from '@/test/support/server';

/** Creates a store with staff and a RM12 drink, and returns the steps of ordering that drink. */
export async function createOrderSteps(server: TestServer) {
  const [store, item] = await Promise.all([server.createStore(), server.createMenuItem()]);
  const staff = await server.createStaff(store.id);

  async function placeOrder(userId: string, overrides: Partial<PlaceOrderRequest> = {}) {
    const { orderId } = await server.call('placeOrder', userId, {
      requestId: randomUUID(),
      storeId: store.id,
      lines: [{ itemId: item.id, sizeCode: 'M', choiceIds: [], addOns: [], qty: 1 }],
      paymentMethod: 'card',
      expectedPaidSen: 1200,
      ...overrides,
    });
    return server.readDocument('orders', orderId);
  }

  return {
    item,
    placeOrder,

    /** `voucherCode` must be worth RM5. */
    placeVoucherOrder: (userId: string, voucherCode: string) =>
      placeOrder(userId, { voucherCode, expectedPaidSen: 700 }),

    cancelOrder: (orderId: string) =>
      server.call('cancelOrder', staff.id, { orderId, reason: 'outOfStock' }),

    async collectNewOrder(userId: string) {
      const order = await placeOrder(userId);
      await server.completePayment(order.id);
      for (const expectedStatus of ['paid', 'preparing'] as const) {
        await server.call('advanceOrder', staff.id, { orderId: order.id, expectedStatus });
      }
      await server.call('collectOrder', staff.id, { qrPayload: createQrPayload(order) });
    },
  };
}

export type OrderSteps = Awaited<ReturnType<typeof createOrderSteps>>;
