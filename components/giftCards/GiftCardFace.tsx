import { LinearGradient } from 'expo-linear-gradient';
import { useWindowDimensions, View } from 'react-native';

import { Illustration } from '@/components/common/Illustration';
import { Logo } from '@/components/common/Logo';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

const ILLUSTRATION_SIZE = 156;
const COMPACT_ILLUSTRATION_SIZE = 108;
const MIN_WIDTH_FOR_FULL_ILLUSTRATION = 360;

interface GiftCardFaceProps {
  caption: string;
  amountText: string;
  isCompact?: boolean;
}

export function GiftCardFace({ caption, amountText, isCompact }: GiftCardFaceProps) {
  const styles = useStyles();
  const { gradients } = useAppTheme();
  const { width } = useWindowDimensions();
  const hasCompactIllustration = isCompact || width < MIN_WIDTH_FOR_FULL_ILLUSTRATION;

  return (
    <LinearGradient
      colors={gradients.gift}
      start={{ x: 0, y: 0.3 }}
      end={{ x: 1, y: 0.7 }}
      style={styles.card}
    >
      <View style={styles.text}>
        <Logo size={22} isOnColor />
        <View accessible>
          <Text variant="label" tone="onPrimary">
            {caption}
          </Text>
          <Text variant={isCompact ? 'pageTitle' : 'display'} tone="onPrimary">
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

const useStyles = createThemedStyles(({ shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.banner,
    overflow: 'hidden',
    boxShadow: shadows.raised,
  },
  // It never shrinks: with large text, the illustration is clipped and the amount stays whole.
  text: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'space-between', gap: spacing.md },
}));
