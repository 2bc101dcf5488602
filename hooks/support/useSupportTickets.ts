import type { DocumentFields } from '@/domain/common/documents';
import type { ParseResult } from '@/domain/common/parsing';
import { parseMessages } from '@/domain/support/messages';
import type { SupportTicket } from '@/domain/support/types';
import { useLiveDocument, usePagedLiveQuery } from '@/hooks/common/useLiveData';
import { useMemberId } from '@/hooks/common/useSession';

/** A listener sees the operator's edit of `messages` before the server has normalised it. */
function parse(fields: DocumentFields): ParseResult<SupportTicket> {
  const ticket = { ...fields, messages: parseMessages(fields, new Date()) } as SupportTicket;
  return { isValid: true, value: ticket };
}

/** The member's tickets, most recently active first. */
export function useSupportTickets() {
  const memberId = useMemberId();
  return usePagedLiveQuery(
    memberId
      ? {
          path: 'supportTickets',
          where: [['userId', '==', memberId]],
          orderBy: ['updatedAt', 'desc'],
          parse,
        }
      : undefined,
  );
}

export function useSupportTicket(ticketId: string) {
  return useLiveDocument({ path: `supportTickets/${ticketId}`, parse });
}
