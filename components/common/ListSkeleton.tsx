import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/theme';

import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Card key={rowIndex} style={styles.row}>
          <Skeleton width={48} height={48} borderRadius={radius.input} />
          <View style={styles.lines}>
            <Skeleton width="60%" height={16} />
            <Skeleton width="85%" height={12} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
