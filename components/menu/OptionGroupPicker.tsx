import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { SectionHeader } from '@/components/common/SectionHeader';
import { spacing } from '@/constants/theme';
import { formatSen } from '@/domain/common/money';
import { isGroupFull, isSingleChoice } from '@/domain/menu/customization';
import type { OptionGroup } from '@/domain/menu/types';

export function describeChoiceRange(t: TFunction, { min, max }: OptionGroup): string {
  if (min === max) return t('menu.item.chooseExactly', { min });
  if (min > 0) return t('menu.item.chooseBetween', { min, max });
  return max === 1 ? t('menu.item.optional') : t('menu.item.chooseUpTo', { max });
}

interface OptionGroupPickerProps {
  group: OptionGroup;
  choiceIds: string[];
  onToggle: (choiceId: string) => void;
}

export function OptionGroupPicker({ group, choiceIds, onToggle }: OptionGroupPickerProps) {
  const { t } = useTranslation();
  const isRadioGroup = isSingleChoice(group);

  return (
    <View style={styles.section}>
      <SectionHeader size="small" title={group.name} hint={describeChoiceRange(t, group)} />
      <View
        role={isRadioGroup ? 'radiogroup' : 'group'}
        aria-label={group.name}
        style={styles.chips}
      >
        {group.choices.map(({ id, label, priceSen }) => (
          <Chip
            key={id}
            role={isRadioGroup ? 'radio' : 'checkbox'}
            label={priceSen > 0 ? `${label} +${formatSen(priceSen)}` : label}
            isSelected={choiceIds.includes(id)}
            isDisabled={!choiceIds.includes(id) && isGroupFull(group, choiceIds)}
            onPress={() => onToggle(id)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.xs },
});
