import { createTestServer, type TestServer } from '@/test/support/server';

import { createWrongCode, PHONE, receiveCode, signInByPhone } from './signInCodes';

let server: TestServer;

beforeEach(async () => {
  server = await createTestServer();
});

afterEach(() => server.stop());

async function linkPhone(uid: string, phone = PHONE) {
  return server.call('linkPhone', uid, { phone, code: await receiveCode(server, phone) });
}

test('stores the verified number on the profile', async () => {
  const { id } = await server.createMember();

  await linkPhone(id, '012-345 6789');

  expect(await server.readDocument('users', id)).toMatchObject({ phone: PHONE });
});

test('lets the member sign in with the number', async () => {
  const { id } = await server.createMember();

  await linkPhone(id);

  expect(await signInByPhone(server)).toBe(id);
});

test('links nothing for a wrong code', async () => {
  const { id } = await server.createMember();
  const code = createWrongCode(await receiveCode(server));

  await expect(server.call('linkPhone', id, { phone: PHONE, code })).rejects.toMatchObject({
    reason: 'wrongCode',
  });
  expect(await server.readDocument('users', id)).not.toHaveProperty('phone');
});

test('refuses the number of another member', async () => {
  await server.createMember({ phone: PHONE });
  const { id } = await server.createMember();

  await expect(linkPhone(id)).rejects.toMatchObject({ reason: 'phoneInUse' });
  expect(await server.readDocument('users', id)).not.toHaveProperty('phone');
});

test('takes the number from a sign-up that has no profile', async () => {
  await signInByPhone(server);
  const { id } = await server.createMember();

  await linkPhone(id);

  expect(await server.auth.getUserByPhoneNumber(PHONE)).toMatchObject({ uid: id });
});

test('refuses a second number', async () => {
  const { id } = await server.createMember({ phone: '+60198765432' });

  await expect(linkPhone(id)).rejects.toMatchObject({ reason: 'phoneAlreadyLinked' });
});

test('succeeds when repeated with the used code', async () => {
  const { id } = await server.createMember();
  const request = { phone: PHONE, code: await receiveCode(server) };
  await server.call('linkPhone', id, request);

  await expect(server.call('linkPhone', id, request)).resolves.toEqual({});
});
