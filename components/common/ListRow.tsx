import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/theme/useIsLargeText';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import type { StatusTone } from './statusTones';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: StatusTone;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron with a text action. */
  actionLabel?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, value, actionLabel, trailing, onPress, isDestructive } = props;
  const isLargeText = useIsLargeText();

  const details = (
    <>
      {value ? (
        <Text tone="secondaryText" style={!isLargeText && styles.trailingValue}>
          {value}
        </Text>
      ) : null}
      {actionLabel ? (
        <Text variant="label" weight="bold" tone="link">
          {actionLabel}
        </Text>
      ) : null}
    </>
  );
  const content = (
    <>
      {props.leading}
      {icon && <IconTile icon={icon} tone={isDestructive ? 'error' : props.iconTone} />}
      <View style={styles.text}>
        <Text variant="cardTitle" tone={isDestructive ? 'error' : 'text'} style={styles.title}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {isLargeText && details}
      </View>
      {!isLargeText && details}
      {trailing}
      {onPress && !actionLabel && !trailing && (
        <Icon name="chevron-forward" size={18} tone="secondaryText" />
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={[title, subtitle, value, actionLabel].filter(Boolean).join(', ')}
      disabled={props.isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, (pressed || props.isDisabled) && styles.dimmed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  dimmed: { opacity: DISABLED_OPACITY },
  text: { flex: 1 },
  title: { fontSize: 15 },
  trailingValue: { maxWidth: '45%', textAlign: 'right' },
});
