import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { DrinkImage } from '@/components/menu/DrinkImage';
import { spacing } from '@/constants/theme';
import { formatSen } from '@/domain/common/money';
import type { Order } from '@/domain/orders/types';
import { useDateFormatter } from '@/hooks/common/useLanguage';

import { STATUS_APPEARANCE } from './statusAppearance';
import { summarizeLines } from './summarizeLines';

export const PastOrderCard = memo(function PastOrderCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  const { status, refund, lines } = order;
  const title = summarizeLines(t, lines);
  const subtitle = `${order.storeName} · ${formatDate(order.createdAt, 'time')}`;
  const statusText = t(`orders.statuses.${status}`);
  const refundText = refund && t(`orders.refundStatuses.${refund.status}`);
  const totalText = formatSen(order.subtotalSen - order.discountSen);

  return (
    <Card
      padding={spacing.md}
      aria-label={[title, subtitle, statusText, refundText, totalText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('OrderReceipt', { orderId: order.id })}
      style={styles.card}
    >
      <DrinkImage
        imageUrl={lines[0]?.imageUrl}
        tileColor={lines[0]?.tileColor}
        size={68}
        isGreyed={status === 'failed'}
      />
      <View style={styles.text}>
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary">{subtitle}</Text>
        <View style={styles.footer}>
          {refundText ? (
            <Badge
              label={refundText}
              icon="arrow-undo"
              tone={refund.status === 'pending' ? 'warning' : 'neutral'}
            />
          ) : (
            <Badge label={statusText} {...STATUS_APPEARANCE[status]} />
          )}
          <Text variant="label" weight="bold" style={styles.total}>
            {totalText}
          </Text>
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: 6,
  },
  total: { marginLeft: 'auto' },
});
