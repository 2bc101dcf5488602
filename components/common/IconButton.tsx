import { View, type StyleProp, type ViewStyle } from 'react-native';

import {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  type ColorName,
} from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const ICON_TONES = {
  surface: 'text',
  overlay: 'onPrimary',
  tint: 'link',
  muted: 'text',
  primary: 'onPrimary',
  plain: 'secondaryText',
} satisfies Record<string, ColorName>;

const MAX_BADGE_COUNT = 9;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_TONES;
  tone?: ColorName;
  isRound?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ variant = 'surface', badgeCount = 0, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={props.label}

      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        styles[variant],
        props.isRound && styles.round,
        props.isDisabled && styles.disabled,
        props.style,
      ]}
    >
      <Icon name={props.icon} size={22} tone={props.tone ?? ICON_TONES[variant]} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="badge" tone="onAccent" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.raised },
  overlay: { backgroundColor: colors.overlayLight },
  tint: { backgroundColor: colors.tint },
  muted: { backgroundColor: colors.surfaceMuted },
  primary: { backgroundColor: colors.primary },
  plain: {},
  round: { borderRadius: radius.pill },
  disabled: { opacity: DISABLED_OPACITY },
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.progressOnPrimary,
  },
}));
