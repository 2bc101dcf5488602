import { triggers } from '@/functions/src/registry';
import { createTestServer, type TestServer } from '@/test/support/server';

const USER_ID = 'aina';

let server: TestServer;
beforeEach(async () => {
  server = await createTestServer();
  await server.createMember({ id: USER_ID, points: 50, giftBalanceSen: 1000 });
});
afterEach(() => server.stop());

function createAdjustment(overrides: object = {}, id = 'first') {
  const fields = { userId: USER_ID, account: 'points', amount: 20, note: 'Sorry for the wait' };
  return server.firestore.doc(`adjustments/${id}`).create({ ...fields, ...overrides });
}

async function deliverEvent(id = 'first') {
  await triggers.applyAdjustment?.run(server.services, { id });
  return server.readDocument('adjustments', id);
}

const readMember = () => server.readDocument('users', USER_ID);
const updateMember = (fields: object) => server.firestore.doc(`users/${USER_ID}`).update(fields);

test('an adjustment changes the balance through the ledger', async () => {
  await createAdjustment();

  await server.runTriggers();

  expect(await readMember()).toMatchObject({ points: 70 });
  expect(await server.readDocuments('ledgerEntries')).toMatchObject([
    { account: 'points', amount: 20, reason: 'adjustment', note: 'Sorry for the wait' },
  ]);
});

test('the outcome is written back', async () => {
  await createAdjustment({ account: 'giftBalanceSen', amount: -1000 });

  expect(await deliverEvent()).toMatchObject({ status: 'applied', balanceAfter: 0 });
});

test('simultaneous deliveries of the event apply it once', async () => {
  await createAdjustment();

  await Promise.all([deliverEvent(), deliverEvent()]);

  expect(await readMember()).toMatchObject({ points: 70 });
});

test('a copy of an applied adjustment is a new adjustment', async () => {
  await createAdjustment();
  await createAdjustment(await deliverEvent(), 'copy');

  expect(await deliverEvent('copy')).toMatchObject({ status: 'applied', balanceAfter: 90 });
});

test.each([
  ['userId', 'nobody'],
  ['userId', 'users/aina'],
  ['account', 'ringgit'],
  ['amount', '20'],
  ['amount', 0],
  ['amount', 1.5],
  ['amount', 10_001],
  ['amount', -51],
  ['note', ' '],
  ['note', 'a'.repeat(201)],
])('a %s of %j is refused', async (field, value) => {
  await createAdjustment({ [field]: value });

  expect(await deliverEvent()).toMatchObject({ status: 'refused', problems: [{ field }] });
  expect(await server.readDocuments('ledgerEntries')).toEqual([]);
});

test('a member who has asked for deletion is refused', async () => {
  await updateMember({ deletionRequestedAt: server.clock.now() });
  await createAdjustment();

  expect(await deliverEvent()).toMatchObject({ status: 'refused' });
});

test('a stored balance that is not a number is refused', async () => {
  await updateMember({ points: '50' });
  await createAdjustment();

  expect(await deliverEvent()).toMatchObject({ problems: [{ field: 'account' }] });
});

test('a refusal stands when the event is redelivered after the balance has grown', async () => {
  await createAdjustment({ amount: -60 });
  await deliverEvent();
  await updateMember({ points: 100 });

  expect(await deliverEvent()).toMatchObject({ status: 'refused' });
});
