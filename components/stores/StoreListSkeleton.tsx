import { View } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

const CARD_COUNT = 3;

export function StoreListSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.list}>
      <Skeleton width={150} height={24} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <View key={index} style={styles.card}>
          <Skeleton width="45%" height={16} />
          <Skeleton width="70%" height={12} />
          <View style={styles.footer}>
            <Skeleton width="40%" height={20} />
            <Skeleton width={100} height={MIN_TOUCH_SIZE} borderRadius={radius.input} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  card: {
    gap: spacing.sm,
    padding: 14,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
