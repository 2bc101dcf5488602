import {
  MISMATCH_KINDS,
  type MismatchKind,
} from '@/functions/src/operations/reconciliation/mismatches';
import { createOrderServer, type OrderServer } from '@/test/support/orders/createOrderServer';

import { buyGiftCard, reconcile } from './reconciliationSteps';

jest.mock('firebase-functions/logger');

let server: OrderServer;
beforeEach(async () => {
  server = await createOrderServer();
});
afterEach(() => server.stop());

const deleteDocument = (path: string) => server.firestore.doc(path).delete();

async function editPaidOrder(fields: object) {
  await server.updateDocument('orders', await server.placePaidOrder(), fields);
}

async function placeRefundedOrder() {
  const orderId = await server.placePaidOrder();
  await server.cancelAsStaff(orderId);
  await server.settleRefunds();
  return orderId;
}

const FAULTS: [kind: MismatchKind, description: string, cause: () => Promise<unknown>][] = [
  [
    'unknownCapture',
    'a capture that Petik did not request',
    async () => {
      const request = { paymentId: 'invoice/7', amountSen: 900, returnUrl: 'https://example.com' };
      const intent = await server.paymentGateway.createIntent(request);
      server.airwallex.submitAttempt(intent.id, 'succeeded');
    },
  ],
  [
    'captureNotRecorded',
    'a capture after the cancellation, with its webhook lost',
    async () => {
      const orderId = await server.placeOrder();
      await server.completePayment(orderId, 'declined');
      server.advanceMinutes(61);
      await server.runJob('checkPayments');
      server.airwallex.succeedAfterCancellation(server.getIntent(orderId).id);
    },
  ],
  [
    'captureMissing',
    'a paid order whose intent is not captured',
    async () =>
      Object.assign(server.getIntent(await server.placePaidOrder()), { status: 'CANCELLED' }),
  ],
  ['paymentOverdue', 'a payment that no job has resolved', () => server.placeOrder()],
  [
    'amountMismatch',
    'a capture of another amount',
    async () => Object.assign(server.getIntent(await server.placePaidOrder()), { amount: 15 }),
  ],
  [
    'amountMismatch',
    'an order whose price differs from its payment',
    () => editPaidOrder({ subtotalSen: 1700, paidSen: 1700 }),
  ],
  [
    'captureWithoutPurchase',
    'an order cancelled in the console',
    () => editPaidOrder({ status: 'cancelled' }),
  ],
  [
    'captureWithoutPurchase',
    'a deleted order',
    async () => deleteDocument(`orders/${await server.placePaidOrder()}`),
  ],
  [
    'purchaseWithoutPayment',
    'a gift card created in the console',
    () =>
      server.firestore
        .collection('giftCards')
        .add({ amountSen: 2000, status: 'issued', createdAt: server.clock.now() }),
  ],
  [
    'refundedPurchase',
    'a refunded order that is paid again',
    async () => server.updateDocument('orders', await placeRefundedOrder(), { status: 'paid' }),
  ],
  [
    'refundMissing',
    'a completed refund that failed later',
    async () => {
      await placeRefundedOrder();
      for (const refund of server.airwallex.refunds) refund.status = 'FAILED';
    },
  ],
  [
    'refundOverdue',
    'a failed refund',
    () => {
      server.airwallex.faults.inject('refundFailed');
      return placeRefundedOrder();
    },
  ],
  [
    'dashboardRefund',
    "a refund in Airwallex's dashboard, with its webhook lost",
    async () =>
      server.airwallex.refundInDashboard(server.getIntent(await server.placePaidOrder()).id, 500),
  ],
  [
    'dispute',
    'a disputed payment',
    async () => {
      server.airwallex.openDispute(server.getIntent(await server.placePaidOrder()).id);
      await server.deliverWebhooks();
    },
  ],
  ['orderTotals', 'totals that do not balance', () => editPaidOrder({ discountSen: 100 })],
  [
    'ledgerMismatch',
    'an order collected in the console, without its points',
    () => editPaidOrder({ status: 'collected' }),
  ],
  [
    'ledgerMismatch',
    'a redeemed gift card that is issued again',
    async () => server.updateDocument('giftCards', await buyGiftCard(server), { status: 'issued' }),
  ],
  [
    'balanceMismatch',
    'a balance edited in the console',
    () => server.updateMember({ giftBalanceSen: 500 }),
  ],
  ['checkFailed', 'an order that cannot be read', () => editPaidOrder({ userId: 7 })],
];

test.each(FAULTS)('%s reports %s', async (kind, _description, cause) => {
  await cause();

  expect((await reconcile(server)).mismatches).toMatchObject([{ kind }]);
});

test('every mismatch kind has a fault above', () => {
  expect(new Set(FAULTS.map(([kind]) => kind))).toEqual(new Set(MISMATCH_KINDS));
});
