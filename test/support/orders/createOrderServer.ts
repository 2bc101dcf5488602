import { randomUUID } from 'node:crypto';

import { signWebhook } from '@/dev/airwallex/webhookQueue';
import { MINUTE_MS } from '@/domain/common/time';
import type { PlaceOrderRequest } from '@/domain/orders/api';
import { createQrPayload } from '@/domain/orders/qrPayload';
import type { CartLine } from '@/domain/orders/types';
import { createTestServer } from '@/test/support/server';

type RequestOverrides = Partial<PlaceOrderRequest>;

/** A test server with one 24-hour store, its staff member, one member and a RM16 drink. */
export async function createOrderServer() {
  const server = await createTestServer();
  const store = await server.createStore();
  const [item, member, staff] = await Promise.all([
    server.createMenuItem(),
    server.createMember(),
    server.createStaff(store.id),
  ]);

  /** Size M at RM12 with two RM2 add-ons. */
  const line: CartLine = {
    itemId: item.id,
    sizeCode: 'M',
    choiceIds: [],
    addOns: [{ choiceId: 'chia', qty: 2 }],
    qty: 1,
  };

  const buildRequest = (overrides: RequestOverrides = {}): PlaceOrderRequest => ({
    requestId: randomUUID(),
    storeId: store.id,
    lines: [line],
    paymentMethod: 'card',
    expectedPaidSen: 1600,
    ...overrides,
  });
  const readOrder = (orderId: string) => server.readDocument('orders', orderId);
  const updateDocument = (collectionName: string, id: string, fields: object) =>
    server.firestore.collection(collectionName).doc(id).update(fields);

  async function placeOrder(overrides: RequestOverrides = {}, userId = member.id) {
    const { orderId } = await server.call('placeOrder', userId, buildRequest(overrides));
    return orderId;
  }

  async function placePaidOrder(overrides: RequestOverrides = {}, userId = member.id) {
    const orderId = await placeOrder(overrides, userId);
    if (overrides.expectedPaidSen !== 0) await server.completePayment(orderId);
    return orderId;
  }

  const advanceOrder = (orderId: string, expectedStatus: 'paid' | 'preparing') =>
    server.call('advanceOrder', staff.id, { orderId, expectedStatus });

  async function placeReadyOrder(overrides: RequestOverrides = {}, userId = member.id) {
    const orderId = await placePaidOrder(overrides, userId);
    await advanceOrder(orderId, 'paid');
    await advanceOrder(orderId, 'preparing');
    return orderId;
  }

  return {
    ...server,
    store,
    item,
    member,
    staff,
    line,
    buildRequest,
    placeOrder,
    placePaidOrder,
    placeReadyOrder,
    advanceOrder,
    readOrder,
    updateDocument,
    readStatus: async (orderId: string) => (await readOrder(orderId)).status,
    readMember: () => server.readDocument('users', member.id),
    updateMember: (fields: object) => updateDocument('users', member.id, fields),
    updateStore: (fields: object) => updateDocument('stores', store.id, fields),
    advanceMinutes: (minutes: number) => server.clock.advance(minutes * MINUTE_MS),
    getRefundedSen: (paymentId: string) =>
      server.airwallex.getRefundedSen(server.getIntent(paymentId).id),

    cancelAsStaff: (orderId: string, staffId = staff.id) =>
      server.call('cancelOrder', staffId, { orderId, reason: 'outOfStock' }),

    async scanOrder(orderId: string, staffId = staff.id) {
      const qrPayload = createQrPayload(await readOrder(orderId));
      return server.call('collectOrder', staffId, { qrPayload });
    },

    /** Posts a correctly signed event that the fake did not emit. */
    postWebhook(name: string, object: unknown) {
      const body = JSON.stringify({ id: randomUUID(), name, data: { object } });
      const headers = {
        ...signWebhook(body, server.clock.now()),
        'content-type': 'application/json',
      };
      return fetch(`${server.functionsBaseUrl}/airwallexWebhook`, {
        method: 'POST',
        headers,
        body,
      });
    },

    /** In alphabetical order, because the frozen clock gives them one time. */
    async listNotificationKinds() {
      const notifications = await server.readDocuments('notifications');
      return notifications.map(({ event }) => event.kind).sort();
    },

    /** Requests the pending refunds, lets Airwallex decide them and delivers its webhooks. */
    async settleRefunds() {
      await server.runTriggers();
      await server.runJob('retryRefunds');
      server.airwallex.processRefunds();
      await server.deliverWebhooks();
    },
  };
}

export type OrderServer = Awaited<ReturnType<typeof createOrderServer>>;
