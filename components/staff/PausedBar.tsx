import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { useCallable } from '@/hooks/common/useCallable';
import { useFailureText } from '@/hooks/common/useFailureText';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { showToast } from '@/state/toastStore';

export function PausedBar({ pausedUntil }: { pausedUntil: Date }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getFailureText = useFailureText();
  const resume = useCallable('resumeOrders', {
    onError: (error) => showToast(getFailureText(error)),
  });

  return (
    <View style={styles.bar}>
      <Text role="alert" variant="label" weight="bold" tone="warning" style={styles.text}>
        {t('staff.pause.pausedUntil', { pausedUntil })}
      </Text>
      <Button
        isCompact
        icon="play"
        variant="contrast"
        label={t('staff.pause.resume')}
        isLoading={resume.isPending}
        onPress={() => resume.mutate({})}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.warningTint,
  },
  text: { flex: 1 },
}));
