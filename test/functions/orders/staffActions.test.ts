import { createOrderServer, type OrderServer } from '@/test/support/orders/createOrderServer';

let server: OrderServer;
beforeEach(async () => {
  server = await createOrderServer();
});
afterEach(() => server.stop());

async function createOtherStoreStaff() {
  const otherStore = await server.createStore();
  return server.createStaff(otherStore.id);
}

describe('advanceOrder', () => {
  it('records the time of each status', async () => {
    const orderId = await server.placePaidOrder();
    const paid = server.clock.now();
    server.advanceMinutes(2);

    await server.advanceOrder(orderId, 'paid');

    expect(await server.readOrder(orderId)).toMatchObject({
      status: 'preparing',
      statusTimes: { paid, preparing: server.clock.now() },
    });
  });

  it('notifies the member of each step', async () => {
    await server.placeReadyOrder();

    expect(await server.listNotificationKinds()).toEqual(['orderPreparing', 'orderReady']);
  });

  it('advances once when two staff tap one order', async () => {
    const orderId = await server.placePaidOrder();
    const colleague = await server.createStaff(server.store.id);

    const results = await Promise.allSettled([
      server.advanceOrder(orderId, 'paid'),
      server.call('advanceOrder', colleague.id, { orderId, expectedStatus: 'paid' }),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { reason: 'statusChanged', params: { status: 'preparing' } } },
    ]);
    expect(await server.readStatus(orderId)).toBe('preparing');
  });

  it.each(['pendingPayment', 'ready'] as const)('does not advance from %s', async (status) => {
    const request = { orderId: await server.placeOrder(), expectedStatus: status };

    await expect(server.call('advanceOrder', server.staff.id, request)).rejects.toMatchObject({
      reason: 'invalidRequest',
    });
  });

  it('does not start an unpaid order', async () => {
    await expect(server.advanceOrder(await server.placeOrder(), 'paid')).rejects.toMatchObject({
      reason: 'statusChanged',
    });
  });

  it('refuses the staff of another store', async () => {
    const request = { orderId: await server.placePaidOrder(), expectedStatus: 'paid' } as const;
    const otherStaff = await createOtherStoreStaff();

    await expect(server.call('advanceOrder', otherStaff.id, request)).rejects.toMatchObject({
      reason: 'wrongStore',
    });
  });

  it('refuses staff as soon as their role is revoked', async () => {
    const orderId = await server.placePaidOrder();
    await server.updateDocument('users', server.staff.id, { role: 'member' });

    await expect(server.advanceOrder(orderId, 'paid')).rejects.toMatchObject({
      reason: 'staffOnly',
    });
  });

  it('is not undone by a failed push', async () => {
    await server.updateMember({ pushTokens: ['ios:token'] });
    server.pushSender.error = new Error('APNs is unreachable');
    const orderId = await server.placeReadyOrder();

    await expect(server.runTriggers()).rejects.toThrow();

    expect(await server.readStatus(orderId)).toBe('ready');
  });
});

describe('collectOrder', () => {
  it('returns the handover details and records who scanned', async () => {
    const orderId = await server.placeReadyOrder();

    const handover = await server.scanOrder(orderId);

    expect(handover).toMatchObject({ orderId, customerName: 'Aina Rahman', lines: [{ qty: 1 }] });
    expect(await server.readOrder(orderId)).toMatchObject({
      status: 'collected',
      isActive: false,
      handover: { staffId: server.staff.id, method: 'scan' },
    });
  });

  it('credits a point per whole ringgit of payment and gift balance', async () => {
    await server.updateMember({ giftBalanceSen: 500 });
    const { code } = await server.createVoucher({ value: 150 });
    const orderId = await server.placeReadyOrder({ voucherCode: code, expectedPaidSen: 950 });

    await server.scanOrder(orderId);

    expect(await server.readMember()).toMatchObject({ points: 14 });
  });

  it('credits no points before collection', async () => {
    await server.placeReadyOrder();

    expect(await server.readMember()).toMatchObject({ points: 0 });
  });

  it('credits points once for simultaneous scans', async () => {
    const orderId = await server.placeReadyOrder();

    await Promise.allSettled([server.scanOrder(orderId), server.scanOrder(orderId)]);

    expect(await server.readDocuments('ledgerEntries')).toMatchObject([{ amount: 16 }]);
  });

  it('rewards the referral on the first collection', async () => {
    const referrer = await server.createMember();
    await server.updateMember({ referredBy: referrer.id });

    await server.scanOrder(await server.placeReadyOrder());

    const ownerIds = (await server.readDocuments('vouchers')).map(({ userId }) => userId);
    expect(ownerIds.sort()).toEqual([referrer.id, server.member.id].sort());
  });

  it('skips the effects on a deleted member', async () => {
    const orderId = await server.placeReadyOrder();
    await server.firestore.collection('users').doc(server.member.id).delete();

    await server.scanOrder(orderId);

    expect(await server.readDocuments('ledgerEntries')).toEqual([]);
  });

  it('answers notReady for an order in preparation', async () => {
    const orderId = await server.placePaidOrder();
    await server.advanceOrder(orderId, 'paid');

    await expect(server.scanOrder(orderId)).rejects.toMatchObject({ reason: 'notReady' });
    expect(await server.readStatus(orderId)).toBe('preparing');
  });

  it('answers alreadyCollected for a second scan', async () => {
    const orderId = await server.placeReadyOrder();
    await server.scanOrder(orderId);

    await expect(server.scanOrder(orderId)).rejects.toMatchObject({ reason: 'alreadyCollected' });
  });

  it('checks the store before the status', async () => {
    const otherStaff = await createOtherStoreStaff();

    await expect(
      server.scanOrder(await server.placePaidOrder(), otherStaff.id),
    ).rejects.toMatchObject({ reason: 'wrongStore' });
  });

  it('checks the token before the store', async () => {
    const otherStaff = await createOtherStoreStaff();
    const qrPayload = `${await server.placeReadyOrder()}:${'0'.repeat(32)}`;

    await expect(server.call('collectOrder', otherStaff.id, { qrPayload })).rejects.toMatchObject({
      reason: 'invalidCode',
    });
  });

  it.each(['', 'https://example.com/menu', 'unknown:token'])(
    'answers invalidCode for %j',
    async (qrPayload) => {
      await expect(
        server.call('collectOrder', server.staff.id, { qrPayload }),
      ).rejects.toMatchObject({ reason: 'invalidCode' });
    },
  );

  it('refuses the member who owns the order', async () => {
    await expect(
      server.scanOrder(await server.placeReadyOrder(), server.member.id),
    ).rejects.toMatchObject({ reason: 'staffOnly' });
  });
});

describe('handOverOrder', () => {
  it('collects a ready order and records who handed it over', async () => {
    const orderId = await server.placeReadyOrder();

    await server.call('handOverOrder', server.staff.id, { orderId });

    expect(await server.readOrder(orderId)).toMatchObject({
      status: 'collected',
      handover: { staffId: server.staff.id, method: 'manual' },
    });
  });

  it('refuses an order that is not ready', async () => {
    const orderId = await server.placePaidOrder();

    await expect(server.call('handOverOrder', server.staff.id, { orderId })).rejects.toMatchObject({
      reason: 'notReady',
    });
  });
});
