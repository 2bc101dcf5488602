export const SUPPORT_TOPICS = ['order', 'account', 'general', 'feedback'] as const;
export type SupportTopic = (typeof SUPPORT_TOPICS)[number];

export interface SupportMessage {
  from: 'member' | 'support';
  text: string;
  at: Date;
  /** Of the request that sent a member's message, so that a retry is recognised. */
  requestId?: string;
}

export interface SupportTicket {
  id: string;
  userId: string;
  orderId?: string;
  topic: SupportTopic;
  /** The operator may edit this in the console, so read it through `parseMessages`. */
  messages: SupportMessage[];
  rating?: number;
  status: 'open' | 'closed';
  /** The operator types a reply here, and a trigger moves it to `messages`. */
  reply?: string;
  /** True while the last message is the member's. The operator filters on it. */
  needsReply?: boolean;
  /** How many replies the member has been notified of. */
  notifiedReplyCount?: number;
  updatedAt?: Date;
}
