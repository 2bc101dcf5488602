import { formatTimestamp, type FakeIntent } from '@/dev/airwallex/resources';
import type { GiftCard } from '@/domain/giftCards/types';
import type { Order } from '@/domain/orders/types';
import type { Payment } from '@/domain/payments/types';
import { CURRENCY, toRinggit } from '@/functions/src/services/airwallex/resources';

type Purchase = Pick<Payment, 'id' | 'purpose' | 'userId' | 'amountSen' | 'method' | 'createdAt'>;

function getIntentId(paymentId: string): string {
  return `int_${paymentId}`;
}

function createPayment(purchase: Purchase): Payment {
  const intentId = getIntentId(purchase.id);
  return { ...purchase, status: 'succeeded', intentId, capturedAt: purchase.createdAt };
}

/** One captured payment per charged order and per gift card, so that the seed data reconciles. */
export function createPayments(orders: Order[], giftCards: GiftCard[]): Payment[] {
  const orderPayments = orders
    .filter(({ paidSen }) => paidSen > 0)
    .map(({ id, userId, paidSen: amountSen, paymentMethod: method, createdAt }) =>
      createPayment({ id, purpose: 'order', userId, amountSen, method, createdAt }),
    );
  const giftPayments = giftCards.map(
    ({ id, buyerId: userId, amountSen, createdAt = new Date(0) }) =>
      createPayment({ id, purpose: 'giftCard', userId, amountSen, method: 'card', createdAt }),
  );
  return [...orderPayments, ...giftPayments];
}

/** The fake Airwallex's record of a seed payment. */
export function createCapturedIntent({ id, amountSen, createdAt }: Payment): FakeIntent {
  return {
    id: getIntentId(id),
    request_id: id,
    merchant_order_id: id,
    amount: toRinggit(amountSen),
    captured_amount: toRinggit(amountSen),
    currency: CURRENCY,
    status: 'SUCCEEDED',
    created_at: formatTimestamp(createdAt),
  };
}
