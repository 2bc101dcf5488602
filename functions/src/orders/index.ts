import type { ServerFeature } from '@/functions/src/common/feature';

import { cancelOrder } from './cancelOrder';
import { closeOverdueOrders } from './closeOverdueOrders';
import { findPlacedOrder, placeOrder } from './placeOrder';
import { advanceOrder, collectOrder, handOverOrder } from './staffActions';
import { startOrderNow } from './startOrderNow';
import { refreshDueQueues, refreshQueueOnChange } from './storeQueue';

export const ordersFeature: ServerFeature = {
  callables: {
    placeOrder,
    findPlacedOrder,
    advanceOrder,
    cancelOrder,
    startOrderNow,
    collectOrder,
    handOverOrder,
  },
  triggers: {
    refreshStoreQueue: { collection: 'orders', event: 'written', run: refreshQueueOnChange },
  },
  jobs: {
    refreshDueQueues: { schedule: '* * * * *', run: refreshDueQueues },
    closeOverdueOrders: { schedule: '*/5 * * * *', run: closeOverdueOrders },
  },
};
