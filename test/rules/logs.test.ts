import { inspect } from 'node:util';

import * as logger from 'firebase-functions/logger';

import {
  createWrongCode,
  PHONE,
  receiveCode,
  signInByPhone,
} from '@/test/functions/accounts/signInCodes';
import { buyGiftCard, reconcile } from '@/test/functions/operations/reconciliationSteps';
import { createOrderServer, type OrderServer } from '@/test/support/orders/createOrderServer';

jest.mock('firebase-functions/logger');

const PUSH_TOKEN = 'device-token-of-aina';
const APPLE_CODE = 'apple-authorization-code';

let server: OrderServer;
let uncaughtErrors: unknown[];
beforeEach(async () => {
  jest.clearAllMocks();
  uncaughtErrors = [];
  server = await createOrderServer();
});
afterEach(() => server.stop());

/** Cloud Functions logs an error that a handler does not catch. */
async function recordError(request: Promise<unknown>): Promise<void> {
  await request.catch((error: unknown) => uncaughtErrors.push(error));
}

function readLog(): string {
  const { debug, log, info, warn, error, write } = jest.mocked(logger);
  const entries = [debug, log, info, warn, error, write].map(({ mock }) => mock.calls);
  return inspect([entries, uncaughtErrors], {
    depth: 8,
    maxArrayLength: null,
    maxStringLength: null,
  });
}

/** Every code, token and number that the flows have created. */
async function listSecrets(): Promise<string[]> {
  const [orders, giftCards, vouchers] = await Promise.all([
    server.readDocuments('orders'),
    server.readDocuments('giftCards'),
    server.readDocuments('vouchers'),
  ]);
  return [
    PHONE.slice('+60'.length),
    PUSH_TOKEN,
    APPLE_CODE,
    ...server.smsSender.messages.flatMap(({ text }) => text.match(/\d{6}/) ?? []),
    ...server.airwallex.intents.flatMap(({ client_secret }) => client_secret ?? []),
    ...orders.map(({ qrToken }) => qrToken),
    ...[...giftCards, ...vouchers].map(({ code }) => code),
  ];
}

const FLOWS: [name: string, expectedEntry: string, run: () => Promise<unknown>][] = [
  [
    'sign-in with a wrong code and a failed SMS',
    'Sending a sign-in code failed',
    async () => {
      await signInByPhone(server);
      const code = await receiveCode(server);
      await recordError(
        server.call('verifyCode', undefined, { phone: PHONE, code: createWrongCode(code) }),
      );
      await recordError(server.call('verifyCode', undefined, { phone: PHONE, code: `${code} ` }));
      await recordError(server.call('linkPhone', server.member.id, { phone: `${PHONE}00`, code }));
      server.smsSender.error = new Error(`550 Recipient <${PHONE}@sms.example.com> rejected`);
      await recordError(server.call('requestCode', undefined, { phone: PHONE }));
    },
  ],
  [
    'an order with a voucher and failed pushes',
    'Sending the push of notification',
    async () => {
      const { code } = await server.createVoucher({ userId: server.member.id });
      await server.call('registerPushToken', server.member.id, { token: `ios:${PUSH_TOKEN}` });
      const orderId = await server.placeReadyOrder({ voucherCode: code, expectedPaidSen: 1100 });
      await server.scanOrder(orderId);
      await recordError(server.scanOrder(orderId));
      await recordError(server.call('lookUpVoucher', server.member.id, { code }));
      server.pushSender.error = new Error('Connection reset');
      await recordError(server.runTriggers());
    },
  ],
  [
    'payments, refunds and jobs while Airwallex fails',
    'Handling webhook',
    async () => {
      await server.cancelAsStaff(await server.placePaidOrder());
      const orderId = await server.placeOrder();
      server.airwallex.faults.inject('serverError', { count: 1000 });
      await server.completePayment(orderId);
      await recordError(server.placeOrder());
      await recordError(server.runTriggers());
      await server.runJobs();
    },
  ],
  [
    'a gift card that is redeemed twice, and a reconciliation mismatch',
    'mismatch',
    async () => {
      const { code } = await server.readDocument('giftCards', await buyGiftCard(server, PHONE));
      await server.call('redeemGiftCard', server.member.id, { code });
      await recordError(server.call('redeemGiftCard', server.member.id, { code }));
      await server.updateMember({ giftBalanceSen: 1 });
      await reconcile(server);
    },
  ],
  [
    'a deletion while Apple fails',
    'Revoking an Apple token failed',
    async () => {
      const { id } = await server.createMember({ phone: PHONE });
      server.appleTokenRevoker.error = new Error('Connection reset');
      await server.call('requestDeletion', id, { appleAuthorizationCode: APPLE_CODE });
      await server.runJob('deleteRequestedAccounts');
    },
  ],
];

test.each(FLOWS)(
  'the log of %s holds no code, token or number',
  async (_name, expectedEntry, run) => {
    await run();

    const log = readLog();
    expect(log).toContain(expectedEntry);
    expect((await listSecrets()).filter((secret) => log.includes(secret))).toEqual([]);
  },
);
