import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { addMilliseconds, getMalaysianDate } from '@/domain/common/time';
import { CANCEL_REASON_CODES } from '@/domain/orders/api';
import type { Order, OrderStatus } from '@/domain/orders/types';
import { PAYMENT_TIMEOUT_MS } from '@/domain/payments/limits';
import { useNow } from '@/hooks/common/useNow';

/** `scheduled` is a paid order that is not due yet. */
export type OrderPhase = OrderStatus | 'scheduled';

export function describePickupTime(t: TFunction, pickupAt: Date, now: Date): string {
  const isTomorrow = getMalaysianDate(pickupAt) > getMalaysianDate(now);
  return t(isTomorrow ? 'cart.pickup.tomorrow' : 'cart.pickup.today', { at: pickupAt });
}

function describeCancellation(t: TFunction, { cancellation }: Order): string {
  if (cancellation?.by === 'member') return t('orders.details.cancelledByMember');
  if (cancellation?.by !== 'staff') return t('orders.details.cancelledBySystem');
  const reasonCode = CANCEL_REASON_CODES.find((code) => code === cancellation.reason);
  const reason = reasonCode ? t(`orders.cancelReasons.${reasonCode}`) : cancellation.reason;
  return t('orders.details.cancelledByStaff', { reason });
}

function describePhase(t: TFunction, order: Order, phase: OrderPhase, now: Date): string {
  const { readyEta, pickupAt } = order;
  if (phase === 'scheduled' && pickupAt) return describePickupTime(t, pickupAt, now);
  switch (order.status) {
    case 'pendingPayment':
      return t('payments.payBy', { at: addMilliseconds(order.createdAt, PAYMENT_TIMEOUT_MS) });
    case 'paid':
    case 'preparing':
      return readyEta && readyEta > now
        ? t('orders.details.readyAt', { at: readyEta })
        : t('orders.details.almostReady');
    case 'ready':
      return t('orders.details.readyAtStore', { name: order.storeName });
    case 'collected':
      return t('orders.details.collected', { name: order.storeName });
    case 'failed':
      return t(`payments.failures.${order.failureReason ?? 'declined'}`);
    case 'cancelled':
      return describeCancellation(t, order);
  }
}

function describeQueuePosition(t: TFunction, { status, ordersAhead }: Order): string | undefined {
  if (status !== 'paid' || ordersAhead === undefined) return undefined;
  return ordersAhead > 0
    ? t('orders.ordersAhead', { count: ordersAhead })
    : t('orders.nextInQueue');
}

/** What is happening to `order`, in the member's words. */
export function useStatusText(order: Order) {
  const { t } = useTranslation();
  const now = useNow();
  // The server sets `ordersAhead` when the order comes due, so the phone's clock has no say.
  const isScheduled = order.status === 'paid' && order.pickupAt && order.ordersAhead === undefined;
  const phase: OrderPhase = isScheduled ? 'scheduled' : order.status;

  return {
    phase,
    headline: t(`orders.headlines.${phase}`),
    detail: describePhase(t, order, phase, now),
    queuePosition: describeQueuePosition(t, order),
  };
}

export type StatusText = ReturnType<typeof useStatusText>;
