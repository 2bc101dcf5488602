import { randomUUID } from 'node:crypto';

import type { RequestOf } from '@/domain/api';
import type { MemberNotification, NotificationEvent } from '@/domain/notifications/types';
import { waitUntil } from '@/test/support/waitUntil';

import { firestore, readDocument, updateDocument } from './documents';
import { callAs } from './requests';

/** Records a notification, which the backend's trigger then pushes. Returns its ID. */
export async function createNotification(
  member: { id: string },
  event: NotificationEvent,
  overrides: Partial<MemberNotification> = {},
): Promise<string> {
  const fields = {
    userId: member.id,
    event,
    isRead: false,
    pushStatus: 'pending',
    createdAt: new Date(),
  };
  return (await firestore.collection('notifications').add({ ...fields, ...overrides })).id;
}

/** Returns the ticket's ID. */
export async function createTicket(
  member: { id: string },
  overrides: Partial<RequestOf<'createSupportTicket'>> = {},
): Promise<string> {
  const request = {
    requestId: randomUUID(),
    topic: 'general' as const,
    text: 'Do you cater?',
    ...overrides,
  };
  return (await callAs(member, 'createSupportTicket', request)).ticketId;
}

/** Replies as the operator does in the console, and waits until the reply is in the thread. */
export async function replyToTicket(ticketId: string, reply: string): Promise<void> {
  await updateDocument('supportTickets', ticketId, { reply });
  await waitUntil(async () => (await readDocument('supportTickets', ticketId))?.reply === '');
}
