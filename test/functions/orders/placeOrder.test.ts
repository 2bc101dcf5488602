import { createOrderServer, type OrderServer } from '@/test/support/orders/createOrderServer';

let server: OrderServer;
beforeEach(async () => {
  server = await createOrderServer();
});
afterEach(() => server.stop());

describe('pricing', () => {
  it('stores the order with the prices and names of the menu', async () => {
    const orderId = await server.placeOrder();

    expect(await server.readOrder(orderId)).toMatchObject({
      status: 'pendingPayment',
      storeName: 'Petik Bangsar',
      lines: [{ name: 'Cameron Greens', sizeLabel: 'Medium', unitSen: 1600 }],
      subtotalSen: 1600,
      paidSen: 1600,
      pointsEarned: 16,
    });
  });

  it('creates an intent for the amount in ringgit and stores its ID', async () => {
    const orderId = await server.placeOrder();

    const { paymentRef } = await server.readOrder(orderId);
    expect(server.airwallex.intents).toMatchObject([
      { id: paymentRef, request_id: orderId, amount: 16, currency: 'MYR' },
    ]);
  });

  it('gives each order a 128-bit QR token', async () => {
    const order = await server.readOrder(await server.placeOrder());

    expect(order.qrToken).toMatch(/^[0-9a-f]{32}$/);
  });

  it('ignores a price that the client adds to a line', async () => {
    const lines = [{ ...server.line, unitSen: 200 }];

    await expect(server.placeOrder({ lines, expectedPaidSen: 200 })).rejects.toMatchObject({
      reason: 'priceChanged',
    });
  });

  it('answers a different expectedPaidSen with the current amounts', async () => {
    await server.updateMember({ giftBalanceSen: 1000 });

    await expect(server.placeOrder({ expectedPaidSen: 1600 })).rejects.toMatchObject({
      reason: 'priceChanged',
      params: { paidSen: 600, totalSen: 1600 },
    });
    expect(await server.readDocuments('orders')).toEqual([]);
  });

  it('refuses a price rise that the gift balance would absorb', async () => {
    await server.updateMember({ giftBalanceSen: 5000 });

    const placement = server.placeOrder({ expectedPaidSen: 0, expectedTotalSen: 1500 });

    await expect(placement).rejects.toMatchObject({ reason: 'priceChanged' });
  });

  it('refuses an FPX payment above RM2,000', async () => {
    const lines = Array.from({ length: 7 }, () => ({ ...server.line, qty: 20 }));

    const placement = server.placeOrder({ lines, paymentMethod: 'fpx', expectedPaidSen: 224_000 });

    await expect(placement).rejects.toMatchObject({ reason: 'aboveFpxLimit' });
  });
});

describe('gift balance', () => {
  it('applies RM10 to a RM16 order and charges RM6', async () => {
    await server.updateMember({ giftBalanceSen: 1000 });

    const orderId = await server.placeOrder({ expectedPaidSen: 600 });

    expect(server.getIntent(orderId).amount).toBe(6);
    expect(await server.readMember()).toMatchObject({ giftBalanceSen: 0 });
    expect(await server.readDocuments('ledgerEntries')).toMatchObject([
      { account: 'giftBalanceSen', amount: -1000, reason: 'orderPlaced', orderId },
    ]);
  });

  it('uses less balance so that the charge reaches RM2', async () => {
    await server.updateMember({ giftBalanceSen: 1550 });

    await server.placeOrder({ expectedPaidSen: 200 });

    expect(await server.readMember()).toMatchObject({ giftBalanceSen: 150 });
  });

  it('says how much to add when the total is below RM2', async () => {
    const { code } = await server.createVoucher({ value: 1450 });

    const placement = server.placeOrder({ voucherCode: code, expectedPaidSen: 150 });

    await expect(placement).rejects.toMatchObject({
      reason: 'belowMinimumCharge',
      params: { shortfallSen: 50 },
    });
  });

  it('queues an order that the balance covers without a payment', async () => {
    await server.updateMember({ giftBalanceSen: 1600 });
    const request = server.buildRequest({ expectedPaidSen: 0 });

    const response = await server.call('placeOrder', server.member.id, request);

    expect(response).toEqual({ orderId: expect.any(String), status: 'paid' });
    expect(await server.readOrder(response.orderId)).toMatchObject({
      status: 'paid',
      pickupNumber: expect.stringMatching(/^\d{3}$/),
    });
    expect(server.airwallex.intents).toEqual([]);
  });
});

