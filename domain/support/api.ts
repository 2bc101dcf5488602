import type { EmptyObject, Endpoint } from '@/domain/common/api';

import type { SupportTopic } from './types';

export interface SupportApi {
  createSupportTicket: Endpoint<
    { requestId: string; topic: SupportTopic; text: string; orderId?: string; rating?: number },
    { ticketId: string }
  >;
  sendSupportMessage: Endpoint<{ requestId: string; ticketId: string; text: string }, EmptyObject>;
}

export type SupportFailureReason = 'threadFull';
