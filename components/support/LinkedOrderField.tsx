import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { Notice } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import type { Order } from '@/domain/orders/types';
import { useOrder } from '@/hooks/orders/useOrder';
import { useLinkableOrders } from '@/hooks/support/useLinkableOrders';

import { OrderSummaryRow } from './OrderSummaryRow';

interface LinkedOrderFieldProps {
  orderId?: string;
  onChange: (orderId?: string) => void;
}

export function LinkedOrderField({ orderId, onChange }: LinkedOrderFieldProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectOrder(selectedOrderId: string) {
    setIsSheetVisible(false);
    onChange(selectedOrderId);
  }

  return (
    <Card padding={0}>
      {orderId ? (
        <SelectedOrder orderId={orderId} onRemove={() => onChange(undefined)} />
      ) : (
        <ListRow
          icon="link"
          title={t('support.linkOrder')}
          subtitle={t('support.linkOrderHint')}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('support.recentOrders')}
        onClose={() => setIsSheetVisible(false)}
      >
        <RecentOrders onSelect={selectOrder} />
      </BottomSheet>
    </Card>
  );
}

function SelectedOrder({ orderId, onRemove }: { orderId: string; onRemove: () => void }) {
  const { t } = useTranslation();
  const { order } = useOrder(orderId);
  return (
    <OrderSummaryRow
      order={order}
      trailing={
        <IconButton
          icon="close"
          variant="plain"
          label={t('support.unlinkOrder')}
          onPress={onRemove}
        />
      }
    />
  );
}

interface OrderListProps {
  orders: Order[];
  onSelect: (orderId: string) => void;
}

/** Mounts with the sheet, so that a form that links no order reads none. */
function RecentOrders({ onSelect }: Pick<OrderListProps, 'onSelect'>) {
  return (
    <QueryContent query={useLinkableOrders()} skeleton={<ListSkeleton rowCount={2} />}>
      {(orders) => <OrderList orders={orders} onSelect={onSelect} />}
    </QueryContent>
  );
}

function OrderList({ orders, onSelect }: OrderListProps) {
  const { t } = useTranslation();
  if (orders.length === 0) return <Notice message={t('support.noOrders')} />;
  return (
    <View style={styles.list}>
      {orders.map((order, index) => (
        <Fragment key={order.id}>
          {index > 0 && <Divider />}
          <OrderSummaryRow order={order} onPress={() => onSelect(order.id)} />
        </Fragment>
      ))}
    </View>
  );
}

// The rows have their own padding.
const styles = StyleSheet.create({ list: { marginHorizontal: -14 } });
