import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { spacing, type ColorName } from '@/constants/theme';

interface DetailRowProps {
  label: string;
  value: string;
  tone?: ColorName;
}

/** A label and its value on one line, which a screen reader speaks together. */
export function DetailRow({ label, value, tone }: DetailRowProps) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
      <Text tone="secondaryText" style={styles.text}>
        {label}
      </Text>
      <Text variant="label" tone={tone} align="right" style={styles.text}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  text: { flexShrink: 1 },
});
