export const PAYMENT_METHODS = ['card', 'applepay', 'fpx', 'tng'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export type PaymentFailureReason = 'declined' | 'timeout' | 'cancelled';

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
}
