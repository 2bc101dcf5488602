import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { OrderLinesCard } from '@/components/orders/OrderLinesCard';
import { OrderPlaceholder } from '@/components/orders/OrderPlaceholder';
import { OrderStoreCard } from '@/components/orders/OrderStoreCard';
import { OrderTotalsCard } from '@/components/orders/OrderTotalsCard';
import { ReceiptSummary } from '@/components/orders/ReceiptSummary';
import { RefundCard } from '@/components/orders/RefundCard';
import { ReorderButton } from '@/components/orders/ReorderButton';
import { isFinalStatus } from '@/domain/orders/transitions';
import type { Order } from '@/domain/orders/types';
import { useOrder } from '@/hooks/orders/useOrder';
import { useReorder } from '@/hooks/orders/useReorder';

export function OrderReceiptScreen({ route }: ScreenProps<'OrderReceipt'>) {
  const { t } = useTranslation();
  const { order, query } = useOrder(route.params.orderId);

  if (!order) return <OrderPlaceholder title={t('orders.receipt.title')} query={query} />;
  return <Receipt order={order} />;
}

function Receipt({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reorder = useReorder(order);
  const { id: orderId, status } = order;

  const footer = isFinalStatus(status) ? (
    <ReorderButton reorder={reorder} icon="repeat" />
  ) : (
    <Button
      icon="qr-code-outline"
      label={t('orders.receipt.track')}
      onPress={() => navigation.navigate('OrderTracking', { orderId }, { pop: true })}
    />
  );

  return (
    <Screen title={t('orders.receipt.title')} footer={footer}>
      <ReceiptSummary order={order} />
      {(status === 'cancelled' || status === 'failed') && <RefundCard order={order} />}
      <OrderLinesCard lines={order.lines} />
      <OrderTotalsCard order={order} />
      <OrderStoreCard order={order} />
      <Card padding={0}>
        <ListRow
          icon="chatbubble"
          title={t('orders.receipt.getHelp')}
          onPress={() => navigation.navigate('NewSupportTicket', { orderId })}
        />
      </Card>
    </Screen>
  );
}
