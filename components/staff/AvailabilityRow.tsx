import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { DrinkImage } from '@/components/menu/DrinkImage';
import { spacing } from '@/constants/theme';
import type { MenuItem } from '@/domain/menu/types';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

interface AvailabilityRowProps {
  item: MenuItem;
  isAvailable: boolean;
  onChange(item: MenuItem, isAvailable: boolean): void;
}

export const AvailabilityRow = memo(function AvailabilityRow({
  item,
  isAvailable,
  onChange,
}: AvailabilityRowProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <Card padding={spacing.md} style={styles.row}>
      <DrinkImage
        imageUrl={item.imageUrl}
        tileColor={item.tileColor}
        size={52}
        isGreyed={!isAvailable}
      />
      <View style={styles.text}>
        <Text variant="cardTitle">{item.name}</Text>
        <Badge
          tone={isAvailable ? 'success' : 'error'}
          label={t(isAvailable ? 'staff.soldOut.available' : 'staff.soldOut.soldOut')}
        />
      </View>
      <Switch
        accessible
        aria-label={t('staff.soldOut.switchLabel', { name: item.name })}
        value={isAvailable}
        onValueChange={(value) => onChange(item, value)}
        color={colors.primary}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
});
