import { randomUUID } from 'node:crypto';

import type { RequestOf } from '@/domain/api';
import { MAX_MESSAGE_LENGTH, MAX_THREAD_LENGTH } from '@/domain/support/api';
import { createTestServer, type TestServer } from '@/test/support/server';

type TicketRequest = Partial<RequestOf<'createSupportTicket'>>;

let server: TestServer;
let userId: string;

beforeEach(async () => {
  server = await createTestServer();
  userId = (await server.createMember()).id;
});
afterEach(() => server.stop());

async function createTicket(overrides: TicketRequest = {}): Promise<string> {
  const request = {
    requestId: randomUUID(),
    topic: 'general' as const,
    text: 'Hello',
    ...overrides,
  };
  return (await server.call('createSupportTicket', userId, request)).ticketId;
}

function sendMessage(ticketId: string, text = 'Any news?', requestId: string = randomUUID()) {
  return server.call('sendSupportMessage', userId, { requestId, ticketId, text });
}

function readTicket(ticketId: string) {
  return server.readDocument('supportTickets', ticketId);
}

describe('createSupportTicket', () => {
  it('opens a ticket with the trimmed message', async () => {
    const ticketId = await createTicket({ topic: 'account', text: ' New number \n' });

    expect(await readTicket(ticketId)).toMatchObject({
      userId,
      topic: 'account',
      status: 'open',
      needsReply: true,
      messages: [{ from: 'member', text: 'New number', at: server.clock.now() }],
    });
  });

  it('returns the same ticket for a repeated request', async () => {
    const ticketId = await createTicket({ requestId: 'request-1' });

    expect(await createTicket({ requestId: 'request-1' })).toBe(ticketId);
  });

  it('links the member’s order', async () => {
    await server.firestore.doc('orders/order-1').set({ userId });

    const ticketId = await createTicket({ topic: 'order', orderId: 'order-1' });

    expect(await readTicket(ticketId)).toMatchObject({ orderId: 'order-1' });
  });

  it('rejects another member’s order', async () => {
    await server.firestore.doc('orders/order-1').set({ userId: 'another-member' });

    await expect(createTicket({ orderId: 'order-1' })).rejects.toMatchObject({
      reason: 'notFound',
    });
  });

  it('accepts feedback that is only a rating', async () => {
    const ticketId = await createTicket({ topic: 'feedback', text: '', rating: 5 });

    expect(await readTicket(ticketId)).toMatchObject({
      rating: 5,
      messages: [],
      needsReply: false,
    });
  });

  it.each<[string, TicketRequest, string]>([
    ['a blank message', { text: ' \n' }, 'text'],
    ['an empty message', { text: '' }, 'text'],
    ['an overlong message', { text: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }, 'text'],
    ['feedback without a rating', { topic: 'feedback' }, 'rating'],
    ['0 stars', { topic: 'feedback', rating: 0 }, 'rating'],
    ['6 stars', { topic: 'feedback', rating: 6 }, 'rating'],
    ['4.5 stars', { topic: 'feedback', rating: 4.5 }, 'rating'],
  ])('rejects %s', async (_description, request, field) => {
    await expect(createTicket(request)).rejects.toMatchObject({
      reason: 'invalidRequest',
      params: { field },
    });
  });

  it('rejects the 11th ticket in an hour', async () => {
    for (let count = 0; count < 10; count += 1) await createTicket();

    await expect(createTicket()).rejects.toMatchObject({ reason: 'rateLimited' });
  });
});

describe('sendSupportMessage', () => {
  it('appends a repeated request once', async () => {
    const ticketId = await createTicket();

    await sendMessage(ticketId, 'Any news?', 'request-1');
    await sendMessage(ticketId, 'Any news?', 'request-1');

    const { messages } = await readTicket(ticketId);
    expect(messages.map(({ text }) => text)).toEqual(['Hello', 'Any news?']);
  });

  it('reopens a closed ticket', async () => {
    const ticketId = await createTicket();
    await server.firestore.doc(`supportTickets/${ticketId}`).update({ status: 'closed' });

    await sendMessage(ticketId);

    expect(await readTicket(ticketId)).toMatchObject({ status: 'open', needsReply: true });
  });

  it('rejects another member’s ticket', async () => {
    const ticketId = await createTicket();
    userId = (await server.createMember()).id;

    await expect(sendMessage(ticketId)).rejects.toMatchObject({ reason: 'notFound' });
  });

  it('rejects a message to a full thread', async () => {
    const ticketId = await createTicket();
    const message = { from: 'member', text: 'Hello', at: server.clock.now() };
    const messages = Array.from({ length: MAX_THREAD_LENGTH }, () => message);
    await server.firestore.doc(`supportTickets/${ticketId}`).update({ messages });

    await expect(sendMessage(ticketId)).rejects.toMatchObject({ reason: 'threadFull' });
  });

  it('rejects the 61st message in an hour', async () => {
    const ticketId = await createTicket();
    for (let count = 0; count < 60; count += 1) await sendMessage(ticketId);

    await expect(sendMessage(ticketId)).rejects.toMatchObject({ reason: 'rateLimited' });
  });
});
