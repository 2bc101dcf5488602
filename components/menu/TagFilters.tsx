import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { spacing } from '@/constants/theme';
import { DIETARY_TAGS, type DietaryTag } from '@/domain/menu/types';

interface TagFiltersProps {
  selectedTags: DietaryTag[];
  onToggle: (tag: DietaryTag) => void;
}

export function TagFilters({ selectedTags, onToggle }: TagFiltersProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {DIETARY_TAGS.map((tag) => (
        <Chip
          key={tag}
          label={t(`menu.tags.${tag}`)}
          isSelected={selectedTags.includes(tag)}
          onPress={() => onToggle(tag)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
