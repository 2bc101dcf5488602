import { createOrderServer, type OrderServer } from '@/test/support/orders/createOrderServer';

let server: OrderServer;
beforeEach(async () => {
  server = await createOrderServer();
});
afterEach(() => server.stop());

async function closeOverdueOrdersAfter(minutes: number) {
  server.advanceMinutes(minutes);
  await server.runJob('closeOverdueOrders');
}

it('leaves an order alone for three hours after its payment', async () => {
  const orderId = await server.placePaidOrder();

  await closeOverdueOrdersAfter(179);

  expect(await server.readStatus(orderId)).toBe('paid');
});

it('cancels and refunds an order that was never started', async () => {
  const orderId = await server.placePaidOrder();

  await closeOverdueOrdersAfter(180);
  await server.settleRefunds();

  expect(await server.readOrder(orderId)).toMatchObject({ cancellation: { by: 'system' } });
  expect(server.getRefundedSen(orderId)).toBe(1600);
});

it('cancels an order that was never finished', async () => {
  const orderId = await server.placePaidOrder();
  await server.advanceOrder(orderId, 'paid');

  await closeOverdueOrdersAfter(180);

  expect(await server.readStatus(orderId)).toBe('cancelled');
});

it.each([
  [239, 'paid'],
  [240, 'cancelled'],
])('after %d minutes, an order for pickup in an hour is %s', async (minutes, status) => {
  const orderId = await server.placePaidOrder({ pickupAt: '2027-03-01T13:00:00+08:00' });

  await closeOverdueOrdersAfter(minutes);

  expect(await server.readStatus(orderId)).toBe(status);
});

it('does not cancel an order paid hours ago that the member has just started', async () => {
  const orderId = await server.placePaidOrder({ pickupAt: '2027-03-01T20:00:00+08:00' });
  server.advanceMinutes(300);
  await server.call('startOrderNow', server.member.id, { orderId });

  await closeOverdueOrdersAfter(5);

  expect(await server.readStatus(orderId)).toBe('paid');
});

it('deactivates a ready order', async () => {
  const orderId = await server.placeReadyOrder();

  await closeOverdueOrdersAfter(180);

  expect(await server.readOrder(orderId)).toMatchObject({ status: 'ready', isActive: false });
});

it('keeps a deactivated order scannable', async () => {
  const orderId = await server.placeReadyOrder();
  await closeOverdueOrdersAfter(180);

  await server.scanOrder(orderId);

  expect(await server.readStatus(orderId)).toBe('collected');
});

it('continues past an order that it cannot cancel', async () => {
  const corruptOrderId = await server.placePaidOrder();
  await server.updateDocument('orders', corruptOrderId, { paymentRef: null });
  server.advanceMinutes(1);
  const orderId = await server.placePaidOrder();

  await closeOverdueOrdersAfter(180);

  expect(await server.readStatus(orderId)).toBe('cancelled');
});
