import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionTile } from '@/components/common/OptionTile';
import { SectionHeader } from '@/components/common/SectionHeader';
import { spacing } from '@/constants/theme';
import { formatSen } from '@/domain/common/money';
import type { Size } from '@/domain/menu/types';

interface SizePickerProps {
  sizes: Size[];
  selectedCode: string;
  onSelect: (sizeCode: string) => void;
}

export function SizePicker({ sizes, selectedCode, onSelect }: SizePickerProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <SectionHeader size="small" title={t('menu.item.size')} />
      <View role="radiogroup" aria-label={t('menu.item.size')} style={styles.tiles}>
        {sizes.map(({ code, label, priceSen }) => (
          <OptionTile
            key={code}
            label={label}
            detail={formatSen(priceSen)}
            isSelected={code === selectedCode}
            onPress={() => onSelect(code)}
            style={styles.tile}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Sized by content and then stretched, so large text wraps the row and not the price.
  tile: { flexBasis: 'auto', flexShrink: 0, minWidth: '30%', maxWidth: '100%', minHeight: 58 },
});
