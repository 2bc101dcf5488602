import { randomInt } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import type { Member } from '@/domain/accounts/types';
import { choosePickupNumber, PICKUP_NUMBER_COUNT } from '@/domain/orders/pickupNumber';
import { estimateReadyTime, scheduleOrder } from '@/domain/orders/queueEstimates';
import type { OrderActor } from '@/domain/orders/transitions';
import type { Order } from '@/domain/orders/types';
import type { PaymentFailureReason } from '@/domain/payments/types';
import { getCollection, readDocument } from '@/functions/src/common/firestore';
import { changeBalance } from '@/functions/src/loyalty/ledger';
import { prepareReferralReward } from '@/functions/src/loyalty/referrals';
import { prepareVoucherRelease } from '@/functions/src/loyalty/voucherUsage';
import { recordNotification } from '@/functions/src/notifications/recordNotification';
import { recordPendingRefund } from '@/functions/src/payments/refundRecord';
import type { ServerServices } from '@/functions/src/services/types';

export type StatusChange = { by: OrderActor } & (
  | { to: 'paid' | 'preparing' | 'ready' }
  | { to: 'collected'; handover: Order['handover'] }
  | { to: 'failed'; failureReason: PaymentFailureReason }
  | { to: 'cancelled'; reason?: string }
);

interface EffectContext {
  services: ServerServices;
  transaction: Transaction;
  order: Order;
  now: Date;
}

/** Undefined once the member's data has been deleted. Effects on the member are then skipped. */
function readOwner({ services, transaction, order }: EffectContext): Promise<Member | undefined> {
  return readDocument(getCollection(services.firestore, 'users').doc(order.userId), transaction);
}

async function enqueueOrder({ services, order, now }: EffectContext): Promise<Partial<Order>> {
  // Not a read of the transaction: that would lock every order of the store.
  const { docs } = await getCollection(services.firestore, 'orders')
    .where('storeId', '==', order.storeId)
    .where('isActive', '==', true)
    .limit(PICKUP_NUMBER_COUNT)
    .get();
  const activeOrders = docs.map((snapshot) => snapshot.data());
  return {
    pickupNumber: choosePickupNumber(activeOrders, randomInt),
    ...scheduleOrder(order, activeOrders, now),
  };
}

function notifyProgress(
  { services, transaction, order }: EffectContext,
  kind: 'orderPreparing' | 'orderReady',
): void {
  const { id: orderId, userId, pickupNumber = '', storeName } = order;
  recordNotification(services, transaction, userId, { kind, orderId, pickupNumber, storeName });
}

async function rewardMember(context: EffectContext): Promise<void> {
  const { services, transaction, order } = context;
  const { id: orderId, pointsEarned } = order;
  const member = await readOwner(context);
  if (!member || member.deletionRequestedAt) return;
  const rewardReferral = await prepareReferralReward(services, transaction, member);

  rewardReferral();
  changeBalance(services, transaction, member, {
    account: 'points',
    amount: pointsEarned,
    reason: 'orderCollected',
    orderId,
  });
  const event = { kind: 'orderCollected', orderId, pointsEarned } as const;
  recordNotification(services, transaction, member.id, event);
}

/** Returns the order's voucher, points and gift balance, each to its source. */
async function releaseReservations(
  context: EffectContext,
  { reason, shouldNotify }: { reason: 'orderFailed' | 'orderCancelled'; shouldNotify: boolean },
): Promise<void> {
  const { services, transaction, order } = context;
  const { id: orderId, pointsSpent = 0, giftAppliedSen } = order;
  const [member, releaseVoucher] = await Promise.all([
    readOwner(context),
    prepareVoucherRelease(services, transaction, order),
  ]);

  releaseVoucher();
  if (!member) return;
  const entry = { reason, orderId };
  changeBalance(services, transaction, member, {
    ...entry,
    account: 'points',
    amount: pointsSpent,
  });
  changeBalance(services, transaction, member, {
    ...entry,
    account: 'giftBalanceSen',
    amount: giftAppliedSen,
  });
  if (shouldNotify) recordNotification(services, transaction, member.id, { kind: reason, orderId });
}

function refundPayment({ services, transaction, order }: EffectContext): void {
  if (order.paidSen === 0) return;
  if (!order.paymentRef) throw new Error(`Order ${order.id} has paidSen but no paymentRef`);
  recordPendingRefund(services, transaction, {
    id: order.id,
    purpose: 'order',
    intentId: order.paymentRef,
    amountSen: order.paidSen,
    reason: 'orderCancelled',
  });
}

/** Writes the effects of `change` on other documents, and returns the fields for the order. */
export async function applyEffects(
  context: EffectContext,
  change: StatusChange,
): Promise<Partial<Order>> {
  switch (change.to) {
    case 'paid':
      return enqueueOrder(context);
    case 'preparing':
      notifyProgress(context, 'orderPreparing');
      return { ordersAhead: 0, readyEta: estimateReadyTime(context.order, context.now, 0) };
    case 'ready':
      notifyProgress(context, 'orderReady');
      return {};
    case 'collected':
      await rewardMember(context);
      return { handover: change.handover };
    case 'failed':
      await releaseReservations(context, {
        reason: 'orderFailed',
        // The other reasons are the immediate answer to the member's own request.
        shouldNotify: ['declined', 'timeout'].includes(change.failureReason),
      });
      return { failureReason: change.failureReason };
    case 'cancelled':
      await releaseReservations(context, {
        reason: 'orderCancelled',
        shouldNotify: change.by !== 'member',
      });
      refundPayment(context);
      return { cancellation: { by: change.by, reason: change.reason } };
  }
}
