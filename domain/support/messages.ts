import type { DocumentFields } from '@/domain/common/documents';

import type { SupportMessage } from './types';

interface StoredThread {
  userId?: unknown;
  messages?: unknown;
}

const MEMBER_SENDERS = ['member', 'user', 'customer'];

function isFromMember(from: unknown, userId: unknown): boolean {
  if (typeof from !== 'string') return false;
  return from === userId || MEMBER_SENDERS.includes(from.trim().toLowerCase());
}

/**
 * Returns a ticket's messages, tolerating what an operator may add in the console: a bare string
 * or any other sender is a reply from support, a missing `at` is `now`, and a blank is dropped.
 */
export function parseMessages({ userId, messages }: StoredThread, now: Date): SupportMessage[] {
  const entries: unknown[] = Array.isArray(messages) ? messages : [];
  return entries.flatMap((entry) => {
    const fields: DocumentFields = typeof entry === 'object' ? { ...entry } : { text: entry };
    const { from, text, at, requestId } = fields;
    if (typeof text !== 'string' || !text.trim()) return [];
    return {
      from: isFromMember(from, userId) ? 'member' : 'support',
      text: text.trim(),
      at: at instanceof Date ? at : now,
      ...(typeof requestId === 'string' && { requestId }),
    };
  });
}
