import { hasFailureReason, isOutcomeUnknown, type ResponseOf } from '@/domain/api';
import { subtractLines } from '@/domain/cart/subtractLines';
import type { PlaceOrderRequest } from '@/domain/orders/api';
import type { Order } from '@/domain/orders/types';

import type { Runtime } from './runtime';

export type OrderSubmission = Omit<PlaceOrderRequest, 'requestId'>;
export type PlacedOrder = ResponseOf<'placeOrder'>;

/** After these failures, an order may exist under the request's ID. */
export function mayOrderExist(error: unknown): boolean {
  return isOutcomeUnknown(error) || hasFailureReason(error, 'requestIdReused');
}

/** Ignores a second answer to the same request, and one that arrives after sign-out. */
function recordAnswer({ stores }: Runtime, requestId: string, pendingOrderId?: string): void {
  if (stores.checkout.getState().unansweredRequestId !== requestId) return;
  stores.checkout.setState({ unansweredRequestId: undefined, pendingOrderId });
}

/** Returns the order that the unanswered request created, unless there is none or it has failed. */
export async function resolveUnansweredRequest(runtime: Runtime): Promise<PlacedOrder | undefined> {
  const requestId = runtime.stores.checkout.getState().unansweredRequestId;
  if (!requestId) return undefined;
  const { orderId, status } = await runtime.services.backend.call('findPlacedOrder', { requestId });
  if (!orderId || !status) return undefined;

  const hasFailed = status === 'failed';
  recordAnswer(runtime, requestId, hasFailed ? undefined : orderId);
  return hasFailed ? undefined : { orderId, status };
}

/** Places the order, or returns the one that an earlier, unanswered request placed. */
export async function submitOrder(
  runtime: Runtime,
  submission: OrderSubmission,
): Promise<PlacedOrder> {
  const { services, stores } = runtime;
  const earlierOrder = await resolveUnansweredRequest(runtime);
  if (earlierOrder) return earlierOrder;

  // An unanswered request may still be in transit. Reusing its ID lets only one of the two succeed.
  const requestId = stores.checkout.getState().unansweredRequestId ?? services.createUniqueId();
  await stores.checkout.setState({ unansweredRequestId: requestId, paymentFailure: undefined });
  try {
    const placedOrder = await services.backend.call('placeOrder', { ...submission, requestId });
    recordAnswer(runtime, requestId, placedOrder.orderId);
    return placedOrder;
  } catch (error) {
    if (!mayOrderExist(error)) recordAnswer(runtime, requestId);
    throw error;
  }
}

/** Removes a paid order's lines and discount from the cart. A failed order leaves it intact. */
export function settlePendingOrder({ stores }: Runtime, order: Order): void {
  if (stores.checkout.getState().pendingOrderId !== order.id) return;
  if (order.status !== 'failed') {
    const cart = stores.cart.getState();
    cart.setLines(subtractLines(cart.lines, order.lines));
    if (order.voucherId || order.rewardId) cart.setDiscount(undefined);
  }
  stores.checkout.setState({ pendingOrderId: undefined, paymentFailure: order.failureReason });
}
