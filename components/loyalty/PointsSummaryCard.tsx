import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Illustration } from '@/components/common/Illustration';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import type { Member } from '@/domain/accounts/types';
import { formatInteger, formatSen } from '@/domain/common/money';
import { useMember } from '@/hooks/common/useSession';
import { useRewardProgress } from '@/hooks/loyalty/useRewardProgress';
import { useIsNarrow } from '@/hooks/theme/useIsNarrow';

/** Home's summary of a member's balances, or the sign-in banner for a guest. */
export function PointsSummaryCard() {
  const member = useMember();
  return member ? <MemberSummary member={member} /> : <SignInBanner />;
}

function MemberSummary({ member: { points, giftBalanceSen } }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ratio, caption } = useRewardProgress(points, 'toNamedReward');
  const label = [
    t('loyalty.points.amount', { count: points }),
    caption,
    t('loyalty.points.giftBalance', { balanceSen: giftBalanceSen }),
  ].join(', ');

  return (
    <Card
      aria-label={label}
      onPress={() => navigation.navigate('Tabs', { screen: 'Rewards' })}
      style={styles.card}
    >
      <View style={styles.balances}>
        <View style={styles.balance}>
          <Icon name="star" size={22} tone="star" />
          <Text variant="title">{formatInteger(points)}</Text>
          <Text tone="secondaryText">{t('loyalty.points.unit', { count: points })}</Text>
        </View>
        <View style={styles.balance}>
          <Icon name="wallet-outline" size={18} tone="secondaryText" />
          <Text variant="cardTitle">{formatSen(giftBalanceSen)}</Text>
        </View>
      </View>
      <ProgressBar progress={ratio} label={t('loyalty.points.progress')} />
      <Text variant="secondary">{caption}</Text>
    </Card>
  );
}

function SignInBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();

  return (
    <Card padding={isNarrow ? spacing.lg : spacing.md} style={styles.banner}>
      {!isNarrow && <Illustration name="twoCups" size={56} />}
      <View style={styles.bannerText}>
        <Text variant="cardTitle">{t('loyalty.guest.bannerTitle')}</Text>
        <Text variant="secondary">{t('loyalty.guest.bannerMessage')}</Text>
      </View>
      <Button label={t('common.signIn')} isCompact onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  balances: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  balance: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bannerText: { flex: 1 },
});
