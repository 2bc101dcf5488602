import { DISABLED_OPACITY, getHitSlop, radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const CHIP_HEIGHT = 38;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  isDisabled?: boolean;
}

export function Chip({ label, isSelected, role = 'checkbox', isDisabled, onPress }: ChipProps) {
  const styles = useStyles();
  const tone = isSelected ? 'onPrimary' : 'text';

  return (
    <ScalePressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      hitSlop={getHitSlop(CHIP_HEIGHT)}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      {isSelected && <Icon name="checkmark" size={15} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1, fontSize: 13 },
}));
