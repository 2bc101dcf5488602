import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { ApiFailure } from '@/domain/api';
import { isFinalStatus, isTransitionAllowed } from '@/domain/orders/transitions';
import type { Order } from '@/domain/orders/types';
import type { ServerServices } from '@/functions/src/services/types';

import { getOrderReference } from './orderRecord';
import { applyEffects, type StatusChange } from './transitionEffects';

/**
 * The only writer of an existing order's status. Applies `change` and all its effects in
 * `transaction`, in which `order` must have been read. It reads and then writes, so the caller's
 * reads go before it and the caller's writes after it.
 */
export async function applyTransition(
  services: ServerServices,
  transaction: Transaction,
  order: Order,
  change: StatusChange,
): Promise<void> {
  if (!isTransitionAllowed(order.status, change.to, change.by)) {
    throw new ApiFailure('statusChanged', { status: order.status });
  }
  const now = services.clock.now();
  const effectFields = await applyEffects({ services, transaction, order, now }, change);
  transaction.update(getOrderReference(services, order.id), {
    status: change.to,
    statusTimes: { ...order.statusTimes, [change.to]: now },
    isActive: !isFinalStatus(change.to),
    nextEstimateAt: FieldValue.delete(),
    ...effectFields,
  });
}
