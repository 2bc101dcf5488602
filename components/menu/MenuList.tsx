import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CART_BAR_CLEARANCE } from '@/components/cart/CartBar';
import { EmptyState } from '@/components/common/EmptyState';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { isSoldOut } from '@/domain/menu/availability';
import { filterMenu, type MenuFilter } from '@/domain/menu/browsing';
import type { DietaryTag, MenuItem } from '@/domain/menu/types';
import { usePreferencesStore } from '@/hooks/common/useAppStores';
import { useCategoryLabel } from '@/hooks/menu/useCategoryLabel';

import { MenuItemRow } from './MenuItemRow';
import { StoreStatusNotice } from './StoreStatusNotice';
import { TagFilters } from './TagFilters';

type MenuRow =
  | { kind: 'heading'; key: string; category: string }
  | { kind: 'item'; key: string; item: MenuItem };

function createRows(items: MenuItem[], filter: MenuFilter): MenuRow[] {
  return filterMenu(items, filter).flatMap(({ category, items: sectionItems }) => {
    const itemRows = sectionItems.map((item): MenuRow => ({ kind: 'item', key: item.id, item }));
    const heading: MenuRow = { kind: 'heading', key: `heading/${category}`, category };
    // A selected tab already names the only section.
    return filter.category ? itemRows : [heading, ...itemRows];
  });
}

interface MenuListProps {
  items: MenuItem[];
  filter: MenuFilter;
  onToggleTag: (tag: DietaryTag) => void;
  onClearFilter: () => void;
}

export function MenuList({ items, filter, onToggleTag, onClearFilter }: MenuListProps) {
  const { t } = useTranslation();
  const getCategoryLabel = useCategoryLabel();
  const storeId = usePreferencesStore((preferences) => preferences.selectedStoreId);
  const listRef = useRef<FlashListRef<MenuRow>>(null);
  const rows = useMemo(() => createRows(items, filter), [items, filter]);
  const query = filter.query.trim();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item: row }) =>
        row.kind === 'item' ? (
          <MenuItemRow item={row.item} isSoldOut={isSoldOut(row.item, storeId)} />
        ) : (
          <Text role="heading" variant="section" style={styles.heading}>
            {getCategoryLabel(row.category)}
          </Text>
        )
      }
      ListHeaderComponent={
        <View>
          <StoreStatusNotice style={styles.notice} />
          <TagFilters selectedTags={filter.tags} onToggle={onToggleTag} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          title={query ? t('menu.noMatch.queryTitle', { query }) : t('menu.noMatch.title')}
          message={t(filter.tags.length > 0 ? 'menu.noMatch.tagsMessage' : 'menu.noMatch.message')}
          actionLabel={t('menu.noMatch.action')}
          onActionPress={onClearFilter}
        />
      }
      // Filtering replaces the rows; anchoring to a surviving row would scroll the filters away.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: CART_BAR_CLEARANCE },
  heading: { paddingHorizontal: spacing.lg, paddingTop: 6, paddingBottom: 10 },
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
