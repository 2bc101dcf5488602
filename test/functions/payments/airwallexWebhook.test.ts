import { createOrderServer, type OrderServer } from '@/test/support/orders/createOrderServer';

let server: OrderServer;
beforeEach(async () => {
  server = await createOrderServer();
});
afterEach(() => server.stop());

const SUCCESS_EVENT = { target: 'payment_intent.succeeded' } as const;

it('does not fail an order for the event that follows the creation of its intent', async () => {
  const orderId = await server.placeOrder();

  await server.deliverWebhooks();

  expect(await server.readStatus(orderId)).toBe('pendingPayment');
});

it('ignores a wrongly signed event', async () => {
  const orderId = await server.placeOrder();
  await server.deliverWebhooks();
  server.airwallex.faults.inject('webhookWrongSignature', SUCCESS_EVENT);

  await server.completePayment(orderId);

  expect(await server.readStatus(orderId)).toBe('pendingPayment');
});

it('does not believe a signed success that Airwallex does not confirm', async () => {
  const orderId = await server.placeOrder();

  await server.postWebhook('payment_intent.succeeded', {
    ...server.getIntent(orderId),
    status: 'SUCCEEDED',
  });

  expect(await server.readStatus(orderId)).toBe('pendingPayment');
});

it('changes nothing for a repeated success', async () => {
  const orderId = await server.placePaidOrder();
  const order = await server.readOrder(orderId);
  server.advanceMinutes(1);

  await server.postWebhook('payment_intent.succeeded', server.getIntent(orderId));

  expect(await server.readOrder(orderId)).toEqual(order);
  expect(await server.readDocuments('refunds')).toEqual([]);
});

it('asks for redelivery when the intent cannot be retrieved', async () => {
  const orderId = await server.placeOrder();
  server.airwallex.faults.inject('serverError');

  const response = await server.postWebhook('payment_intent.succeeded', server.getIntent(orderId));

  expect(response.status).toBe(500);
});

it('acknowledges the creation of an intent without retrieving it', async () => {
  await server.placeOrder();
  server.airwallex.faults.inject('serverError');

  expect(await server.deliverWebhooks()).toMatchObject([{ status: 200 }]);
});

it('acknowledges an event about an unknown intent', async () => {
  const response = await server.postWebhook('payment_intent.succeeded', { id: 'int_unknown' });

  expect(response.status).toBe(200);
});

it.each([
  ['GET', 405],
  ['POST', 400],
])('answers an empty %s with %d', async (method, status) => {
  const response = await fetch(`${server.functionsBaseUrl}/airwallexWebhook`, { method });

  expect(response.status).toBe(status);
});

it('records a dispute once', async () => {
  const paymentId = await server.placePaidOrder();
  server.airwallex.faults.inject('webhookDuplicated');
  server.airwallex.openDispute(server.getIntent(paymentId).id);

  await server.deliverWebhooks();

  expect(await server.readDocuments('disputes')).toMatchObject([
    { paymentId, amountSen: 1600, status: 'REQUIRES_RESPONSE' },
  ]);
});

it('records a dashboard refund without changing the order', async () => {
  const paymentId = await server.placePaidOrder();
  server.airwallex.refundInDashboard(server.getIntent(paymentId).id, 500);

  await server.deliverWebhooks();

  expect(await server.readDocuments('refundEvents')).toMatchObject([{ paymentId, amountSen: 500 }]);
  expect(await server.readStatus(paymentId)).toBe('paid');
});
