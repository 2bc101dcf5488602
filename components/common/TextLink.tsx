import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, type ColorName } from '@/constants/theme';

import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  tone?: ColorName;
}

/** An inline text action. Its touch target overflows the line without adding to its size. */
export function TextLink({ label, onPress, tone = 'link' }: TextLinkProps) {
  return (
    <ScalePressable aria-label={label} onPress={() => onPress()} style={styles.link}>
      <Text variant="label" weight="bold" tone={tone}>
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  link: { minWidth: MIN_TOUCH_SIZE, padding: spacing.md, margin: -spacing.md },
});
