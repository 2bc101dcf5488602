import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { playHaptic } from '@/services/haptics';

export function ConnectionWarning({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  useEffect(() => playHaptic('error'), []);

  return (
    <View style={styles.warning}>
      <View accessible role="alert" aria-live="assertive" style={styles.text}>
        <Text variant="heading" tone="onPrimary">
          {t('staff.queue.connectionLostTitle')}
        </Text>
        <Text variant="secondary" tone="onPrimary">
          {t('staff.queue.connectionLostMessage')}
        </Text>
      </View>
      <IconButton
        icon="refresh"
        variant="overlay"
        label={t('staff.queue.reconnect')}
        onPress={onRetry}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.danger,
  },
  text: { flex: 1 },
}));
