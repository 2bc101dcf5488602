import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

import { Icon, type IconName } from './Icon';
import { STATUS_TONES, type StatusTone } from './statusTones';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: StatusTone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useAppTheme();
  const { fill, content } = STATUS_TONES[tone];

  // The outer row keeps the badge at its content's width inside a column.
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
        {icon && <Icon name={icon} size={12} tone={content} />}
        <Text variant="badge" tone={content} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
