import { FieldValue } from 'firebase-admin/firestore';

import { deliverSupportReply } from '@/functions/src/support/deliverSupportReply';
import { createTestServer, type TestServer } from '@/test/support/server';

let server: TestServer;
let userId: string;
let ticketId: string;

beforeEach(async () => {
  server = await createTestServer();
  userId = (await server.createMember({ pushTokens: ['ios:phone'] })).id;
  const request = { requestId: 'request-1', topic: 'general' as const, text: 'Hello' };
  ({ ticketId } = await server.call('createSupportTicket', userId, request));
});
afterEach(() => server.stop());

async function editInConsole(fields: object): Promise<void> {
  await server.firestore.doc(`supportTickets/${ticketId}`).update({ ...fields });
  await server.runTriggers();
}

function readTicket() {
  return server.readDocument('supportTickets', ticketId);
}

const REPLY_METHODS: [string, object][] = [
  ['typed in reply', { reply: 'Hi Aina' }],
  [
    'appended to messages',
    { messages: FieldValue.arrayUnion({ from: 'support', text: 'Hi Aina' }) },
  ],
];

it.each(REPLY_METHODS)('adds a reply %s to the thread', async (_method, fields) => {
  await editInConsole(fields);

  expect(await readTicket()).toMatchObject({
    reply: '',
    needsReply: false,
    messages: [{ text: 'Hello' }, { from: 'support', text: 'Hi Aina', at: server.clock.now() }],
  });
});

it.each(REPLY_METHODS)('pushes a reply %s', async (_method, fields) => {
  await editInConsole(fields);

  expect(server.pushSender.messages).toMatchObject([
    { title: 'Petik Support replied', data: { target: 'supportTicket', ticketId } },
  ]);
});

it('notifies once when the trigger repeats', async () => {
  await editInConsole({ reply: 'Hi Aina' });

  await deliverSupportReply.run(server.services, { id: ticketId });

  expect(await server.readDocuments('notifications')).toHaveLength(1);
});

it('notifies of a reply that replaces a removed one', async () => {
  const { messages } = await readTicket();
  await editInConsole({ reply: 'Wrong ticket' });
  await editInConsole({ messages });

  await editInConsole({ messages: [...messages, 'Hi Aina'] });

  expect(await server.readDocuments('notifications')).toHaveLength(2);
});

it('does not notify of the member’s own message', async () => {
  await server.call('sendSupportMessage', userId, {
    requestId: 'request-2',
    ticketId,
    text: 'Hi?',
  });

  await server.runTriggers();

  expect(await server.readDocuments('notifications')).toEqual([]);
});

it('does not notify a member who asked for deletion', async () => {
  await server.firestore.doc(`users/${userId}`).update({ deletionRequestedAt: server.clock.now() });

  await editInConsole({ reply: 'Hi Aina' });

  expect(await server.readDocuments('notifications')).toEqual([]);
});

it('clears needsReply when the operator closes the ticket', async () => {
  await editInConsole({ status: 'closed' });

  expect(await readTicket()).toMatchObject({ needsReply: false });
});

it('adds updatedAt, which orders the list, to a ticket that lacks it', async () => {
  await editInConsole({ updatedAt: FieldValue.delete() });

  expect(await readTicket()).toMatchObject({ updatedAt: server.clock.now() });
});

it('closes a ticket whose status is typed as "Closed "', async () => {
  await editInConsole({ status: 'Closed ' });

  expect(await readTicket()).toMatchObject({ status: 'closed', needsReply: false });
});

it.each(['users/aina', 60123456789])('skips a ticket whose userId is %j', async (malformedId) => {
  await editInConsole({ userId: malformedId, reply: 'Hi Aina' });

  expect(await server.readDocuments('notifications')).toEqual([]);
});
