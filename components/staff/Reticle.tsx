import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

const RETICLE_SIZE = 230;
const CORNERS_PATH =
  'M2 24V12A10 10 0 0 1 12 2H24 M76 2H88A10 10 0 0 1 98 12V24 M98 76V88A10 10 0 0 1 88 98H76 M24 98H12A10 10 0 0 1 2 88V76';

export function Reticle({ isChecking }: { isChecking: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={RETICLE_SIZE} height={RETICLE_SIZE} viewBox="0 0 100 100">
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={isChecking ? colors.accent : colors.onInverse}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.hint}>
        {isChecking && <Spinner size={16} tone="onInverse" />}
        <Text variant="label" tone="onInverse" align="center" style={styles.hintText}>
          {t(isChecking ? 'staff.scanner.checking' : 'staff.scanner.hint')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
    pointerEvents: 'none',
  },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: colors.scrim,
  },
  hintText: { flexShrink: 1 },
}));
