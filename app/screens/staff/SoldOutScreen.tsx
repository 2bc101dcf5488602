import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { ListContent } from '@/components/common/ListContent';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { AvailabilityRow } from '@/components/staff/AvailabilityRow';
import { SearchResultList } from '@/components/staff/SearchResultList';
import { spacing } from '@/constants/theme';
import { filterMenu } from '@/domain/menu/browsing';
import { useMenuQuery } from '@/hooks/common/useCatalog';
import { useOfferedItems } from '@/hooks/menu/useOfferedItems';
import { useItemAvailability } from '@/hooks/staff/useItemAvailability';

export function SoldOutScreen() {
  const { t } = useTranslation();
  const menuQuery = useMenuQuery();
  const { items = [] } = useOfferedItems();
  const { isItemAvailable, setAvailability } = useItemAvailability();
  const [searchText, setSearchText] = useState('');
  const [segment, setSegment] = useState<'all' | 'soldOut'>('all');

  const soldOutItems = items.filter((item) => !isItemAvailable(item));
  const sections = filterMenu(segment === 'all' ? items : soldOutItems, {
    query: searchText,
    tags: [],
  });
  const emptyReason = searchText.trim() ? 'noMatch' : 'none';

  function showAllItems() {
    setSearchText('');
    setSegment('all');
  }

  return (
    <Screen title={t('staff.soldOut.title')} body="fixed">
      <View style={styles.section}>
        <Text tone="secondaryText">{t('staff.soldOut.hint')}</Text>
        <SearchField
          hasBorder
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('staff.soldOut.search')}
        />
        <SegmentedControl
          value={segment}
          onChange={setSegment}
          segments={[
            { value: 'all', label: t('staff.soldOut.all') },
            {
              value: 'soldOut',
              label: t('staff.soldOut.soldOutCount', { itemCount: soldOutItems.length }),
            },
          ]}
        />
      </View>
      <ListContent query={menuQuery}>
        {() => (
          <SearchResultList
            rows={sections.flatMap((section) => section.items)}
            renderRow={(item) => (
              <AvailabilityRow
                item={item}
                isAvailable={isItemAvailable(item)}
                onChange={setAvailability}
              />
            )}
            emptyState={
              <EmptyState
                illustration={emptyReason === 'none' ? 'fruitGroup' : 'emptyCup'}
                title={t(`staff.soldOut.${emptyReason}Title`)}
                message={t(`staff.soldOut.${emptyReason}Message`)}
                actionLabel={t('staff.soldOut.showAll')}
                onActionPress={showAllItems}
              />
            }
          />
        )}
      </ListContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
