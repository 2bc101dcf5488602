export const PAYMENT_METHODS = ['card', 'applepay', 'fpx', 'tng'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** `unavailable`: Airwallex could not create the intent. */
export type PaymentFailureReason = 'declined' | 'timeout' | 'cancelled' | 'unavailable';

/** The deep link on the payment return page: `petik://payment-return?paymentId=<id>`. */
export const PAYMENT_RETURN_URL = 'petik://payment-return';

/** One per order with `paidSen > 0` and one per gift card, under the same ID. */
export interface Payment {
  id: string;
  purpose: 'order' | 'giftCard';
  userId: string;
  amountSen: number;
  method: PaymentMethod;
  status: 'pending' | 'succeeded' | 'failed';
  failureReason?: PaymentFailureReason;
  intentId?: string;
  createdAt: Date;
  failedAt?: Date;
  /** When the server saw the capture. A `failed` payment that has it also has a `Refund`. */
  capturedAt?: Date;
  /** Present while the intent could still be captured. The payment job queries it. */
  nextCheckAt?: Date;
}

/** `refunds/{paymentId}`: the obligation to return a whole capture to its payment method. */
export interface Refund {
  id: string;
  purpose: Payment['purpose'];
  intentId: string;
  amountSen: number;
  reason: 'orderCancelled' | 'latePayment' | 'amountMismatch';
  status: 'pending' | 'completed';
  attemptCount: number;
  nextAttemptAt: Date;
  /** The Airwallex refunds that completed it. It is pending again if one of them fails. */
  acceptedRefundIds?: string[];
  createdAt: Date;
  completedAt?: Date;
}

/** `refundFailures/{paymentId}`: the operator's report. It is deleted when the refund completes. */
export interface RefundFailure {
  id: string;
  intentId: string;
  amountSen: number;
  cause: string;
}

/** One webhook in `disputes` or `refundEvents`, under the event's ID. */
export interface GatewayEventRecord {
  id: string;
  /** Such as `payment_dispute.requires_response` or `refund.accepted`. */
  name: string;
  /** Airwallex's ID of the dispute or refund. */
  objectId?: string;
  intentId?: string;
  paymentId?: string;
  amountSen?: number;
  status?: string;
  receivedAt: Date;
}
