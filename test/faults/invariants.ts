import type { FakeIntent } from '@/dev/airwallex/resources';
import type { GiftCard } from '@/domain/giftCards/types';
import type { Order } from '@/domain/orders/types';
import { triggers } from '@/functions/src/registry';
import { toSen } from '@/functions/src/services/airwallex/resources';

import { getOutcome, isLive, type Simulation } from './simulation';

const MONEY_COLLECTION_NAMES = [
  'users',
  'orders',
  'payments',
  'refunds',
  'giftCards',
  'vouchers',
  'voucherRedemptions',
  'ledgerEntries',
  'notifications',
  'storeQueues',
];

function sum<T>(elements: T[], getValue: (element: T) => number): number {
  return elements.reduce((total, element) => total + getValue(element), 0);
}

function checkTotals({ subtotalSen, discountSen, giftAppliedSen, paidSen }: Order): void {
  expect(subtotalSen - discountSen).toBe(giftAppliedSen + paidSen);
  expect(Math.min(subtotalSen, discountSen, giftAppliedSen, paidSen)).toBeGreaterThanOrEqual(0);
}

/** Each balance equals both its ledger and what the member's orders and gift cards imply. */
async function checkBalances({ server, members, orders }: Simulation, cards: GiftCard[]) {
  const entries = await server.readDocuments('ledgerEntries');
  expect(entries.filter(({ balanceAfter }) => balanceAfter < 0)).toEqual([]);

  for (const initial of members) {
    const { id, points, giftBalanceSen } = await server.readDocument('users', initial.id);
    const ownEntries = entries.filter(({ userId }) => userId === id);
    const liveOrders = orders.filter((order) => order.userId === id && isLive(order));
    const collectedOrders = liveOrders.filter(({ status }) => status === 'collected');
    const changes = {
      id,
      points: points - initial.points,
      giftBalanceSen: giftBalanceSen - initial.giftBalanceSen,
    };

    expect(changes).toEqual({
      id,
      points: sum(ownEntries, (entry) => (entry.account === 'points' ? entry.amount : 0)),
      giftBalanceSen: sum(ownEntries, (entry) => (entry.account === 'points' ? 0 : entry.amount)),
    });
    expect(changes).toEqual({
      id,
      points:
        sum(collectedOrders, (order) => Math.floor((order.paidSen + order.giftAppliedSen) / 100)) -
        sum(liveOrders, (order) => (order.rewardId ? 100 : 0)),
      giftBalanceSen:
        sum(cards, (card) => (card.redeemedBy === id ? card.amountSen : 0)) -
        sum(liveOrders, (order) => order.giftAppliedSen),
    });
  }
}

/** A voucher is marked as used exactly while a live order has it. */
async function checkVouchers({ server, orders }: Simulation) {
  const markedOrderIds = [
    ...(await server.readDocuments('vouchers')).flatMap(({ usedOrderId }) => usedOrderId ?? []),
    ...(await server.readDocuments('voucherRedemptions')).map(({ orderId }) => orderId),
  ];
  const voucherOrders = orders.filter((order) => order.voucherId && isLive(order));
  expect(markedOrderIds.sort()).toEqual(voucherOrders.map(({ id }) => id).sort());
}

/** By the fake's own record, a capture is either delivered or refunded, in full and once. */
function checkCapture({ server, orders }: Simulation, cards: GiftCard[], intent: FakeIntent): void {
  const paymentId = intent.merchant_order_id;
  const capturedSen = toSen(intent.captured_amount);
  const order = orders.find(({ id }) => id === paymentId);
  const card = cards.find(({ id }) => id === paymentId);
  const deliveredSen =
    (order && isLive(order) ? order.paidSen : 0) +
    (card && card.status !== 'pendingPayment' ? card.amountSen : 0);
  const refunds = server.airwallex.refunds.filter(
    (refund) => refund.payment_intent_id === intent.id && refund.status === 'ACCEPTED',
  );
  // The operator may refund a delivered purchase in the dashboard. The server may not.
  const countedRefunds = refunds.filter(
    (refund) => deliveredSen === 0 || !refund.request_id?.startsWith('dashboard'),
  );
  const refundedSen = sum(countedRefunds, (refund) => toSen(refund.amount));

  expect({ paymentId, accountedSen: deliveredSen + refundedSen, refund: order?.refund }).toEqual({
    paymentId,
    accountedSen: capturedSen,
    refund: refundedSen > 0 ? { amountSen: refundedSen, status: 'completed' } : undefined,
  });
}

async function checkNothingIsOpen({ server, orders }: Simulation) {
  const [payments, queues] = await Promise.all([
    server.readDocuments('payments'),
    server.readDocuments('storeQueues'),
  ]);
  expect(orders.filter(({ isActive }) => isActive)).toEqual([]);
  expect(payments.filter(({ status }) => status === 'pending')).toEqual([]);
  expect(queues.filter(({ orderCount }) => orderCount !== 0)).toEqual([]);
  expect(await server.readDocuments('refundFailures')).toEqual([]);
}

async function readState({ server }: Simulation) {
  const collections = await Promise.all(
    MONEY_COLLECTION_NAMES.map((name) => server.readDocuments(name)),
  );
  const { intents, refunds } = server.airwallex;
  return { collections, gatewayRecord: JSON.stringify({ intents, refunds }) };
}

/** Repeats every accepted request, a webhook per intent, the refund trigger and the jobs. */
async function checkIdempotence(simulation: Simulation) {
  const { server } = simulation;
  const expectedState = await readState(simulation);

  for (const replay of simulation.replays) await getOutcome(replay());
  for (const intent of server.airwallex.intents) {
    await server.postWebhook(`payment_intent.${intent.status.toLowerCase()}`, intent);
  }
  for (const refund of server.airwallex.refunds) {
    await server.postWebhook(`refund.${refund.status.toLowerCase()}`, refund);
  }
  for (const { id } of await server.readDocuments('refunds')) {
    await triggers.performRefund?.run(server.services, { id: String(id) });
  }
  await simulation.runJobs();

  expect(await readState(simulation)).toEqual(expectedState);
}

/** Call it once the faults have stopped and the jobs have caught up. */
export async function checkInvariants(simulation: Simulation): Promise<void> {
  const { server, orders } = simulation;
  const cards = await server.readDocuments('giftCards');
  const paymentIds = server.airwallex.intents.map((intent) => intent.merchant_order_id);
  expect(paymentIds).toEqual([...new Set(paymentIds)]);
  orders.forEach(checkTotals);
  for (const intent of server.airwallex.intents) checkCapture(simulation, cards, intent);
  await checkBalances(simulation, cards);
  await checkVouchers(simulation);
  await checkNothingIsOpen(simulation);
  await checkIdempotence(simulation);
}
