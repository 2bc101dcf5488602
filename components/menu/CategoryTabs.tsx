import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ScalePressable } from '@/components/common/ScalePressable';
import { Text } from '@/components/common/Text';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { useCategoryLabel } from '@/hooks/menu/useCategoryLabel';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useReducedMotion } from '@/hooks/theme/useReducedMotion';

/** Scrolling a tab to this offset reveals the tabs after it and keeps the previous one in view. */
const SELECTED_TAB_OFFSET = 96;

interface CategoryTabsProps {
  categories: string[];
  /** Undefined selects the "All" tab. */
  selectedCategory: string | undefined;
  onSelect: (category: string | undefined) => void;
}

export function CategoryTabs({ categories, selectedCategory, onSelect }: CategoryTabsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getCategoryLabel = useCategoryLabel();
  const isReducedMotion = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const tabOffsets = useRef(new Map<string | undefined, number>());

  useEffect(() => {
    const x = Math.max(0, (tabOffsets.current.get(selectedCategory) ?? 0) - SELECTED_TAB_OFFSET);
    scrollRef.current?.scrollTo({ x, animated: !isReducedMotion });
  }, [selectedCategory, isReducedMotion]);

  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {[undefined, ...categories].map((category) => {
          const isSelected = category === selectedCategory;
          return (
            <ScalePressable
              key={category ?? ''}
              role="tab"
              aria-selected={isSelected}
              onLayout={({ nativeEvent }) => tabOffsets.current.set(category, nativeEvent.layout.x)}
              onPress={() => onSelect(category)}
              style={styles.tab}
            >
              <Text
                variant="cardTitle"
                weight={isSelected ? 'bold' : 'semiBold'}
                tone={isSelected ? 'text' : 'secondaryText'}
                style={styles.label}
              >
                {category ? getCategoryLabel(category) : t('menu.allCategories')}
              </Text>
              {isSelected && <View style={styles.indicator} />}
            </ScalePressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  tabs: { paddingHorizontal: spacing.xs },
  tab: { minHeight: MIN_TOUCH_SIZE + 2, justifyContent: 'center', paddingHorizontal: spacing.md },
  label: { fontSize: 15 },
  indicator: {
    position: 'absolute',
    bottom: 0,
    left: spacing.md,
    right: spacing.md,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
