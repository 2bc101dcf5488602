import { FieldValue } from 'firebase-admin/firestore';
import { object } from 'yup';

import { ApiFailure } from '@/domain/api';
import { documentIdSchema } from '@/domain/common/api';
import { estimateReadyTime } from '@/domain/orders/queueEstimates';
import { requireMember } from '@/functions/src/common/access';
import { defineCallable } from '@/functions/src/common/feature';

import { getOrderReference, requireOrder } from './orderRecord';

export const startOrderNow = defineCallable(
  object({ orderId: documentIdSchema.required() }).noUnknown(),
  async (services, caller, { orderId }) => {
    const member = await requireMember(services, caller);
    await services.firestore.runTransaction(async (transaction) => {
      const order = await requireOrder(services, orderId, transaction);
      if (order.userId !== member.id) throw new ApiFailure('notFound');
      if (order.status === 'preparing' || order.status === 'ready') return;
      if (order.status !== 'paid') throw new ApiFailure('statusChanged', { status: order.status });

      const now = services.clock.now();
      if (!order.dueAt || order.dueAt <= now) return;
      // The queue trigger then adds the wait for the orders ahead.
      transaction.update(getOrderReference(services, orderId), {
        pickupAt: FieldValue.delete(),
        dueAt: now,
        readyEta: estimateReadyTime(order, now, 0),
        nextEstimateAt: now,
      });
    });
    return {};
  },
);
