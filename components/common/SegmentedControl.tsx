import { View } from 'react-native';

import { getHitSlop, radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const SEGMENT_HEIGHT = 38;

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {props.segments.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <ScalePressable
            key={value}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            hitSlop={getHitSlop(SEGMENT_HEIGHT)}
            onPress={() => props.onChange(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              weight="bold"
              align="center"
              tone={isSelected ? 'text' : 'secondaryText'}
            >
              {label}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, isDark }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: 1,
    minHeight: SEGMENT_HEIGHT,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.input - 2,
  },
  selected: {
    backgroundColor: isDark ? colors.inputBorder : colors.surface,
    boxShadow: shadows.card,
  },
}));
