import { View } from 'react-native';

import { getHitSlop, radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useIsNarrow } from '@/hooks/theme/useIsNarrow';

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
  const sizing = useIsNarrow() ? styles.contentWidth : styles.equalWidth;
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
            style={[styles.segment, sizing, isSelected && styles.selected]}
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
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    minHeight: SEGMENT_HEIGHT,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.input - 2,
  },
  equalWidth: { flex: 1 },
  // Large text wraps the row of segments, not a word inside one.
  contentWidth: { flexGrow: 1, maxWidth: '100%' },
  selected: {
    backgroundColor: isDark ? colors.inputBorder : colors.surface,
    boxShadow: shadows.card,
  },
}));
