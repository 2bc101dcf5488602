import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/theme/useBottomInset';

import { Spinner } from './Spinner';

interface PagedCardListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  label: string;
  isLoadingMore: boolean;
  onEndReached(): void;
}

function CardSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualised list of cards that asks for more near its end. */
export function PagedCardList<Item extends { id: string }>({
  label,
  isLoadingMore,
  ...listProps
}: PagedCardListProps<Item>) {
  const bottomInset = useBottomInset();

  return (
    <FlashList
      {...listProps}
      aria-label={label}
      keyExtractor={({ id }) => id}
      ItemSeparatorComponent={CardSeparator}
      // Otherwise a new first row would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: spacing.lg + bottomInset,
      }}
      ListFooterComponent={<View style={styles.footer}>{isLoadingMore && <Spinner />}</View>}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.sm },
  footer: { alignItems: 'center', paddingTop: spacing.md },
});
