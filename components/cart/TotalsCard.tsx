import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { formatSen } from '@/domain/common/money';
import type { OrderTotals } from '@/domain/orders/types';

import { DetailRow } from './DetailRow';

interface TotalsCardProps {
  totals: OrderTotals;
  /** Whether the discount comes from a reward and not from a voucher. */
  isReward: boolean;
  totalLabel: string;
  totalHint?: string;
  footnote?: string;
}

export function TotalsCard({ totals, isReward, totalLabel, totalHint, footnote }: TotalsCardProps) {
  const { t } = useTranslation();
  const { subtotalSen, discountSen, giftAppliedSen, paidSen } = totals;

  return (
    <Card padding={14} style={styles.card}>
      <DetailRow label={t('cart.totals.subtotal')} value={formatSen(subtotalSen)} />
      {discountSen > 0 && (
        <DetailRow
          label={t(isReward ? 'cart.totals.reward' : 'cart.totals.voucher')}
          value={formatSen(-discountSen)}
          tone="success"
        />
      )}
      {giftAppliedSen > 0 && (
        <DetailRow
          label={t('cart.totals.giftBalance')}
          value={formatSen(-giftAppliedSen)}
          tone="success"
        />
      )}
      <Divider style={styles.divider} />
      <View accessible style={styles.total}>
        <View style={styles.totalLabel}>
          <Text variant="cardTitle">{totalLabel}</Text>
          {totalHint ? <Text variant="secondary">{totalHint}</Text> : null}
        </View>
        <Text variant="section">{formatSen(paidSen)}</Text>
      </View>
      {footnote ? <Text variant="caption">{footnote}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  divider: { marginVertical: spacing.xs },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  totalLabel: { flexShrink: 1 },
});
