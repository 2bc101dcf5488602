import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailRow } from '@/components/cart/DetailRow';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import type { Order } from '@/domain/orders/types';
import { useDateFormatter } from '@/hooks/common/useLanguage';
import { useStatusText } from '@/hooks/orders/useStatusText';

import { STATUS_APPEARANCE } from './statusAppearance';

/** The start of an order's ID, which is enough for the operator to find it. */
const ORDER_NUMBER_LENGTH = 8;

export function ReceiptSummary({ order }: { order: Order }) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { detail } = useStatusText(order);
  const { status, pickupAt, pointsSpent, pointsEarned } = order;
  const fields = [
    [t('orders.receipt.placedAt'), formatDate(order.createdAt, 'dateTime')],
    [t('orders.receipt.pickupTime'), pickupAt && formatDate(pickupAt, 'dateTime')],
    [t('orders.receipt.orderNumber'), order.id.slice(0, ORDER_NUMBER_LENGTH)],
    [t('orders.pickupNumber'), order.pickupNumber],
    [
      t('orders.receipt.paymentMethod'),
      order.paidSen > 0 && t(`payments.methods.${order.paymentMethod}`),
    ],
    [t('orders.receipt.voucherCode'), order.voucherCode],
    [t('cart.totals.reward'), order.rewardName],
    [t('orders.receipt.pointsSpent'), pointsSpent],
    [t('orders.receipt.pointsEarned'), status === 'collected' && pointsEarned],
  ] as const;

  return (
    <Card padding={14} style={styles.card}>
      <View accessible style={styles.status}>
        <IconTile {...STATUS_APPEARANCE[status]} size={56} isRound />
        <Text variant="section" align="center">
          {t(`orders.statuses.${status}`)}
        </Text>
        <Text variant="secondary" align="center">
          {status === 'collected' ? t('orders.receipt.thanks') : detail}
        </Text>
      </View>
      <Divider isDashed style={styles.divider} />
      {fields.map(([label, value]) =>
        value ? <DetailRow key={label} label={label} value={String(value)} /> : null,
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  status: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  divider: { marginVertical: 6 },
});
