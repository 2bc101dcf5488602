import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeLine } from '@/components/cart/describeLine';
import { Card } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Text } from '@/components/common/Text';
import { DrinkImage } from '@/components/menu/DrinkImage';
import { spacing } from '@/constants/theme';
import { formatSen } from '@/domain/common/money';
import type { Order } from '@/domain/orders/types';
import { useRecentOrders } from '@/hooks/orders/useOrderHistory';
import { useReorder } from '@/hooks/orders/useReorder';
import { useIsNarrow } from '@/hooks/theme/useIsNarrow';

import { ReorderButton } from './ReorderButton';
import { summarizeLines } from './summarizeLines';

/** Home's offer to repeat the last collected order. Renders nothing until there is one. */
export function ReorderCard() {
  const { data: [lastOrder] = [] } = useRecentOrders();
  return lastOrder ? <LastOrderSection order={lastOrder} /> : null;
}

function LastOrderSection({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const reorder = useReorder(order);
  const [firstLine] = order.lines;

  return (
    <>
      <SectionHeader title={t('orders.reorder.sectionTitle')} />
      <Card padding={10} style={[styles.card, !isNarrow && styles.row]}>
        <View accessible style={[styles.row, styles.summary]}>
          <DrinkImage imageUrl={firstLine?.imageUrl} tileColor={firstLine?.tileColor} size={62} />
          <View style={styles.text}>
            <Text variant="label" weight="bold" numberOfLines={2}>
              {summarizeLines(t, order.lines)}
            </Text>
            <Text variant="secondary" numberOfLines={1}>
              {firstLine && describeLine(firstLine)}
            </Text>
            {reorder.plan?.lines.length ? (
              <Text variant="label" weight="bold">
                {formatSen(reorder.plan.subtotalSen)}
              </Text>
            ) : null}
          </View>
        </View>
        <ReorderButton reorder={reorder} isCompact />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexGrow: 1, flexShrink: 1, gap: spacing.md },
  text: { flex: 1 },
});
