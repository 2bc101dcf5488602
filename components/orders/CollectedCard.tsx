import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { spacing } from '@/constants/theme';
import type { Order } from '@/domain/orders/types';

import { OrderTimeline } from './OrderTimeline';

export function CollectedCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card padding={0}>
      {order.pointsEarned > 0 && (
        <>
          <ListRow
            icon="star"
            iconTone="warning"
            title={t('orders.pointsEarned', { count: order.pointsEarned })}
            subtitle={t('orders.pointsEarnedHint')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Rewards' }, { pop: true })}
          />
          <Divider isDashed />
        </>
      )}
      <View style={styles.timeline}>
        <OrderTimeline order={order} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: spacing.sm, paddingVertical: 14 },
});
