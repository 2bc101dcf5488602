import { addMilliseconds } from '@/domain/common/time';
import { isOverdue, OVERDUE_AFTER_MS } from '@/domain/orders/queueEstimates';
import { getCollection, processEachDocument } from '@/functions/src/common/firestore';
import type { ServerServices } from '@/functions/src/services/types';

import { applyTransition } from './applyTransition';
import { getOrderReference, requireOrder } from './orderRecord';

function closeIfOverdue(services: ServerServices, orderId: string): Promise<void> {
  return services.firestore.runTransaction(async (transaction) => {
    const order = await requireOrder(services, orderId, transaction);
    if (!order.isActive || !isOverdue(order, services.clock.now())) return;
    if (order.status === 'ready') {
      transaction.update(getOrderReference(services, orderId), { isActive: false });
    } else {
      await applyTransition(services, transaction, order, { to: 'cancelled', by: 'system' });
    }
  });
}

/** Cancels and refunds overdue orders that were never made, and deactivates overdue ready ones. */
export function closeOverdueOrders(services: ServerServices): Promise<void> {
  // An order is due no later than its pickup time or payment, so this finds every overdue one.
  const candidates = getCollection(services.firestore, 'orders')
    .where('isActive', '==', true)
    .where('dueAt', '<=', addMilliseconds(services.clock.now(), -OVERDUE_AFTER_MS))
    .orderBy('dueAt');
  return processEachDocument(candidates, ({ id }) => closeIfOverdue(services, id));
}
