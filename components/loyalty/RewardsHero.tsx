import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Illustration } from '@/components/common/Illustration';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { formatInteger } from '@/domain/common/money';
import { useRewardProgress } from '@/hooks/loyalty/useRewardProgress';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useAppTheme } from '@/hooks/theme/useAppTheme';
import { useIsNarrow } from '@/hooks/theme/useIsNarrow';

function HeroFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { gradients } = useAppTheme();
  const isNarrow = useIsNarrow();

  return (
    <LinearGradient
      colors={gradients.brand}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.frame}
    >
      <View style={[styles.circle, isNarrow && styles.narrowCircle]} />
      <View style={styles.content}>{children}</View>
      <Illustration name="twoCups" size={isNarrow ? 96 : 132} />
    </LinearGradient>
  );
}

export function PointsHero({ points }: { points: number }) {
  const { t } = useTranslation();
  const { ratio, caption } = useRewardProgress(points, 'toNextReward');

  return (
    <HeroFrame>
      <View accessible aria-label={t('loyalty.points.amount', { count: points })}>
        <Text variant="label" tone="onPrimary">
          {t('loyalty.points.yours')}
        </Text>
        <Text variant="display" tone="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
          {formatInteger(points)}
        </Text>
      </View>
      <ProgressBar progress={ratio} label={t('loyalty.points.progress')} isOnPrimary />
      <Text variant="secondary" tone="onPrimary">
        {caption}
      </Text>
    </HeroFrame>
  );
}

export function GuestHero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <HeroFrame>
      <Text role="heading" variant="section" tone="onPrimary">
        {t('loyalty.guest.title')}
      </Text>
      <Text variant="secondary" tone="onPrimary">
        {t('loyalty.guest.message')}
      </Text>
      <Button
        label={t('common.signIn')}
        variant="contrast"
        isCompact
        onPress={() => navigation.navigate('SignIn')}
        style={styles.signIn}
      />
    </HeroFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.banner,
    overflow: 'hidden',
  },
  // It stays behind the illustration: small white text lacks contrast on this colour.
  circle: {
    position: 'absolute',
    top: -70,
    right: -110,
    width: 250,
    height: 250,
    borderRadius: radius.pill,
    backgroundColor: colors.headerCircle,
  },
  narrowCircle: { right: -146 },
  content: { flex: 1, gap: spacing.sm },
  signIn: { alignSelf: 'flex-start', marginTop: spacing.xs },
}));
