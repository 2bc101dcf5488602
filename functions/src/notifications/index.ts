import type { ServerFeature } from '@/functions/src/common/feature';

import { pushNotification } from './pushNotification';
import { registerPushToken, unregisterPushToken } from './pushTokens';
import { sendCampaign } from './sendCampaign';

export const notificationsFeature: ServerFeature = {
  callables: { registerPushToken, unregisterPushToken },
  triggers: { pushNotification, sendCampaign },
};
