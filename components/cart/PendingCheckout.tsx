import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { OrderLinesCard } from '@/components/orders/OrderLinesCard';
import { OrderStoreCard } from '@/components/orders/OrderStoreCard';
import { OrderTotalsCard } from '@/components/orders/OrderTotalsCard';
import { PendingPaymentActions } from '@/components/payments/PendingPaymentActions';
import type { Order } from '@/domain/orders/types';
import { useStatusText } from '@/hooks/orders/useStatusText';

/** Replaces the form while the cart's order awaits payment, so the cart cannot be ordered twice. */
export function PendingCheckout({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { detail } = useStatusText(order);

  return (
    <Screen title={t('cart.title')} footer={<PendingPaymentActions orderId={order.id} />}>
      <Notice tone="warning" icon="hourglass" title={t('cart.pendingTitle')} message={detail} />
      <OrderStoreCard order={order} />
      <OrderLinesCard lines={order.lines} />
      <OrderTotalsCard order={order} />
    </Screen>
  );
}
