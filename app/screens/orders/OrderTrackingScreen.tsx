import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { OrderPlaceholder } from '@/components/orders/OrderPlaceholder';
import { OrderTracker } from '@/components/orders/OrderTracker';
import { useOrder } from '@/hooks/orders/useOrder';

export function OrderTrackingScreen({ route }: ScreenProps<'OrderTracking'>) {
  const { t } = useTranslation();
  const { order, query } = useOrder(route.params.orderId);

  if (!order) return <OrderPlaceholder title={t('orders.trackingTitle')} query={query} />;
  return <OrderTracker key={order.id} order={order} />;
}
