import { ApiFailure } from '@/domain/api';
import { HOUR_MS } from '@/domain/common/time';
import { createSupportTicketSchema } from '@/domain/support/api';
import { requireMember } from '@/functions/src/common/access';
import { defineCallable } from '@/functions/src/common/feature';
import { getCollection, readDocument } from '@/functions/src/common/firestore';
import { deriveDocumentId } from '@/functions/src/common/hashing';
import { checkRateLimit, type RateLimit } from '@/functions/src/common/rateLimit';
import type { ServerServices } from '@/functions/src/services/types';

const TICKET_LIMIT: RateLimit = { name: 'createSupportTicket', maxCount: 10, windowMs: HOUR_MS };

/** Another member's order gets the same answer as one that does not exist. */
async function requireOwnOrder({ firestore }: ServerServices, userId: string, orderId: string) {
  const order = await readDocument(getCollection(firestore, 'orders').doc(orderId));
  if (order?.userId !== userId) throw new ApiFailure('notFound');
}

export const createSupportTicket = defineCallable(
  createSupportTicketSchema,
  async (services, caller, { requestId, topic, orderId, rating, ...request }) => {
    const { id: userId } = await requireMember(services, caller);
    if (orderId) await requireOwnOrder(services, userId, orderId);

    const ticketId = deriveDocumentId('supportTicket', userId, requestId);
    const reference = getCollection(services.firestore, 'supportTickets').doc(ticketId);
    const text = request.text.trim();
    await services.firestore.runTransaction(async (transaction) => {
      if (await readDocument(reference, transaction)) return;
      const countUse = await checkRateLimit(services, transaction, TICKET_LIMIT, userId);
      const now = services.clock.now();

      countUse();
      transaction.create(reference, {
        id: ticketId,
        userId,
        orderId,
        topic,
        rating,
        messages: text ? [{ from: 'member', text, at: now }] : [],
        status: 'open',
        reply: '',
        needsReply: text !== '',
        updatedAt: now,
      });
    });
    return { ticketId };
  },
);
