import { View } from 'react-native';

import type { IllustrationName } from '@/constants/illustrations';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

import { Button } from './Button';
import { Illustration } from './Illustration';
import { Text } from './Text';

export interface EmptyStateContent {
  illustration?: IllustrationName;
  title: string;
  message: string;
}

interface EmptyStateProps extends EmptyStateContent {
  actionLabel?: string;
  onActionPress?: () => void;
}

export function EmptyState({
  illustration = 'emptyCup',
  title,
  message,
  ...action
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.outerCircle}>
        <View style={styles.innerCircle} />
        <Illustration name={illustration} size={168} />
      </View>
      <Text role="heading" variant="section" align="center">
        {title}
      </Text>
      <Text tone="secondaryText" align="center" style={styles.message}>
        {message}
      </Text>
      {action.actionLabel && action.onActionPress ? (
        <Button
          label={action.actionLabel}
          onPress={action.onActionPress}

          style={styles.action}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  outerCircle: {
    width: 196,
    height: 196,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  innerCircle: {
    position: 'absolute',
    width: 148,
    height: 148,
    borderRadius: radius.pill,
    backgroundColor: colors.tintStrong,
  },
  message: { maxWidth: 300 },
  action: { minWidth: 180, maxWidth: '100%', marginTop: spacing.lg },
}));
