import type { EmptyObject, Endpoint } from '@/domain/common/api';
import type { PaymentMethod } from '@/domain/payments/types';

import type { CartLine, OrderLine, OrderStatus } from './types';

export const MAX_LINE_COUNT = 30;
export const MAX_LINE_QUANTITY = 20;
export const MAX_PENDING_ORDER_COUNT = 5;
export const MAX_CANCEL_REASON_LENGTH = 200;

/** `cancelOrder` takes one of these, which the member reads in their language, or free text. */
export const CANCEL_REASON_CODES = ['outOfStock', 'equipment', 'closing', 'memberAsked'] as const;

export interface PlaceOrderRequest {
  requestId: string;
  storeId: string;
  lines: CartLine[];
  paymentMethod: PaymentMethod;
  expectedPaidSen: number;
  /** Subtotal − discount. */
  expectedTotalSen?: number;
  voucherCode?: string;
  rewardId?: string;
  /** ISO 8601. */
  pickupAt?: string;
}

export interface Handover {
  orderId: string;
  pickupNumber: string;
  customerName?: string;
  lines: OrderLine[];
}

export interface OrdersApi {
  placeOrder: Endpoint<
    PlaceOrderRequest,
    { orderId: string; status: OrderStatus; checkoutUrl?: string }
  >;
  /** Looks up the order that an unanswered `placeOrder` request created, if any. */
  findPlacedOrder: Endpoint<{ requestId: string }, { orderId?: string; status?: OrderStatus }>;
  advanceOrder: Endpoint<{ orderId: string; expectedStatus: OrderStatus }, { status: OrderStatus }>;
  /** On a member's `pendingPayment` order, the result is `failed`, or `paid` if the payment won. */
  cancelOrder: Endpoint<{ orderId: string; reason?: string }, { status: OrderStatus }>;
  /** Makes the member's scheduled order due at once. */
  startOrderNow: Endpoint<{ orderId: string }, EmptyObject>;
  collectOrder: Endpoint<{ qrPayload: string }, Handover>;
  /** Collects a ready order without its QR code. */
  handOverOrder: Endpoint<{ orderId: string }, Handover>;
}

export type OrdersFailureReason =
  | 'storeClosed'
  | 'storeClosing'
  | 'storePaused'
  | 'itemUnavailable'
  | 'invalidSelection'
  | 'invalidPickupTime'
  | 'priceChanged'
  | 'belowMinimumCharge'
  | 'aboveFpxLimit'
  | 'requestIdReused'
  | 'tooManyPendingOrders'
  | 'statusChanged'
  | 'alreadyPreparing'
  | 'notReady'
  | 'wrongStore'
  | 'alreadyCollected'
  | 'invalidCode';
