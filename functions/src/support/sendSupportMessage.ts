import { ApiFailure } from '@/domain/api';
import { HOUR_MS } from '@/domain/common/time';
import { MAX_THREAD_LENGTH, sendSupportMessageSchema } from '@/domain/support/api';
import { parseMessages } from '@/domain/support/messages';
import { requireMember } from '@/functions/src/common/access';
import { defineCallable } from '@/functions/src/common/feature';
import { getCollection, readDocument } from '@/functions/src/common/firestore';
import { checkRateLimit, type RateLimit } from '@/functions/src/common/rateLimit';

const MESSAGE_LIMIT: RateLimit = { name: 'sendSupportMessage', maxCount: 60, windowMs: HOUR_MS };

/** A message to a closed ticket reopens it. */
export const sendSupportMessage = defineCallable(
  sendSupportMessageSchema,
  async (services, caller, { requestId, ticketId, text }) => {
    const member = await requireMember(services, caller);
    const reference = getCollection(services.firestore, 'supportTickets').doc(ticketId);

    await services.firestore.runTransaction(async (transaction) => {
      const ticket = await readDocument(reference, transaction);
      if (ticket?.userId !== member.id) throw new ApiFailure('notFound');
      const now = services.clock.now();
      const messages = parseMessages(ticket, now);
      if (messages.some((message) => message.requestId === requestId)) return;
      if (messages.length >= MAX_THREAD_LENGTH) throw new ApiFailure('threadFull');
      const countUse = await checkRateLimit(services, transaction, MESSAGE_LIMIT, member.id);

      countUse();
      transaction.update(reference, {
        messages: [...messages, { from: 'member', text: text.trim(), at: now, requestId }],
        status: 'open',
        needsReply: true,
        updatedAt: now,
      });
    });
    return {};
  },
);
