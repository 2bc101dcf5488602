import { createTestServer, type TestServer } from '@/test/support/server';

let server: TestServer;

beforeEach(async () => {
  server = await createTestServer();
});

afterEach(() => server.stop());

const setBirthday = (uid: string, birthday: string) =>
  server.call('setBirthday', uid, { birthday });

async function createMemberWithEditedBirthday(): Promise<string> {
  const { id } = await server.createMember({ birthday: '1996-03-12' });
  await setBirthday(id, '1996-04-20');
  return id;
}

test('an edit updates the birthday and its month and day', async () => {
  const uid = await createMemberWithEditedBirthday();

  expect(await server.readDocument('users', uid)).toMatchObject({
    birthday: '1996-04-20',
    birthdayMonthDay: '04-20',
  });
});

test('setting the birthday for the first time is not an edit', async () => {
  const { id } = await server.createMember();
  await setBirthday(id, '1996-03-12');

  await expect(setBirthday(id, '1996-04-20')).resolves.toEqual({});
});

test('a second edit within 12 months is refused with the next possible time', async () => {
  const uid = await createMemberWithEditedBirthday();
  server.clock.set('2028-03-01T11:59:00+08:00');

  await expect(setBirthday(uid, '1996-05-01')).rejects.toMatchObject({
    reason: 'birthdayRecentlyEdited',
    params: { nextEditAt: '2028-03-01T04:00:00.000Z' },
  });
});

test('a second edit is accepted after 12 months', async () => {
  const uid = await createMemberWithEditedBirthday();
  server.clock.set('2028-03-01T12:00:00+08:00');

  await expect(setBirthday(uid, '1996-05-01')).resolves.toEqual({});
});

test('repeating an edit succeeds', async () => {
  const uid = await createMemberWithEditedBirthday();

  await expect(setBirthday(uid, '1996-04-20')).resolves.toEqual({});
});

test('a date that does not exist is refused', async () => {
  const { id } = await server.createMember();

  await expect(setBirthday(id, '1997-02-29')).rejects.toMatchObject({ reason: 'invalidBirthday' });
});

test('a birthday that the operator writes gets its month and day', async () => {
  const { id } = await server.createMember({ birthday: '1996-03-12' });

  await server.runTriggers();

  expect(await server.readDocument('users', id)).toMatchObject({ birthdayMonthDay: '03-12' });
});
