import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScalePressable } from '@/components/common/ScalePressable';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { QUEUE_STATUSES, type QueueStatus } from '@/domain/orders/types';
import type { QueueColumns } from '@/domain/staff/queue';
import { COLUMN_PADDING, useQueueLayout } from '@/hooks/staff/useQueueLayout';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

const UNKNOWN_COUNT = '–';

interface ColumnTabsProps {
  /** Undefined until the orders have loaded. */
  columns?: QueueColumns;
  selectedStatus: QueueStatus;
  onSelect(status: QueueStatus): void;
}

/** Each column's name and count: tabs on a phone, and headings on a tablet. */
export function ColumnTabs({ columns, selectedStatus, onSelect }: ColumnTabsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isPaged } = useQueueLayout();

  function renderTile(status: QueueStatus) {
    const name = t(`staff.queue.columns.${status}`);
    const orderCount = columns?.[status].length ?? UNKNOWN_COUNT;
    const label = t('staff.queue.columnLabel', { name, orderCount });
    const isSelected = isPaged && status === selectedStatus;
    const tone = isSelected ? 'onAccent' : 'onInverse';
    const content = (
      <>
        <Text variant="title" tone={tone}>
          {orderCount}
        </Text>
        <Text
          variant={isPaged ? 'secondary' : 'heading'}
          weight="semiBold"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          adjustsFontSizeToFit
        >
          {name}
        </Text>
      </>
    );

    return isPaged ? (
      <ScalePressable
        key={status}
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => onSelect(status)}
        style={[styles.tile, isSelected && styles.selected]}
      >
        {content}
      </ScalePressable>
    ) : (
      <View
        key={status}
        accessible
        role="heading"
        aria-label={label}
        style={[styles.tile, styles.heading]}
      >
        {content}
      </View>
    );
  }

  return (
    <View role={isPaged ? 'tablist' : undefined} style={[styles.row, !isPaged && styles.wideRow]}>
      {QUEUE_STATUSES.map(renderTile)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  wideRow: { gap: 2 * COLUMN_PADDING },
  tile: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.input,
    backgroundColor: colors.overlayLight,
  },
  selected: { backgroundColor: colors.accent },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
}));
