import { object, string } from 'yup';

import type { Member } from '@/domain/accounts/types';
import { ApiFailure } from '@/domain/api';
import { documentIdSchema } from '@/domain/common/api';
import { MAX_CANCEL_REASON_LENGTH } from '@/domain/orders/api';
import type { Order, OrderStatus } from '@/domain/orders/types';
import { isStaffMember, requireMember } from '@/functions/src/common/access';
import { defineCallable } from '@/functions/src/common/feature';
import { cancelOwnPayment } from '@/functions/src/payments/paymentCallables';
import type { ServerServices } from '@/functions/src/services/types';

import { applyTransition } from './applyTransition';
import { requireOrder } from './orderRecord';

type Cancellation = NonNullable<Order['cancellation']>;

/** Staff who cancel their own order act as staff only if they give a reason. */
function authorizeCancellation(caller: Member, order: Order, reason?: string): Cancellation {
  const isStoreStaff = isStaffMember(caller) && caller.staffStoreId === order.storeId;
  if (isStoreStaff && reason) return { by: 'staff', reason };
  if (order.userId === caller.id) return { by: 'member' };
  if (isStoreStaff) throw new ApiFailure('invalidRequest', { field: 'reason', rule: 'required' });
  throw new ApiFailure(isStaffMember(caller) ? 'wrongStore' : 'notFound');
}

function cancelPaidOrder(services: ServerServices, orderId: string, cancellation: Cancellation) {
  return services.firestore.runTransaction(async (transaction): Promise<OrderStatus> => {
    const order = await requireOrder(services, orderId, transaction);
    if (order.status === 'cancelled' || order.status === 'failed') return order.status;
    if (order.status === 'collected') throw new ApiFailure('alreadyCollected');
    if (cancellation.by === 'member' && order.status !== 'paid') {
      throw new ApiFailure('alreadyPreparing');
    }
    await applyTransition(services, transaction, order, { to: 'cancelled', ...cancellation });
    return 'cancelled';
  });
}

export const cancelOrder = defineCallable(
  object({
    orderId: documentIdSchema.required(),
    reason: string().max(MAX_CANCEL_REASON_LENGTH),
  }).noUnknown(),
  async (services, caller, { orderId, reason }) => {
    const member = await requireMember(services, caller);
    const order = await requireOrder(services, orderId);
    const cancellation = authorizeCancellation(member, order, reason?.trim());
    if (order.status === 'pendingPayment' && order.userId === member.id) {
      const { status } = await cancelOwnPayment(services, caller, orderId);
      return { status: status === 'succeeded' ? 'paid' : 'failed' } as const;
    }
    return { status: await cancelPaidOrder(services, orderId, cancellation) };
  },
);
