import { syncStaffClaims } from '@/functions/src/accounts/syncStaffClaims';
import { createTestServer, type TestServer } from '@/test/support/server';

let server: TestServer;

beforeEach(async () => {
  server = await createTestServer();
});

afterEach(() => server.stop());

const readClaims = async (uid: string) => (await server.auth.getUser(uid)).customClaims;

async function editUser(uid: string, fields: object) {
  await server.runTriggers();
  await server.firestore.doc(`users/${uid}`).update(fields);
  await server.runTriggers();
}

test('a document that is created as staff sets the claims', async () => {
  const { id } = await server.createStaff('bangsar');

  await server.runTriggers();

  expect(await readClaims(id)).toEqual({ role: 'staff', staffStoreId: 'bangsar' });
});

test('promoting a member sets the claims', async () => {
  const { id } = await server.createMember();

  await editUser(id, { role: 'staff', staffStoreId: 'bangsar' });

  expect(await readClaims(id)).toEqual({ role: 'staff', staffStoreId: 'bangsar' });
});

test('moving staff to another store updates the claims', async () => {
  const { id } = await server.createStaff('bangsar');

  await editUser(id, { staffStoreId: 'ttdi' });

  expect(await readClaims(id)).toEqual({ role: 'staff', staffStoreId: 'ttdi' });
});

test('revoking the role removes the store claim', async () => {
  const { id } = await server.createStaff('bangsar');

  await editUser(id, { role: 'member' });

  expect(await readClaims(id)).toEqual({ role: 'member' });
});

test('an outdated event does not restore a revoked role', async () => {
  const { id } = await server.createMember();
  const after = { role: 'staff', staffStoreId: 'bangsar' };

  await syncStaffClaims.run(server.services, { id, before: { role: 'member' }, after });

  expect(await readClaims(id)).toEqual({ role: 'member' });
});

test('a balance change makes no Auth request', async () => {
  const staff = await server.createStaff('bangsar');
  const getUsers = jest.spyOn(server.auth, 'getUsers');

  await syncStaffClaims.run(server.services, {
    id: staff.id,
    before: { ...staff },
    after: { ...staff, points: 16 },
  });

  expect(getUsers).not.toHaveBeenCalled();
});

test('a document without an Auth user is skipped, so that the event is not retried', async () => {
  await server.firestore.doc('users/mistyped-uid').set({ role: 'staff', staffStoreId: 'bangsar' });

  await expect(server.runTriggers()).resolves.toBeUndefined();
});
