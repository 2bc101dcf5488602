import { createOrderServer, type OrderServer } from '@/test/support/orders/createOrderServer';

let server: OrderServer;
beforeEach(async () => {
  server = await createOrderServer();
});
afterEach(() => server.stop());

describe('a repeated requestId', () => {
  it('returns the same order and charges once after a lost response', async () => {
    const request = server.buildRequest();
    const firstResponse = await server.call('placeOrder', server.member.id, request);

    const secondResponse = await server.call('placeOrder', server.member.id, request);

    expect(secondResponse).toEqual(firstResponse);
    expect(await server.readDocuments('orders')).toHaveLength(1);
    expect(server.airwallex.intents).toHaveLength(1);
  });

  it('creates one order when the retry overlaps the first request', async () => {
    await server.updateMember({ giftBalanceSen: 1000 });
    const request = { requestId: 'one', expectedPaidSen: 600 };

    const orderIds = await Promise.all([server.placeOrder(request), server.placeOrder(request)]);

    expect(orderIds[0]).toBe(orderIds[1]);
    expect(await server.readDocuments('ledgerEntries')).toHaveLength(1);
    expect(server.airwallex.intents).toHaveLength(1);
  });

  it('returns the order although the store has closed since', async () => {
    const orderId = await server.placeOrder({ requestId: 'one' });
    await server.updateStore({ closedToday: true });

    expect(await server.placeOrder({ requestId: 'one' })).toBe(orderId);
  });

  it('returns the order although Airwallex is down', async () => {
    const orderId = await server.placeOrder({ requestId: 'one' });
    server.airwallex.faults.inject('serverError', { count: Infinity });

    expect(await server.placeOrder({ requestId: 'one' })).toBe(orderId);
  });

  it('returns no checkout URL once the order is paid', async () => {
    const request = server.buildRequest();
    const orderId = await server.placePaidOrder(request);

    const response = await server.call('placeOrder', server.member.id, request);

    expect(response).toEqual({ orderId, status: 'paid' });
  });

  it('is refused with a different payload', async () => {
    await server.placeOrder({ requestId: 'one' });

    const placement = server.placeOrder({ requestId: 'one', paymentMethod: 'tng' });

    await expect(placement).rejects.toMatchObject({ reason: 'requestIdReused' });
  });

  it('is a different order for another member', async () => {
    const otherMember = await server.createMember();
    const orderId = await server.placeOrder({ requestId: 'one' });

    expect(await server.placeOrder({ requestId: 'one' }, otherMember.id)).not.toBe(orderId);
  });
});

describe('findPlacedOrder', () => {
  it('returns the order of a request', async () => {
    const orderId = await server.placeOrder({ requestId: 'one' });

    const response = await server.call('findPlacedOrder', server.member.id, { requestId: 'one' });

    expect(response).toEqual({ orderId, status: 'pendingPayment' });
  });

  it('returns nothing for the request of another member', async () => {
    await server.placeOrder({ requestId: 'one' });

    expect(await server.call('findPlacedOrder', server.staff.id, { requestId: 'one' })).toEqual({});
  });
});

describe('when Airwallex cannot create the intent', () => {
  it.each(['serverError', 'tooManyRequests', 'timeoutBeforeAction', 'timeoutAfterAction'] as const)(
    'fails the order and releases its reservations after %s',
    async (faultName) => {
      await server.updateMember({ giftBalanceSen: 1000 });
      server.airwallex.faults.inject(faultName, { target: 'createIntent' });

      await expect(server.placeOrder({ expectedPaidSen: 600 })).rejects.toMatchObject({
        reason: 'paymentUnavailable',
      });
      expect(await server.readDocuments('orders')).toMatchObject([
        { status: 'failed', failureReason: 'unavailable' },
      ]);
      expect(await server.readMember()).toMatchObject({ giftBalanceSen: 1000 });
    },
  );

  it('later cancels an intent whose response was lost', async () => {
    server.airwallex.faults.inject('timeoutAfterAction', { target: 'createIntent' });
    await expect(server.placeOrder()).rejects.toThrow();
    server.advanceMinutes(1);

    await server.runJob('checkPayments');

    expect(server.airwallex.intents).toMatchObject([{ status: 'CANCELLED' }]);
  });
});

describe('simultaneous orders', () => {
  it('apply a gift balance once', async () => {
    await server.updateMember({ giftBalanceSen: 1000 });
    const request = { expectedPaidSen: 600 };

    await Promise.allSettled([server.placeOrder(request), server.placeOrder(request)]);

    expect(await server.readDocuments('orders')).toMatchObject([{ giftAppliedSen: 1000 }]);
    expect(await server.readMember()).toMatchObject({ giftBalanceSen: 0 });
  });

  it('spend points once', async () => {
    await server.updateMember({ points: 120 });
    const reward = await server.createReward(server.item.id);
    const request = { rewardId: reward.id, expectedPaidSen: 400 };

    await Promise.allSettled([server.placeOrder(request), server.placeOrder(request)]);

    expect(await server.readDocuments('orders')).toHaveLength(1);
    expect(await server.readMember()).toMatchObject({ points: 20 });
  });
});
