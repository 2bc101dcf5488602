import { View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing, type ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface ButtonColors {
  fill?: ColorName;
  content: ColorName;
}

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'tint', content: 'link' },
  outline: { fill: 'surface', content: 'text' },
  contrast: { fill: 'contrastSurface', content: 'onContrastSurface' },
  danger: { fill: 'danger', content: 'onPrimary' },
  overlay: { fill: 'overlayDark', content: 'onPrimary' },
  text: { content: 'link' },
} satisfies Record<string, ButtonColors>;

/** Keeps a label and its amount on one line. */
const AMOUNT_MAX_FONT_SCALE = 1.5;

type ButtonVariant = keyof typeof VARIANT_COLORS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A formatted total, shown in a badge at the trailing edge. */
  amount?: string;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button and is shown above it. */
  disabledReason?: string;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return VARIANT_COLORS[variant];
  return { fill: variant === 'text' ? undefined : 'surfaceMuted', content: 'secondaryText' };
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', icon, amount, isCompact, isLoading, disabledReason } = props;
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isDisabled = Boolean(props.isDisabled || disabledReason);
  const { fill, content } = getButtonColors(variant, isDisabled);

  return (
    <View style={[styles.container, props.style]}>
      {disabledReason ? (
        <Text variant="secondary" align="center" aria-live="polite">
          {disabledReason}
        </Text>
      ) : null}
      <ScalePressable
        aria-label={props['aria-label'] ?? (amount ? `${label}, ${amount}` : label)}
        aria-busy={isLoading}
        disabled={isDisabled || isLoading}
        onPress={() => props.onPress()}
        style={[
          styles.button,
          isCompact && styles.compact,
          variant === 'outline' && styles.outline,
          Boolean(amount) && styles.withAmount,
          fill && { backgroundColor: colors[fill] },
        ]}
      >
        <View style={styles.content}>
          {isLoading && <Spinner size={18} tone={content} />}
          {icon && !isLoading && <Icon name={icon} size={isCompact ? 17 : 20} tone={content} />}
          <Text
            variant={isCompact ? 'label' : 'cardTitle'}
            weight="bold"
            tone={content}
            align={amount ? 'left' : 'center'}
            maxFontSizeMultiplier={amount ? AMOUNT_MAX_FONT_SCALE : 2}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        {amount ? (
          <View style={[styles.amount, !isDisabled && styles.enabledAmount]}>
            <Text variant="cardTitle" tone={content} maxFontSizeMultiplier={AMOUNT_MAX_FONT_SCALE}>
              {amount}
            </Text>
          </View>
        ) : null}
      </ScalePressable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, borderRadius: radius.input },
  outline: { borderWidth: 1, borderColor: colors.inputBorder },
  withAmount: { justifyContent: 'space-between', paddingLeft: spacing.lg, paddingRight: 10 },
  content: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  amount: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: 10 },
  enabledAmount: { backgroundColor: colors.overlayDark },
}));
