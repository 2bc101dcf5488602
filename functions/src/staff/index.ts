import type { ServerFeature } from '@/functions/src/common/feature';

import { pauseOrders, resumeOrders, setItemAvailability } from './storeControls';

export const staffFeature: ServerFeature = {
  callables: { setItemAvailability, pauseOrders, resumeOrders },
};
