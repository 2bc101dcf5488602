import { View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import type { Handover } from '@/domain/orders/api';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

import { OrderHeading } from './OrderHeading';
import { OrderLineList } from './OrderLineList';

/** The number, name and drinks that staff check before an order leaves the queue. */
export function OrderSummary({ order }: { order: Omit<Handover, 'orderId'> }) {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <OrderHeading order={order} />
      <OrderLineList lines={order.lines} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    alignSelf: 'stretch',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
}));
