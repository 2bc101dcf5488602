import { addMilliseconds, DAY_MS, MINUTE_MS } from '@/domain/common/time';
import { createOrderServer, type OrderServer } from '@/test/support/orders/createOrderServer';

let server: OrderServer;
beforeEach(async () => {
  server = await createOrderServer();
});
afterEach(() => server.stop());

const cancelAsMember = (orderId: string) =>
  server.call('cancelOrder', server.member.id, { orderId });

describe('cancellation by staff', () => {
  it('records the reason and tells the member', async () => {
    const orderId = await server.placePaidOrder();

    await server.cancelAsStaff(orderId);

    expect(await server.readOrder(orderId)).toMatchObject({
      status: 'cancelled',
      isActive: false,
      cancellation: { by: 'staff', reason: 'outOfStock' },
    });
    expect(await server.listNotificationKinds()).toEqual(['orderCancelled']);
  });

  it('restores the payment, gift balance and voucher separately', async () => {
    await server.updateMember({ giftBalanceSen: 400 });
    const voucher = await server.createVoucher({ userId: server.member.id });
    const orderId = await server.placePaidOrder({
      voucherCode: voucher.code,
      expectedPaidSen: 700,
    });
    await server.advanceOrder(orderId, 'paid');

    await server.cancelAsStaff(orderId);
    await server.settleRefunds();

    expect(server.getRefundedSen(orderId)).toBe(700);
    expect(await server.readMember()).toMatchObject({ giftBalanceSen: 400 });
    expect(await server.readDocument('vouchers', voucher.id)).not.toHaveProperty('usedOrderId');
  });

  it('restores the points and refunds once when two staff cancel', async () => {
    await server.updateMember({ points: 120 });
    const reward = await server.createReward(server.item.id);
    const orderId = await server.placePaidOrder({ rewardId: reward.id, expectedPaidSen: 400 });
    const colleague = await server.createStaff(server.store.id);

    await Promise.all([server.cancelAsStaff(orderId), server.cancelAsStaff(orderId, colleague.id)]);
    await server.settleRefunds();

    expect(await server.readMember()).toMatchObject({ points: 120 });
    expect(server.airwallex.refunds).toMatchObject([{ amount: 4 }]);
  });

  it('extends a personal voucher that has expired meanwhile by 7 days', async () => {
    const validTo = addMilliseconds(server.clock.now(), MINUTE_MS);
    const voucher = await server.createVoucher({ userId: server.member.id, validTo });
    const request = { voucherCode: voucher.code, expectedPaidSen: 1100 };
    const orderId = await server.placePaidOrder(request);
    server.advanceMinutes(1);

    await server.cancelAsStaff(orderId);

    expect(await server.readDocument('vouchers', voucher.id)).toMatchObject({
      validTo: addMilliseconds(validTo, 7 * DAY_MS),
    });
  });

  it('skips a voucher that has been deleted', async () => {
    const voucher = await server.createVoucher({ userId: server.member.id });
    const request = { voucherCode: voucher.code, expectedPaidSen: 1100 };
    const orderId = await server.placePaidOrder(request);
    await server.firestore.collection('vouchers').doc(voucher.id).delete();

    expect(await server.cancelAsStaff(orderId)).toEqual({ status: 'cancelled' });
  });

  it('refunds the payment of a deleted member', async () => {
    const orderId = await server.placePaidOrder();
    await server.firestore.collection('users').doc(server.member.id).delete();

    await server.cancelAsStaff(orderId);
    await server.settleRefunds();

    expect(server.getRefundedSen(orderId)).toBe(1600);
    expect(await server.listNotificationKinds()).toEqual([]);
  });

  it('records no refund when nothing was charged', async () => {
    await server.updateMember({ giftBalanceSen: 1600 });

    await server.cancelAsStaff(await server.placePaidOrder({ expectedPaidSen: 0 }));

    expect(await server.readDocuments('refunds')).toEqual([]);
  });

  it.each([undefined, '  ', 'x'.repeat(201)])('needs a valid reason (case %#)', async (reason) => {
    const request = { orderId: await server.placePaidOrder(), reason };

    await expect(server.call('cancelOrder', server.staff.id, request)).rejects.toMatchObject({
      reason: 'invalidRequest',
      params: { field: 'reason' },
    });
  });

  it('is refused for a ready order', async () => {
    await expect(server.cancelAsStaff(await server.placeReadyOrder())).rejects.toMatchObject({
      reason: 'statusChanged',
    });
  });

  it('is refused at another store', async () => {
    const otherStaff = await server.createStaff((await server.createStore()).id);

    await expect(
      server.cancelAsStaff(await server.placePaidOrder(), otherStaff.id),
    ).rejects.toMatchObject({ reason: 'wrongStore' });
  });
});

describe('cancellation by the member', () => {
  it('refunds a paid order in full', async () => {
    const orderId = await server.placePaidOrder();

    await cancelAsMember(orderId);
    await server.settleRefunds();

    expect(server.getRefundedSen(orderId)).toBe(1600);
  });

  it('is refused once preparation has started', async () => {
    const orderId = await server.placePaidOrder();
    await server.advanceOrder(orderId, 'paid');

    await expect(cancelAsMember(orderId)).rejects.toMatchObject({ reason: 'alreadyPreparing' });
  });

  it('either wins or loses against staff starting at the same moment', async () => {
    const orderId = await server.placePaidOrder();

    const [cancellation, start] = await Promise.allSettled([
      cancelAsMember(orderId),
      server.advanceOrder(orderId, 'paid'),
    ]);

    const refundCount = (await server.readDocuments('refunds')).length;
    expect([
      ['fulfilled', 'rejected', 'cancelled', 1],
      ['rejected', 'fulfilled', 'preparing', 0],
    ]).toContainEqual([
      cancellation.status,
      start.status,
      await server.readStatus(orderId),
      refundCount,
    ]);
  });

  it('fails an unpaid order', async () => {
    expect(await cancelAsMember(await server.placeOrder())).toEqual({ status: 'failed' });
  });

  it('leaves the order paid if its payment succeeded first', async () => {
    const orderId = await server.placeOrder();
    server.airwallex.submitAttempt(server.getIntent(orderId).id, 'succeeded');

    expect(await cancelAsMember(orderId)).toEqual({ status: 'paid' });
  });

  it('does not reveal the order of another member', async () => {
    const otherMember = await server.createMember();
    const orderId = await server.placePaidOrder({}, otherMember.id);

    await expect(cancelAsMember(orderId)).rejects.toMatchObject({ reason: 'notFound' });
  });
});
