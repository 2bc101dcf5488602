import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { radius, spacing } from '@/constants/theme';

const ROW_COUNT = 5;

export function MenuSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      <View style={styles.row}>
        {[72, 96, 104].map((width) => (
          <Skeleton key={width} width={width} height={38} borderRadius={radius.pill} />
        ))}
      </View>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <Card key={rowIndex} padding={spacing.md} style={styles.row}>
          <View style={styles.lines}>
            <Skeleton width="70%" height={16} />
            <Skeleton width="90%" height={12} />
            <Skeleton width="50%" height={20} />
            <Skeleton width="60%" height={16} />
          </View>
          <Skeleton width={108} height={108} borderRadius={radius.input} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: 10, padding: spacing.lg, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lines: { flex: 1, gap: 10 },
});
