import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { QUEUE_STATUSES } from '@/domain/orders/types';
import { BOARD_PADDING, COLUMN_PADDING, useQueueLayout } from '@/hooks/staff/useQueueLayout';

const CARD_INDEXES = [0, 1, 2];

export function QueueSkeleton() {
  const { columnWidth } = useQueueLayout();
  return (
    <SkeletonGroup style={styles.board}>
      {QUEUE_STATUSES.map((status) => (
        <View key={status} style={[styles.column, { width: columnWidth }]}>
          {CARD_INDEXES.map((index) => (
            <Card key={index} style={styles.card}>
              <Skeleton width="45%" height={26} />
              <Skeleton width="75%" height={16} />
              <Skeleton width="35%" height={14} />
              <Skeleton height={MIN_TOUCH_SIZE} borderRadius={radius.input} />
            </Card>
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, flexDirection: 'row', paddingHorizontal: BOARD_PADDING, overflow: 'hidden' },
  column: { gap: spacing.md, paddingHorizontal: COLUMN_PADDING, paddingTop: spacing.lg },
  card: { gap: spacing.md },
});
