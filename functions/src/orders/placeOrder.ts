import type { Transaction } from 'firebase-admin/firestore';
import { object } from 'yup';

import type { Member } from '@/domain/accounts/types';
import { ApiFailure } from '@/domain/api';
import { MINUTE_MS } from '@/domain/common/time';
import { MAX_PENDING_ORDER_COUNT, type PlaceOrderRequest } from '@/domain/orders/api';
import type { Order } from '@/domain/orders/types';
import { requireMember, requireUid } from '@/functions/src/common/access';
import { defineCallable, type Caller } from '@/functions/src/common/feature';
import { awaitChecks, getCollection, readDocument } from '@/functions/src/common/firestore';
import { checkRateLimit, type RateLimit } from '@/functions/src/common/rateLimit';
import { changeBalance } from '@/functions/src/loyalty/ledger';
import { findVoucherByCode } from '@/functions/src/loyalty/voucherLookup';
import { createPaymentRecord } from '@/functions/src/payments/paymentRecord';
import { createCheckoutUrl } from '@/functions/src/payments/paymentUrls';
import { createPaymentIntent } from '@/functions/src/payments/startPayment';
import type { ServerServices } from '@/functions/src/services/types';

import { applyTransition } from './applyTransition';
import { draftOrder, type OrderDraft } from './draftOrder';
import { deriveOrderId, getOrderReference } from './orderRecord';
import { hashRequest, placeOrderSchema, requestIdSchema } from './placeOrderSchema';
import { readCatalog } from './priceOrder';

export const PLACE_ORDER_LIMIT: RateLimit = {
  name: 'placeOrder',
  maxCount: 60,
  windowMs: 10 * MINUTE_MS,
};

async function countPendingOrders({ firestore }: ServerServices, userId: string): Promise<number> {
  const pendingOrders = await getCollection(firestore, 'orders')
    .where('userId', '==', userId)
    .where('status', '==', 'pendingPayment')
    .limit(MAX_PENDING_ORDER_COUNT)
    .get();
  return pendingOrders.size;
}

/** Creates the order with its reservations, and either its payment or its move to `paid`. */
async function writeOrder(
  services: ServerServices,
  transaction: Transaction,
  member: Member,
  { order, reserveVoucher }: OrderDraft,
): Promise<Order> {
  const { id, userId, pointsSpent = 0, giftAppliedSen, paidSen, paymentMethod } = order;
  const entry = { reason: 'orderPlaced', orderId: id } as const;
  transaction.create(getOrderReference(services, id), order);
  reserveVoucher();
  changeBalance(services, transaction, member, {
    ...entry,
    account: 'points',
    amount: -pointsSpent,
  });
  changeBalance(services, transaction, member, {
    ...entry,
    account: 'giftBalanceSen',
    amount: -giftAppliedSen,
  });

  if (paidSen === 0) {
    // The move to `paid` reads nothing through the transaction, so it can follow these writes.
    await applyTransition(services, transaction, order, { to: 'paid', by: 'system' });
    return { ...order, status: 'paid' };
  }
  createPaymentRecord(services, transaction, {
    id,
    purpose: 'order',
    userId,
    amountSen: paidSen,
    method: paymentMethod,
  });
  return order;
}

function findOrCreateOrder(services: ServerServices, caller: Caller, request: PlaceOrderRequest) {
  const userId = requireUid(caller);
  const orderId = deriveOrderId(userId, request.requestId);
  return services.firestore.runTransaction(async (transaction) => {
    const [existingOrder, member, catalog, pendingOrderCount, voucherMatch] = await awaitChecks([
      readDocument(getOrderReference(services, orderId), transaction),
      requireMember(services, caller, transaction),
      readCatalog(services, request),
      countPendingOrders(services, userId),
      request.voucherCode ? findVoucherByCode(services, userId, request.voucherCode) : undefined,
    ]);
    // A retry gets its order even if the store has closed or a limit has been reached since.
    if (existingOrder) return existingOrder;

    if (pendingOrderCount >= MAX_PENDING_ORDER_COUNT) throw new ApiFailure('tooManyPendingOrders');
    const [countRequest, draft] = await awaitChecks([
      checkRateLimit(services, transaction, PLACE_ORDER_LIMIT, userId),
      draftOrder(services, transaction, { orderId, member, request, catalog, voucherMatch }),
    ]);
    countRequest();
    return writeOrder(services, transaction, member, draft);
  });
}

export const placeOrder = defineCallable(placeOrderSchema, async (services, caller, request) => {
  const order = await findOrCreateOrder(services, caller, request);
  if (order.requestHash !== hashRequest(request)) throw new ApiFailure('requestIdReused');

  const { id: orderId, status } = order;
  if (status !== 'pendingPayment') return { orderId, status };
  if (!order.paymentRef) {
    await createPaymentIntent(services, {
      id: orderId,
      purpose: 'order',
      amountSen: order.paidSen,
    });
  }
  return { orderId, status, checkoutUrl: createCheckoutUrl(services, orderId) };
});

export const findPlacedOrder = defineCallable(
  object({ requestId: requestIdSchema }).noUnknown(),
  async (services, caller, { requestId }) => {
    const reference = getOrderReference(services, deriveOrderId(requireUid(caller), requestId));
    const [order] = await Promise.all([readDocument(reference), requireMember(services, caller)]);
    return order ? { orderId: order.id, status: order.status } : {};
  },
);
