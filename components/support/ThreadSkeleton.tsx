import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { radius, spacing } from '@/constants/theme';

export function ThreadSkeleton() {
  return (
    <SkeletonGroup style={styles.thread}>
      <Skeleton width="70%" height={68} borderRadius={radius.banner} style={styles.ownMessage} />
      <Skeleton width="80%" height={92} borderRadius={radius.banner} />
      <Skeleton width="45%" height={44} borderRadius={radius.banner} style={styles.ownMessage} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  thread: { gap: spacing.xxl },
  ownMessage: { alignSelf: 'flex-end' },
});
