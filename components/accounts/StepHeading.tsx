import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';

interface StepHeadingProps {
  title: string;
  message: string;
}

export function StepHeading({ title, message }: StepHeadingProps) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="pageTitle">
        {title}
      </Text>
      <Text tone="secondaryText">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs, marginBottom: spacing.xs } });
