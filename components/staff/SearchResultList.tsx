import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { ScrollArea } from '@/components/common/ScrollArea';
import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/theme/useBottomInset';

interface SearchResultListProps<Row> {
  rows: Row[];
  renderRow(row: Row): ReactElement;
  emptyState: ReactElement;
}

/** A list below a search field. Its rows take taps while the keyboard is open. */
export function SearchResultList<Row extends { id: string }>({
  rows,
  renderRow,
  emptyState,
}: SearchResultListProps<Row>) {
  const paddingBottom = useBottomInset() + spacing.lg;

  if (rows.length === 0) {
    return <ScrollArea>{emptyState}</ScrollArea>;
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderRow(item)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom,
      }}
    />
  );
}
