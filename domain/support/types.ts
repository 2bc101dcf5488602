export const SUPPORT_TOPICS = ['order', 'account', 'general', 'feedback'] as const;
export type SupportTopic = (typeof SUPPORT_TOPICS)[number];

export interface SupportMessage {
  from: 'member' | 'support';
  text: string;
  at: Date;
}

export interface SupportTicket {
  id: string;
  userId: string;
  orderId?: string;
  topic: SupportTopic;
  messages: SupportMessage[];
  rating?: number;
  status: 'open' | 'closed';
  updatedAt?: Date;
}
