import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { createQrPayload } from '@/domain/orders/qrPayload';
import { useQueueOrders } from '@/hooks/staff/useQueueOrders';
import type { QrScannerProps } from '@/services/camera/types';

/** Replaces the customer's phone in the browser preview: a click presents that order's code. */
export function PickupCodeList({ onScan }: QrScannerProps) {
  const { data: orders = [] } = useQueueOrders();

  return (
    <View style={styles.panel}>
      <Text variant="secondary" tone="onInverseSecondary">
        {orders.length > 0
          ? 'The preview has no camera. Click an order to present its QR code.'
          : 'The preview has no camera. Place an order at this store in another tab, and its QR code is listed here.'}
      </Text>
      <ScrollView horizontal contentContainerStyle={styles.codes}>
        {orders.map((order) => (
          <Button
            key={order.id}
            isCompact
            icon="qr-code"
            variant={order.status === 'ready' ? 'primary' : 'outline'}
            label={`${order.pickupNumber} · ${order.status}`}
            onPress={() => onScan(createQrPayload(order))}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.lg },
  codes: { gap: spacing.sm },
});
