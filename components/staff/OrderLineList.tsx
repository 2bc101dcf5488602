import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { listCustomizations } from '@/domain/cart/linePricing';
import type { OrderLine } from '@/domain/orders/types';

const NO_BREAK_SPACE = '\u00a0';

export function OrderLineList({ lines }: { lines: OrderLine[] }) {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {lines.map((line, index) => {
        const { qty, name } = line;
        const sizeLabel = line.sizeLabel.replaceAll(' ', NO_BREAK_SPACE);
        const customizations = listCustomizations(line).join(' · ');
        return (
          <View key={index}>
            <Text variant="cardTitle">{t('staff.card.line', { qty, name, sizeLabel })}</Text>
            {customizations ? (
              <Text variant="label" tone="link">
                {customizations}
              </Text>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
