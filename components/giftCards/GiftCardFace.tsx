import { LinearGradient } from 'expo-linear-gradient';
import { useWindowDimensions, View } from 'react-native';

import { Illustration } from '@/components/common/Illustration';
import { Logo } from '@/components/common/Logo';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

const ILLUSTRATION_WIDTH_RATIO = 0.4;
const MAX_ILLUSTRATION_SIZE = 168;

interface GiftCardFaceProps {
  caption: string;
  amountText: string;
  isCompact?: boolean;
}

export function GiftCardFace({ caption, amountText, isCompact }: GiftCardFaceProps) {
  const styles = useStyles();
  const { gradients } = useAppTheme();
  const { width } = useWindowDimensions();
  const illustrationSize = Math.min(MAX_ILLUSTRATION_SIZE, width * ILLUSTRATION_WIDTH_RATIO);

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
          <Text
            variant={isCompact ? 'pageTitle' : 'display'}
            tone="onPrimary"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {amountText}
          </Text>
        </View>
      </View>
      <Illustration name="giftBox" size={illustrationSize * (isCompact ? 0.7 : 1)} />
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
    boxShadow: shadows.raised,
  },
  text: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-between', gap: spacing.md },
}));
