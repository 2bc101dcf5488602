import { CAMPAIGN_PAGE_SIZE, sendCampaign } from '@/functions/src/notifications/sendCampaign';
import { createTestServer, type TestServer } from '@/test/support/server';

const CAMPAIGN_ID = 'mango-week';
const TEXT = { title: 'Mango week', body: '20% off every mango drink.' };

let server: TestServer;

beforeEach(async () => {
  server = await createTestServer();
});
afterEach(() => server.stop());

async function editCampaign(fields: object): Promise<void> {
  await server.firestore.doc(`campaigns/${CAMPAIGN_ID}`).set(fields, { merge: true });
}

function readCampaign() {
  return server.readDocument('campaigns', CAMPAIGN_ID);
}

async function sendNextPage(): Promise<void> {
  await sendCampaign.run(server.services, { id: CAMPAIGN_ID, after: await readCampaign() });
}

async function readRecipientIds(): Promise<string[]> {
  return (await server.readDocuments('notifications')).map(({ userId }) => userId);
}

async function createOptedInMembers(memberCount: number): Promise<void> {
  const batch = server.firestore.batch();
  for (let index = 0; index < memberCount; index += 1) {
    batch.create(server.firestore.doc(`users/member-${index}`), { pushPromos: true });
  }
  await batch.commit();
}

it('pushes the offer in each member’s language', async () => {
  await server.createMember({ pushTokens: ['ios:english'] });
  await server.createMember({ pushTokens: ['ios:malay'], language: 'ms' });
  await editCampaign({ ...TEXT, titleMs: 'Minggu mangga', bodyMs: 'Diskaun 20%.' });

  await server.runTriggers();

  const titles = server.pushSender.messages.map(({ token, title }) => [token, title]);
  expect(Object.fromEntries(titles)).toEqual({
    'ios:english': 'Mango week',
    'ios:malay': 'Minggu mangga',
  });
});

it('skips members who opted out or asked for deletion', async () => {
  const optedIn = await server.createMember();
  await server.createMember({ pushPromos: false });
  await server.createMember({ deletionRequestedAt: server.clock.now() });
  await editCampaign(TEXT);

  await sendNextPage();

  expect(await readRecipientIds()).toEqual([optedIn.id]);
});

it('notifies nobody twice when the trigger repeats', async () => {
  await createOptedInMembers(CAMPAIGN_PAGE_SIZE + 1);
  await editCampaign(TEXT);
  const creation = { id: CAMPAIGN_ID, after: await readCampaign() };

  await sendCampaign.run(server.services, creation);
  await sendCampaign.run(server.services, creation);

  expect(await readRecipientIds()).toHaveLength(CAMPAIGN_PAGE_SIZE);
});

it('sends nothing while paused', async () => {
  await server.createMember();
  await editCampaign({ ...TEXT, status: 'paused' });

  await sendNextPage();

  expect(await readRecipientIds()).toEqual([]);
});

it('continues from its cursor until every member has the offer once', async () => {
  const memberCount = CAMPAIGN_PAGE_SIZE + 1;
  await createOptedInMembers(memberCount);
  await editCampaign(TEXT);

  await sendNextPage();
  await sendNextPage();

  expect(new Set(await readRecipientIds()).size).toBe(memberCount);
  expect(await readCampaign()).toMatchObject({ status: 'sent', recipientCount: memberCount });
});

it('sends nothing more when a sent campaign is edited', async () => {
  await server.createMember();
  await editCampaign(TEXT);
  await server.runTriggers();

  await editCampaign({ title: 'Mango fortnight' });
  await server.runTriggers();

  expect(await readRecipientIds()).toHaveLength(1);
});

it.each([
  [{ body: 'No title' }, 'title must be a string of 1 to 60 characters'],
  [{ ...TEXT, title: 20 }, 'title must be a string of 1 to 60 characters'],
  [{ ...TEXT, body: 'a'.repeat(241) }, 'body must be a string of 1 to 240 characters'],
  [{ ...TEXT, titleMs: 'Mangga' }, 'titleMs and bodyMs must both be present or both be absent'],
])('reports the problem of invalid campaign %#', async (fields, problem) => {
  await editCampaign(fields);

  await server.runTriggers();

  expect(await readCampaign()).toMatchObject({ status: 'invalid', problem });
});

it('starts once an invalid campaign is corrected', async () => {
  const member = await server.createMember();
  await editCampaign({ title: TEXT.title });
  await server.runTriggers();

  await editCampaign({ body: TEXT.body });
  await server.runTriggers();

  expect(await readRecipientIds()).toEqual([member.id]);
});
