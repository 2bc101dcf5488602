import type { Member } from '@/domain/accounts/types';
import { getMalaysianDate } from '@/domain/common/time';
import { createTestServer, type TestServer } from '@/test/support/server';

import { deleteAccount } from './deleteAccount';

const PHONE = '+60123456789';

let server: TestServer;

beforeEach(async () => {
  server = await createTestServer();
});
afterEach(() => server.stop());

/** The document has no `birthdayMonthDay` until the trigger has written it. */
async function createMemberBornOn(birthday: string, overrides: Partial<Member> = {}) {
  const member = await server.createMember({ birthday, ...overrides });
  await server.runTriggers();
  return member;
}

async function runJobOn(date: string): Promise<void> {
  server.clock.set(`${date}T00:00:00+08:00`);
  await server.runJob('issueBirthdayVouchers');
}

async function listVoucherDates(): Promise<string[]> {
  const vouchers = await server.readDocuments('vouchers');
  return vouchers.map(({ validFrom }) => getMalaysianDate(validFrom)).sort();
}

test('issues a free drink that is valid for 7 days from 00:00 Malaysian time', async () => {
  const member = await createMemberBornOn('1990-07-15');
  await runJobOn('2027-07-15');
  expect(await server.readDocuments('vouchers')).toMatchObject([
    {
      userId: member.id,
      kind: 'freeItem',
      source: 'birthday',
      validFrom: new Date('2027-07-14T16:00:00Z'),
      validTo: new Date('2027-07-21T16:00:00Z'),
    },
  ]);
});

test.each([new Date('1990-07-15T00:00:00+08:00'), ' 1990-07-15 '])(
  'issues the treat for the birthday %j, entered in the console',
  async (birthday) => {
    const { id } = await server.createMember();
    await server.firestore.doc(`users/${id}`).update({ birthday });
    await server.runTriggers();
    await runJobOn('2027-07-15');
    expect(await listVoucherDates()).toEqual(['2027-07-15']);
  },
);

test('notifies the member', async () => {
  const member = await createMemberBornOn('1990-07-15');
  await runJobOn('2027-07-15');
  expect(await server.readDocuments('notifications')).toMatchObject([
    { userId: member.id, event: { kind: 'voucherIssued', source: 'birthday' } },
  ]);
});

test('issues one voucher when the job repeats', async () => {
  await createMemberBornOn('1990-07-15');
  await Promise.all([runJobOn('2027-07-15'), runJobOn('2027-07-15')]);
  await runJobOn('2027-07-16');
  expect(await listVoucherDates()).toEqual(['2027-07-15']);
});

test.each([
  ['2027-07-14', []],
  ['2027-07-21', ['2027-07-15']],
  ['2027-07-22', []],
])('a first run on %s issues %j for 15 July', async (date, expectedDates) => {
  await createMemberBornOn('1990-07-15');
  await runJobOn(date);
  expect(await listVoucherDates()).toEqual(expectedDates);
});

test('issues a 29 February treat on the 28th only in a non-leap year', async () => {
  await createMemberBornOn('2000-02-29');
  for (const date of ['2027-02-28', '2028-02-28', '2028-02-29']) await runJobOn(date);
  expect(await listVoucherDates()).toEqual(['2027-02-28', '2028-02-29']);
});

test.each([
  [329, '06-08', 1],
  [330, '06-09', 2],
])('a birthday moved to %i days after a treat (%s) gives %i in all', async (_, monthDay, count) => {
  const member = await createMemberBornOn('1990-07-15');
  await runJobOn('2027-07-15');
  await server.call('setBirthday', member.id, { birthday: `1990-${monthDay}` });
  await runJobOn(`2028-${monthDay}`);
  expect(await listVoucherDates()).toHaveLength(count);
});

test('skips a member who has asked for deletion', async () => {
  await createMemberBornOn('1990-07-15', { deletionRequestedAt: server.clock.now() });
  await runJobOn('2027-07-15');
  expect(await listVoucherDates()).toEqual([]);
});

test('keeps the 330-day limit after the account is deleted and recreated', async () => {
  const member = await createMemberBornOn('1990-07-15', { phone: PHONE });
  await runJobOn('2027-07-15');
  await deleteAccount(server, member.id);
  await createMemberBornOn('1990-09-01', { phone: PHONE });
  await runJobOn('2027-09-01');
  await runJobOn('2028-09-01');
  expect(await listVoucherDates()).toEqual(['2028-09-01']);
});
