import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';

interface OrderHeadingProps {
  order: { pickupNumber: string; customerName?: string };
  trailing?: ReactNode;
}

export function OrderHeading({ order, trailing }: OrderHeadingProps) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="title">
        {order.pickupNumber}
      </Text>
      <Text variant="cardTitle" numberOfLines={2} style={styles.name}>
        {order.customerName}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 72 },
});
