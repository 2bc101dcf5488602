import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';
import { TextLink } from './TextLink';

interface SectionHeaderProps {
  title: string;
  size?: 'large' | 'small';
  hint?: string;
  actionLabel?: string;
  onActionPress?: () => void;
}

export function SectionHeader({ title, size = 'large', hint, ...action }: SectionHeaderProps) {
  return (
    <View style={[styles.header, size === 'large' && styles.large]}>
      <Text
        role="heading"
        variant={size === 'large' ? 'section' : 'cardTitle'}
        style={styles.title}
      >
        {title}
      </Text>
      {hint ? <Text variant="secondary">{hint}</Text> : null}
      {action.actionLabel && action.onActionPress ? (
        <TextLink label={action.actionLabel} onPress={action.onActionPress} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  large: { paddingTop: spacing.sm },
  title: { flexShrink: 1 },
});
