import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DISABLED_OPACITY, getHitSlop, radius } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { playHaptic } from '@/services/haptics';

import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const BUTTON_SIZE = 34;

interface StepperProps {
  /** What is counted, for the accessible names. */
  name: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** At `min`, offers removal, which calls `onChange(min - 1)`. */
  isRemovable?: boolean;
}

export function Stepper({ name, value, min, max, onChange, isRemovable }: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRemoval = Boolean(isRemovable) && value <= min;

  return (
    <View style={styles.stepper}>
      <StepButton
        icon={isRemoval ? 'trash-outline' : 'remove'}
        label={t(isRemoval ? 'common.removeNamed' : 'common.decrease', { name })}
        value={value}
        isDisabled={value <= min && !isRemoval}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="cardTitle" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <StepButton
        icon="add"
        label={t('common.increase', { name })}
        value={value}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

interface StepButtonProps {
  icon: IconName;
  label: string;
  /** VoiceOver speaks the new value after a tap only if the focused button carries it. */
  value: number;
  isDisabled: boolean;
  onPress: () => void;
}

function StepButton({ icon, label, value, isDisabled, onPress }: StepButtonProps) {
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={label}
      aria-valuetext={String(value)}
      disabled={isDisabled}
      hitSlop={getHitSlop(BUTTON_SIZE)}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={18} tone="link" />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A touch outside the parent's bounds is dropped, so the padding makes room for the hit slop.
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: getHitSlop(BUTTON_SIZE),
    margin: -getHitSlop(BUTTON_SIZE),
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  disabled: { opacity: DISABLED_OPACITY },
  value: { minWidth: 30 },
}));
