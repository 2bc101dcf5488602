import { randomUUID } from 'node:crypto';

import type { PlaceOrderRequest } from '@/domain/orders/api';
import { MISMATCH_KINDS } from '@/functions/src/operations/reconciliation/mismatches';
import { createTestServer, type TestServer } from '@/test/support/server';

import { findExample, PAGE_TEXT, parseExample } from './documentedExamples';
import { readReport } from './reconciliationSteps';

const MEMBER_ID = 'MEMBER_ID';

let server: TestServer;
beforeEach(async () => {
  server = await createTestServer();
  await server.createMember({ id: MEMBER_ID, pushTokens: ['ios:token'], language: 'ms' });
  await applyExample('Add a store');
  await applyExample('Add a menu item');
});
afterEach(() => server.stop());

/** Writes the example as the operator would. `id` replaces the document ID in its path. */
async function applyExample(heading: string, id?: string) {
  const example = findExample(heading);
  const documented = server.firestore.doc(example.path);
  const reference = documented.parent.doc(id ?? documented.id);
  if (example.verb === 'Create') await reference.create(parseExample(example));
  else await reference.update(parseExample(example));
  await server.runTriggers();
}

function placeOrder(overrides: Partial<PlaceOrderRequest> = {}) {
  return server.call('placeOrder', MEMBER_ID, {
    requestId: randomUUID(),
    storeId: 'bangsar',
    lines: [{ itemId: 'mango-swirl', sizeCode: 'M', choiceIds: ['no-ice'], addOns: [], qty: 1 }],
    paymentMethod: 'card',
    expectedPaidSen: 1400,
    ...overrides,
  });
}

const pauseOrders = () => server.call('pauseOrders', MEMBER_ID, { minutes: 10 });

test('the store sells the menu item', async () => {
  expect(await placeOrder()).toMatchObject({ status: 'pendingPayment' });
});

test('the holiday closes the store', async () => {
  await applyExample('Close for a holiday');

  await expect(placeOrder()).rejects.toMatchObject({ reason: 'storeClosed' });
});

test('the seasonal item is not sold before its season', async () => {
  await applyExample('Make an item seasonal');

  await expect(placeOrder()).rejects.toMatchObject({ reason: 'itemUnavailable' });
});

test('the seasonal item is sold in its season', async () => {
  await applyExample('Make an item seasonal');
  server.clock.set('2027-04-05T12:00:00+08:00');

  expect(await placeOrder()).toMatchObject({ status: 'pendingPayment' });
});

test('the voucher takes 10% off', async () => {
  await applyExample('Add a voucher');

  const { orderId } = await placeOrder({ voucherCode: 'raya 10', expectedPaidSen: 1260 });

  expect(await server.readDocument('orders', orderId)).toMatchObject({ discountSen: 140 });
});

test("the adjustment's points pay for the reward", async () => {
  await applyExample('Add a reward');
  await applyExample('Adjust a balance');

  expect(await placeOrder({ rewardId: 'free-mango-swirl', expectedPaidSen: 0 })).toMatchObject({
    status: 'paid',
  });
});

test('the staff role gives the claims and the store controls', async () => {
  await applyExample('Give the staff role');

  expect((await server.auth.getUser(MEMBER_ID)).customClaims).toMatchObject({ role: 'staff' });
  await expect(pauseOrders()).resolves.toEqual({});
});

test('revoking the staff role removes the store controls', async () => {
  await applyExample('Give the staff role');
  await applyExample('Revoke the staff role');

  await expect(pauseOrders()).rejects.toMatchObject({ reason: 'staffOnly' });
});

test("the campaign is pushed in the member's language", async () => {
  await applyExample('Send a campaign');

  expect(server.pushSender.messages).toMatchObject([{ title: 'Musim mangga sudah tiba' }]);
});

test('the support reply joins the thread', async () => {
  const request = { requestId: 'first', topic: 'general', text: 'I waited an hour.' } as const;
  const { ticketId } = await server.call('createSupportTicket', MEMBER_ID, request);

  await applyExample('Answer a support ticket', ticketId);

  expect(await server.readDocument('supportTickets', ticketId)).toMatchObject({
    messages: [{ from: 'member' }, { from: 'support' }],
    needsReply: false,
  });
});

test('the validation report is the one that the server writes', async () => {
  const sizes = [{ code: 'M', label: 'Medium', priceSen: '14.00', kcal: 210 }];
  await server.firestore.doc('menuItems/mango-swirl').update({ sizes });
  await server.runTriggers();

  const example = findExample('Validation errors');
  expect((await server.firestore.doc(example.path).get()).data()).toEqual(parseExample(example));
});

test('a failed refund is retried without waiting', async () => {
  const { orderId } = await placeOrder();
  await server.completePayment(orderId);
  await server.call('cancelOrder', MEMBER_ID, { orderId });
  server.airwallex.faults.inject('refundFailed');
  await server.runTriggers();
  server.airwallex.processRefunds();

  await applyExample('Retry a refund now', orderId);
  await server.runJob('retryRefunds');

  expect(server.airwallex.getRefundedSen(server.getIntent(orderId).id)).toBe(1400);
});

test('the day marked for a rerun is reconciled', async () => {
  await applyExample('Rerun a day');

  await server.runJob('reconcileDays');

  expect(await readReport(server, '2027-01-15')).toMatchObject({ mismatchCount: 0 });
});

test('the page explains every mismatch kind', () => {
  expect(MISMATCH_KINDS.filter((kind) => !PAGE_TEXT.includes(`| \`${kind}\``))).toEqual([]);
});
