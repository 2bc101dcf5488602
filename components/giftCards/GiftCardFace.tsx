import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { Illustration } from '@/components/common/Illustration';
import { Logo } from '@/components/common/Logo';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useAppTheme } from '@/hooks/theme/useAppTheme';
import { useIsNarrow } from '@/hooks/theme/useIsNarrow';

const ILLUSTRATION_SIZE = 144;
const COMPACT_ILLUSTRATION_SIZE = 108;
const MAX_FONT_SCALE = 1.4;

interface GiftCardFaceProps {
  caption: string;
  amountText: string;
  isCompact?: boolean;
}

export function GiftCardFace({ caption, amountText, isCompact }: GiftCardFaceProps) {
  const styles = useStyles();
  const { gradients } = useAppTheme();
  const hasCompactIllustration = useIsNarrow() || isCompact;

  return (
    <LinearGradient
      colors={gradients.gift}
      start={{ x: 0, y: 0.3 }}
      end={{ x: 1, y: 0.7 }}
      style={styles.card}
    >
      <View style={[styles.circle, hasCompactIllustration && styles.compactCircle]} />
      <View style={styles.text}>
        <Logo size={22} isOnColor />
        <View accessible>
          <Text variant="label" tone="onPrimary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {caption}
          </Text>
          <Text
            variant={isCompact ? 'pageTitle' : 'display'}
            tone="onPrimary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {amountText}
          </Text>
        </View>
      </View>
      <Illustration
        name="giftBox"
        size={hasCompactIllustration ? COMPACT_ILLUSTRATION_SIZE : ILLUSTRATION_SIZE}
      />
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.banner,
    overflow: 'hidden',
    boxShadow: shadows.raised,
  },
  circle: {
    position: 'absolute',
    top: -56,
    right: -76,
    width: 250,
    height: 250,
    borderRadius: radius.pill,
    backgroundColor: colors.overlayLight,
  },
  compactCircle: { right: -120 },
  // It never shrinks: with a long amount, the illustration is clipped and the amount stays whole.
  text: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'space-between', gap: spacing.md },
}));
