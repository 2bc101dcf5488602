import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

interface PaymentProgressProps {
  step: 'opening' | 'confirming';
  onBackToPage?: () => void;
}

/** Covers its parent while the payment page loads or the result is awaited. */
export function PaymentProgress({ step, onBackToPage }: PaymentProgressProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.cover]}
      contentContainerStyle={styles.content}
    >
      <View style={styles.circle}>
        <Spinner size={40} tone="link" />
      </View>
      <Text role="heading" variant="section" align="center" aria-live="polite">
        {t(`payments.${step}.title`)}
      </Text>
      <Text tone="secondaryText" align="center" style={styles.message}>
        {t(`payments.${step}.message`)}
      </Text>
      {onBackToPage && (
        <Button variant="text" label={t('payments.backToPage')} onPress={onBackToPage} />
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  circle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  message: { maxWidth: 300 },
}));
