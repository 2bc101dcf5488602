import type { Voucher } from '@/domain/loyalty/types';
import { notifyVoucherOwner } from '@/functions/src/loyalty/notifyVoucherOwner';
import { createTestServer, DEFAULT_TEST_TIME, type TestServer } from '@/test/support/server';

let server: TestServer;
let userId: string;

beforeEach(async () => {
  server = await createTestServer();
  userId = (await server.createMember({ pushTokens: ['ios:phone'] })).id;
});
afterEach(() => server.stop());

test('pushes a personal voucher that the operator creates', async () => {
  await server.createVoucher({ userId });

  await server.runTriggers();

  expect(server.pushSender.messages).toMatchObject([
    { title: 'A voucher just for you', data: { target: 'vouchers' } },
  ]);
});

test('notifies once when the trigger repeats', async () => {
  const voucher = await server.createVoucher({ userId });
  await server.runTriggers();

  await notifyVoucherOwner.run(server.services, { id: voucher.id, after: { ...voucher } });

  expect(await server.readDocuments('notifications')).toHaveLength(1);
});

test('notifies when an invalid voucher is corrected', async () => {
  const { id } = await server.createVoucher({ userId, kind: 'percent', value: 150 });
  await server.runTriggers();

  await server.firestore.doc(`vouchers/${id}`).update({ value: 15 });
  await server.runTriggers();

  expect(await server.readDocuments('notifications')).toMatchObject([{ userId }]);
});

test.each<[string, Partial<Voucher>]>([
  ['a public voucher', { userId: undefined }],
  ['an invalid voucher', { kind: 'percent', value: 150 }],
  ['a used voucher', { usedOrderId: 'order' }],
  ['an expired voucher', { validTo: new Date(DEFAULT_TEST_TIME) }],
  ['an unknown userId', { userId: 'nobody' }],
  ['a userId that is a path', { userId: 'users/aina' }],
])('sends no notification for %s', async (_description, overrides) => {
  await server.createVoucher({ userId, ...overrides });

  await server.runTriggers();

  expect(await server.readDocuments('notifications')).toEqual([]);
});
