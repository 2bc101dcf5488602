import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeLine } from '@/components/cart/describeLine';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { DrinkImage } from '@/components/menu/DrinkImage';
import { spacing } from '@/constants/theme';
import { calculateSubtotalSen } from '@/domain/cart/linePricing';
import { formatSen } from '@/domain/common/money';
import type { OrderLine } from '@/domain/orders/types';
import { useIsNarrow } from '@/hooks/theme/useIsNarrow';

export function OrderLinesCard({ lines, footer }: { lines: OrderLine[]; footer?: ReactNode }) {
  return (
    <Card padding={0}>
      <View style={styles.lines}>
        {lines.map((line, index) => (
          <OrderLineRow key={index} line={line} />
        ))}
      </View>
      {footer}
    </Card>
  );
}

function OrderLineRow({ line }: { line: OrderLine }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const price = (
    <Text variant="label" weight="bold">
      {formatSen(calculateSubtotalSen([line]))}
    </Text>
  );

  return (
    <View accessible style={styles.row}>
      <DrinkImage imageUrl={line.imageUrl} tileColor={line.tileColor} size={52} />
      <View style={styles.text}>
        <Text variant="label" weight="bold">
          {t('orders.lineTitle', { qty: line.qty, name: line.name })}
        </Text>
        <Text variant="secondary">{describeLine(line)}</Text>
        {isNarrow && price}
      </View>
      {!isNarrow && price}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.md, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
