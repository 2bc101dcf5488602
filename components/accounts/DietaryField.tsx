import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { DIETARY_TAGS, type DietaryTag } from '@/domain/menu/types';

interface DietaryFieldProps {
  value: string[];
  onChange: (tags: DietaryTag[]) => void;
}

export function DietaryField({ value, onChange }: DietaryFieldProps) {
  const { t } = useTranslation();

  function toggleTag(toggledTag: DietaryTag) {
    onChange(DIETARY_TAGS.filter((tag) => value.includes(tag) !== (tag === toggledTag)));
  }

  return (
    <View style={styles.field}>
      <SectionHeader title={t('profile.details.dietaryLabel')} size="small" />
      <View style={styles.chips}>
        {DIETARY_TAGS.map((tag) => (
          <Chip
            key={tag}
            label={t(`menu.tags.${tag}`)}
            isSelected={value.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </View>
      <Text variant="secondary">{t('profile.details.dietaryHint')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
