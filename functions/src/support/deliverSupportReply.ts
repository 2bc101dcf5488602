import { documentIdSchema } from '@/domain/common/api';
import { parseMessages } from '@/domain/support/messages';
import type { SupportMessage, SupportTicket } from '@/domain/support/types';
import { readActiveMember } from '@/functions/src/common/access';
import type { Trigger } from '@/functions/src/common/feature';
import { getCollection, readDocument } from '@/functions/src/common/firestore';
import { recordNotification } from '@/functions/src/notifications/recordNotification';

function countReplies(messages: SupportMessage[]): number {
  return messages.filter(({ from }) => from === 'support').length;
}

function parseStatus(status: unknown): SupportTicket['status'] {
  return String(status).trim().toLowerCase() === 'closed' ? 'closed' : 'open';
}

/** Returns the fields that the operator's edit changes, or undefined if it is already applied. */
function getTicketUpdate(ticket: SupportTicket, now: Date) {
  const typedReplies = parseMessages({ ...ticket, messages: [ticket.reply] }, now);
  const messages = [...parseMessages(ticket, now), ...typedReplies];
  const replyCount = countReplies(messages);
  const status = parseStatus(ticket.status);
  const needsReply = status === 'open' && messages.at(-1)?.from === 'member';

  const { notifiedReplyCount = 0 } = ticket;
  const hasNewReply = typedReplies.length > 0 || replyCount > notifiedReplyCount;
  const isCurrent =
    replyCount === notifiedReplyCount &&
    needsReply === ticket.needsReply &&
    status === ticket.status;
  if (isCurrent && ticket.updatedAt && !hasNewReply) return undefined;

  const updatedAt = hasNewReply ? now : (ticket.updatedAt ?? now);
  const fields = {
    messages,
    status,
    reply: '',
    needsReply,
    notifiedReplyCount: replyCount,
    updatedAt,
  };
  return { fields, hasNewReply };
}

/** Notifies the member of a reply, whether typed in `reply` or appended to `messages`. */
export const deliverSupportReply: Trigger = {
  collection: 'supportTickets',
  event: 'written',
  async run(services, { id }) {
    const reference = getCollection(services.firestore, 'supportTickets').doc(id);
    await services.firestore.runTransaction(async (transaction) => {
      const ticket = await readDocument(reference, transaction);
      // Reading a malformed `userId` would throw on every retry of the trigger.
      if (!ticket?.userId || !documentIdSchema.isValidSync(ticket.userId, { strict: true })) return;
      const update = getTicketUpdate(ticket, services.clock.now());
      if (!update) return;

      transaction.update(reference, update.fields);
      if (update.hasNewReply && (await readActiveMember(services, ticket.userId))) {
        recordNotification(services, transaction, ticket.userId, {
          kind: 'supportReply',
          ticketId: id,
        });
      }
    });
  },
};
