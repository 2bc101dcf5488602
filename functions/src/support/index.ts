import type { ServerFeature } from '@/functions/src/common/feature';

import { createSupportTicket } from './createSupportTicket';
import { deliverSupportReply } from './deliverSupportReply';
import { sendSupportMessage } from './sendSupportMessage';

export const supportFeature: ServerFeature = {
  callables: { createSupportTicket, sendSupportMessage },
  triggers: { deliverSupportReply },
};
