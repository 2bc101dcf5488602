import type { ItemSelection } from '@/domain/menu/types';
import type { PaymentFailureReason, PaymentMethod } from '@/domain/payments/types';

export type OrderStatus =
  'pendingPayment' | 'paid' | 'preparing' | 'ready' | 'collected' | 'failed' | 'cancelled';

export const QUEUE_STATUSES = ['paid', 'preparing', 'ready'] as const;
export type QueueStatus = (typeof QUEUE_STATUSES)[number];

export interface CartLine extends ItemSelection {
  qty: number;
}

/** A cart line with the names and prices that applied when it was priced. */
export interface OrderLine extends CartLine {
  unitSen: number;
  sizePriceSen: number;
  name: string;
  category: string;
  sizeLabel: string;
  choiceLabels: string[];
  addOns: { choiceId: string; qty: number; label: string }[];
  imageUrl?: string;
  tileColor?: string;
}

export interface OrderTotals {
  subtotalSen: number;
  discountSen: number;
  giftAppliedSen: number;
  paidSen: number;
}

export interface Order extends OrderTotals {
  id: string;
  userId: string;
  /** For the staff queue. Removed when the member's data is deleted. */
  customerName?: string;
  storeId: string;
  storeName: string;
  storeAddress: string;
  lines: OrderLine[];
  voucherId?: string;
  voucherCode?: string;
  rewardId?: string;
  rewardName?: string;
  pointsSpent?: number;
  status: OrderStatus;
  /**
   * True from placement until the order is collected, failed or cancelled, or has been `ready`
   * three hours past its pickup time. The staff queue and the member's active orders query it.
   */
  isActive: boolean;
  /** The Airwallex payment intent ID. */
  paymentRef?: string;
  paymentMethod: PaymentMethod;
  qrToken: string;
  /** Credited when the order is collected. */
  pointsEarned: number;
  /** Three digits, assigned when the order is paid. */
  pickupNumber?: string;
  /** The slot that the member chose. Absent for "now", and removed by "Start my drink now". */
  pickupAt?: Date;
  /** When staff should start: the payment time, or `prepMinutes` before `pickupAt`. */
  dueAt?: Date;
  readyEta?: Date;
  /** Due `paid` and `preparing` orders that precede this one at its store. */
  ordersAhead?: number;
  /** The store's `prepMinutes` at placement. */
  prepMinutes?: number;
  /** While `paid`: when the order comes due or its `readyEta` passes. The queue job queries it. */
  nextEstimateAt?: Date;
  /** Hash of the `placeOrder` payload, which detects a reused `requestId`. */
  requestHash?: string;
  failureReason?: PaymentFailureReason;
  cancellation?: { by: 'member' | 'staff' | 'system'; reason?: string };
  /** Present once money is owed back to the payment method. */
  refund?: { amountSen: number; status: 'pending' | 'completed' };
  handover?: { staffId: string; method: 'scan' | 'manual' };
  createdAt: Date;
  statusTimes: Partial<Record<OrderStatus, Date>>;
}

/** `storeQueues/{storeId}`: public, recomputed from the store's orders. Absent means empty. */
export interface StoreQueue {
  id: string;
  /** Due `paid` and `preparing` orders. */
  orderCount: number;
}
