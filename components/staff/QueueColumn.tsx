import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { ScrollArea } from '@/components/common/ScrollArea';
import type { IllustrationName } from '@/constants/illustrations';
import { spacing } from '@/constants/theme';
import type { QueueStatus } from '@/domain/orders/types';
import type { QueueEntry } from '@/domain/staff/queue';
import { COLUMN_PADDING } from '@/hooks/staff/useQueueLayout';

import { QueueCard, type QueueCardActions } from './QueueCard';

const EMPTY_ILLUSTRATIONS: Record<QueueStatus, IllustrationName> = {
  paid: 'fruitGroup',
  preparing: 'emptyCup',
  ready: 'twoCups',
};

/** FlashList's default would scroll an order that joins the top of the column out of view. */
const UNANCHORED_SCROLL = { disabled: true };

interface QueueColumnProps {
  status: QueueStatus;
  entries: QueueEntry[];
  actions: QueueCardActions;
}

function getEntryId({ id }: QueueEntry): string {
  return id;
}

export function QueueColumn({ status, entries, actions }: QueueColumnProps) {
  const { t } = useTranslation();
  const renderCard = useCallback(
    ({ item }: ListRenderItemInfo<QueueEntry>) => <QueueCard entry={item} actions={actions} />,
    [actions],
  );

  if (entries.length === 0) {
    return (
      <ScrollArea>
        <EmptyState
          illustration={EMPTY_ILLUSTRATIONS[status]}
          title={t(`staff.queue.empty.${status}.title`)}
          message={t(`staff.queue.empty.${status}.message`)}
        />
      </ScrollArea>
    );
  }
  return (
    <FlashList
      data={entries}
      keyExtractor={getEntryId}
      renderItem={renderCard}
      maintainVisibleContentPosition={UNANCHORED_SCROLL}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: COLUMN_PADDING, paddingTop: spacing.lg },
});
