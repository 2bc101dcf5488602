import { createSeedData } from '@/dev/seed/createSeedData';
import { createCapturedIntent } from '@/dev/seed/payments';
import { writeSeedDocuments } from '@/dev/seed/seedEmulators';
import { getMalaysianDate } from '@/domain/common/time';
import { createOrderServer, type OrderServer } from '@/test/support/orders/createOrderServer';

import { buyGiftCard, creditMember, readReport, reconcile } from './reconciliationSteps';

jest.mock('firebase-functions/logger');

let server: OrderServer;
beforeEach(async () => {
  server = await createOrderServer();
});
afterEach(() => server.stop());

describe('figures', () => {
  test('sales are summed by store and by method, without unpaid orders', async () => {
    const otherStore = await server.createStore();
    await server.placePaidOrder();
    await server.placePaidOrder({ paymentMethod: 'tng' });
    await server.placePaidOrder({ paymentMethod: 'tng', storeId: otherStore.id });
    await server.completePayment(await server.placeOrder(), 'declined');

    expect(await reconcile(server)).toMatchObject({
      sales: {
        total: { count: 3, paidSen: 4800 },
        byStore: { [server.store.id]: { paidSen: 3200 }, [otherStore.id]: { paidSen: 1600 } },
        byMethod: { card: { paidSen: 1600 }, tng: { paidSen: 3200 } },
      },
      mismatches: [],
    });
  });

  test('discounts are summed by source', async () => {
    const [voucher, reward] = await Promise.all([
      server.createVoucher(),
      server.createReward(server.item.id),
      creditMember(server, 'points', 100),
    ]);
    await server.placePaidOrder({ voucherCode: voucher.code, expectedPaidSen: 1100 });
    await server.scanOrder(
      await server.placeReadyOrder({ rewardId: reward.id, expectedPaidSen: 400 }),
    );

    expect(await reconcile(server)).toMatchObject({
      discounts: { voucherSen: 500, rewardSen: 1200, pointsSpent: 100 },
      mismatches: [],
    });
  });

  test('a cancelled order counts as a cancellation and a refund', async () => {
    await creditMember(server, 'giftBalanceSen', 600);
    await server.cancelAsStaff(await server.placePaidOrder({ expectedPaidSen: 1000 }));
    await server.settleRefunds();

    expect(await reconcile(server)).toMatchObject({
      cancellations: { total: { count: 1, giftAppliedSen: 600, paidSen: 1000 } },
      refunds: { total: { count: 1, amountSen: 1000 }, dashboard: { count: 0 } },
      mismatches: [],
    });
  });

  test('the liability is the unredeemed cards plus the balances', async () => {
    await buyGiftCard(server, '0198765432');
    await buyGiftCard(server);
    await server.placePaidOrder({ expectedPaidSen: 0 });

    expect(await reconcile(server)).toMatchObject({
      giftCardSales: { byMethod: { fpx: { count: 2, amountSen: 4000 } } },
      giftCardLiability: { unredeemedSen: 2000, memberBalanceSen: 400, totalSen: 2400 },
      mismatches: [],
    });
  });

  test('stores with closedToday are listed', async () => {
    await server.createStore({ id: 'flooded', closedToday: true });

    expect((await reconcile(server)).closedTodayStoreIds).toEqual(['flooded']);
  });
});

describe('no false mismatch', () => {
  test('a payment that crosses midnight is a sale of the second day', async () => {
    server.clock.set('2027-03-01T23:58:00+08:00');
    const orderId = await server.placeOrder();
    server.advanceMinutes(2);
    await server.completePayment(orderId);

    const firstReport = await reconcile(server, '2027-03-03T04:00:00+08:00');

    expect([firstReport, await readReport(server, '2027-03-02')]).toMatchObject([
      { sales: { total: { count: 0 } }, mismatches: [] },
      { sales: { total: { count: 1 } }, mismatches: [] },
    ]);
  });

  test('a capture whose webhook is still on its way', async () => {
    server.clock.set('2027-03-01T23:58:00+08:00');
    server.airwallex.submitAttempt(server.getIntent(await server.placeOrder()).id, 'succeeded');

    expect((await reconcile(server, '2027-03-02T00:01:00+08:00')).mismatches).toEqual([]);
  });

  test('a recent refund that Airwallex has yet to accept', async () => {
    await server.cancelAsStaff(await server.placePaidOrder());
    await server.runTriggers();

    expect(await reconcile(server)).toMatchObject({
      refunds: { pending: { count: 1, amountSen: 1600 } },
      mismatches: [],
    });
  });

  test('a late capture that was refunded', async () => {
    const orderId = await server.placeOrder();
    await server.completePayment(orderId, 'pending');
    server.advanceMinutes(15);
    await server.runJob('checkPayments');
    await server.completePayment(orderId);
    await server.settleRefunds();

    expect((await reconcile(server)).mismatches).toEqual([]);
  });

  test('the order of a member who has been deleted', async () => {
    const orderId = await server.placeReadyOrder();
    await server.call('requestDeletion', server.member.id, {});
    await server.scanOrder(orderId);
    await server.runJob('deleteRequestedAccounts');

    expect((await reconcile(server)).mismatches).toEqual([]);
  });

  test('the seed data, including each day with a payment', async () => {
    const seedData = createSeedData(server.clock.now(), 'https://example.com');
    await writeSeedDocuments(server.firestore, seedData);
    server.airwallex.intents.push(...seedData.payments.map(createCapturedIntent));
    for (const { createdAt } of seedData.payments) {
      await server.firestore
        .doc(`reconciliations/${getMalaysianDate(createdAt)}`)
        .set({ rerun: true });
    }

    await server.runJob('reconcileDays');

    const reports = await server.readDocuments('reconciliations');
    expect(new Set(reports.map(({ mismatchCount }) => mismatchCount))).toEqual(new Set([0]));
  });
});

describe('the job', () => {
  test('a second run writes the same report', async () => {
    await server.placePaidOrder();

    expect(await reconcile(server)).toEqual(await reconcile(server));
  });

  test('a day that failed at Airwallex is written by the next run', async () => {
    await server.placePaidOrder();
    server.airwallex.faults.inject('serverError', { target: 'listIntents' });
    await expect(reconcile(server)).rejects.toThrow('does not exist');

    const report = await reconcile(server, '2027-03-03T04:00:00+08:00');

    expect(report.sales.total.count).toBe(1);
  });

  test('an old day is written when it is marked rerun', async () => {
    await server.placePaidOrder();
    await server.firestore.doc('reconciliations/2027-03-01').set({ rerun: true });

    expect(await reconcile(server, '2027-04-01T04:00:00+08:00')).toMatchObject({
      rerun: false,
      sales: { total: { count: 1 } },
    });
  });

  test('it counts the mismatches of every page and lists 50 of a kind', async () => {
    const batch = server.firestore.batch();
    for (let index = 0; index < 105; index += 1) {
      batch.create(server.firestore.doc(`users/member-${index}`), { points: 1, giftBalanceSen: 0 });
    }
    await batch.commit();

    const report = await reconcile(server);

    expect(report.mismatchCountsByKind).toEqual({ balanceMismatch: 105 });
    expect(report.mismatches).toHaveLength(50);
  });
});
