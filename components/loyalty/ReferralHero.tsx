import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Illustration } from '@/components/common/Illustration';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { REFERRAL_VOUCHER_SEN } from '@/domain/loyalty/referrals';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

export function ReferralHero() {
  const { t } = useTranslation();
  const { gradients } = useAppTheme();

  return (
    <LinearGradient colors={gradients.signIn} style={styles.hero}>
      <Illustration name="twoCups" size={140} />
      <Text role="heading" variant="title" align="center">
        {t('loyalty.refer.headline', { amountSen: REFERRAL_VOUCHER_SEN })}
      </Text>
      <Text align="center">{t('loyalty.refer.explanation')}</Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 6, padding: spacing.xl, borderRadius: radius.banner },
});
