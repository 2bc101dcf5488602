import type { SupportTicket } from './types';

export type TicketProgress = 'waiting' | 'replied' | 'received' | 'closed';

/** The state that the member sees. Feedback is `received`, since it promises no reply. */
export function getTicketProgress({ status, topic, messages }: SupportTicket): TicketProgress {
  if (status === 'closed') return 'closed';
  if (messages.at(-1)?.from === 'support') return 'replied';
  return topic === 'feedback' ? 'received' : 'waiting';
}
