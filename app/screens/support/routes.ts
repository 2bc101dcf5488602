import type { RouteTable } from '@/app/navigation/routeTable';
import type { SupportTopic } from '@/domain/support/types';

import { NewSupportTicketScreen } from './NewSupportTicketScreen';
import { SupportScreen } from './SupportScreen';
import { SupportThreadScreen } from './SupportThreadScreen';

export type SupportRoutes = {
  Support: undefined;
  NewSupportTicket: { topic?: SupportTopic; orderId?: string; text?: string } | undefined;
  SupportThread: { ticketId: string };
};

export const supportRoutes: RouteTable<SupportRoutes> = {
  Support: { component: SupportScreen },
  NewSupportTicket: { component: NewSupportTicketScreen, access: 'member' },
  SupportThread: { component: SupportThreadScreen, access: 'member' },
};
