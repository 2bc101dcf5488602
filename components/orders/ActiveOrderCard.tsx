import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { PendingPaymentActions } from '@/components/payments/PendingPaymentActions';
import { radius, spacing } from '@/constants/theme';
import { formatSen } from '@/domain/common/money';
import type { Order } from '@/domain/orders/types';
import { useStatusText } from '@/hooks/orders/useStatusText';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

import { summarizeLines } from './summarizeLines';

export const ActiveOrderCard = memo(function ActiveOrderCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { headline, detail } = useStatusText(order);
  const isReady = order.status === 'ready';
  const openTracking = () => navigation.navigate('OrderTracking', { orderId: order.id });

  if (order.status === 'pendingPayment') {
    return (
      <Card padding={0}>
        <ListRow
          icon="hourglass"
          iconTone="warning"
          title={headline}
          subtitle={`${summarizeLines(t, order.lines)} · ${formatSen(order.paidSen)}`}
          onPress={openTracking}
        />
        <View style={styles.actions}>
          <PendingPaymentActions orderId={order.id} isCompact />
        </View>
      </Card>
    );
  }
  return (
    <Card
      padding={spacing.md}
      aria-label={`${headline}, ${detail}, ${t('orders.pickupNumber')} ${order.pickupNumber}`}
      onPress={openTracking}
      style={[styles.card, isReady && styles.readyCard]}
    >
      <View style={[styles.numberTile, isReady && styles.readyTile]}>
        <Text
          variant="cardTitle"
          weight="extraBold"
          maxFontSizeMultiplier={1.4}
          tone={isReady ? 'ready' : 'onAccent'}
        >
          {order.pickupNumber}
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="label" weight="bold" tone="onInverse">
          {headline}
        </Text>
        <Text variant="secondary" tone={isReady ? 'onPrimary' : 'onInverseSecondary'}>
          {detail}
        </Text>
      </View>
      <Icon name="qr-code-outline" size={22} tone={isReady ? 'onPrimary' : 'inverseLink'} />
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    backgroundColor: colors.inverseSurface,
  },
  readyCard: { backgroundColor: colors.ready },
  numberTile: {
    minWidth: 48,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: colors.accent,
  },
  readyTile: { backgroundColor: colors.onPrimary },
  text: { flex: 1 },
  actions: { paddingHorizontal: 14, paddingBottom: 14 },
}));