describe('rewards', () => {
  it('deducts the points at placement and charges for the add-ons', async () => {
    await server.updateMember({ points: 120 });
    const reward = await server.createReward(server.item.id);

    await server.placeOrder({ rewardId: reward.id, expectedPaidSen: 400 });

    expect(await server.readMember()).toMatchObject({ points: 20 });
  });
});

describe('the store', () => {
  const MONDAY_HOURS = [{ dayOfWeek: 1, open: '08:00', close: '22:00' }];

  it('refuses an order submitted within prepMinutes of closing, and charges nothing', async () => {
    await server.updateStore({ hours: MONDAY_HOURS });
    server.clock.set('2027-03-01T21:55:00+08:00');

    await expect(server.placeOrder()).rejects.toMatchObject({ reason: 'storeClosing' });
    expect(server.airwallex.intents).toEqual([]);
  });

  it.each([
    ['storeClosed', { closedToday: true }],
    ['storeClosed', { closedDates: ['2027-03-01'] }],
    ['storePaused', { pausedUntil: new Date('2027-03-01T12:10:00+08:00') }],
    ['notFound', { prepMinutes: 'ten' }],
  ])('answers %s for a store with %j', async (reason, fields) => {
    await server.updateStore(fields);

    await expect(server.placeOrder()).rejects.toMatchObject({ reason });
  });

  it('refuses a scheduled order for after the pause', async () => {
    await server.updateStore({ pausedUntil: new Date('2027-03-01T12:10:00+08:00') });

    await expect(
      server.placeOrder({ pickupAt: '2027-03-01T15:00:00+08:00' }),
    ).rejects.toMatchObject({ reason: 'storePaused' });
  });

  it('refuses a pickup time at closing', async () => {
    await server.updateStore({ hours: MONDAY_HOURS });

    await expect(
      server.placeOrder({ pickupAt: '2027-03-01T22:00:00+08:00' }),
    ).rejects.toMatchObject({ reason: 'invalidPickupTime' });
  });

  it('accepts the payment of an order placed before the store closed', async () => {
    const orderId = await server.placeOrder();
    await server.updateStore({ closedToday: true });

    await server.completePayment(orderId);

    expect(await server.readStatus(orderId)).toBe('paid');
  });
});

describe('the menu', () => {
  it('names an item that is sold out at the store', async () => {
    const unavailableStoreIds = [server.store.id];
    await server.updateDocument('menuItems', server.item.id, { unavailableStoreIds });

    await expect(server.placeOrder()).rejects.toMatchObject({
      reason: 'itemUnavailable',
      params: { itemId: server.item.id },
    });
  });

  it.each([
    ['is out of season', { seasonalTo: '2027-02-28' }],
    ['has an invalid price', { sizes: [{ code: 'M', label: 'M', priceSen: '12.00', kcal: 1 }] }],
  ])('refuses an item that %s', async (_description, fields) => {
    await server.updateDocument('menuItems', server.item.id, fields);

    await expect(server.placeOrder()).rejects.toMatchObject({ reason: 'itemUnavailable' });
  });

  it.each([
    ['itemUnavailable', { itemId: 'unknown' }],
    ['invalidSelection', { sizeCode: 'XL' }],
    ['invalidSelection', { choiceIds: ['unknown'] }],
  ])('answers %s for a line with %j', async (reason, fields) => {
    const lines = [{ ...server.line, ...fields }];

    await expect(server.placeOrder({ lines })).rejects.toMatchObject({ reason });
  });
});
