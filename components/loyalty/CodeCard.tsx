import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { useCodeSharing } from '@/hooks/loyalty/useCodeSharing';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useIsNarrow } from '@/hooks/theme/useIsNarrow';

const MAX_LARGE_CODE_LENGTH = 10;

/** Shows a referral or gift card code with a button that copies it. */
export function CodeCard({ label, code }: { label: string; code: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { copyCode } = useCodeSharing();
  const longCodeVariant = useIsNarrow() ? 'label' : 'cardTitle';

  return (
    <View style={styles.card}>
      <View style={styles.text}>
        <Text variant="secondary">{label}</Text>
        <Text
          selectable
          variant={code.length > MAX_LARGE_CODE_LENGTH ? longCodeVariant : 'title'}
          weight="extraBold"
          style={styles.code}
        >
          {code}
        </Text>
      </View>
      <IconButton
        icon="copy-outline"
        variant="tint"
        label={t('loyalty.code.copy')}
        onPress={() => copyCode(code)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
  code: { letterSpacing: 0.5 },
}));
