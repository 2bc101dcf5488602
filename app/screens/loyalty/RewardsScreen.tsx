import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextLink } from '@/components/common/TextLink';
import { RewardCatalog } from '@/components/loyalty/RewardCatalog';
import { GuestHero, PointsHero } from '@/components/loyalty/RewardsHero';
import { VoucherSection } from '@/components/loyalty/VoucherSection';
import { REFERRAL_VOUCHER_SEN } from '@/domain/loyalty/referrals';
import { useMember } from '@/hooks/common/useSession';

export function RewardsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();

  return (
    <Screen
      title={t('loyalty.title')}
      navigationIcon="none"
      headerRight={
        member && (
          <TextLink
            label={t('loyalty.history.title')}
            onPress={() => navigation.navigate('BalanceHistory')}
          />
        )
      }
    >
      {member ? <PointsHero points={member.points} /> : <GuestHero />}
      {member && <VoucherSection />}
      <SectionHeader title={t(member ? 'loyalty.rewards.title' : 'loyalty.rewards.guestTitle')} />
      <RewardCatalog points={member?.points} />
      <SectionHeader title={t('loyalty.links.title')} />
      <Card padding={0}>
        <ListRow
          icon="gift"
          title={t('giftCards.title')}
          subtitle={t('loyalty.links.giftCards')}
          onPress={() => navigation.navigate('GiftCards')}
        />
        <Divider />
        <ListRow
          icon="people"
          title={t('loyalty.refer.title')}
          subtitle={t('loyalty.links.refer', { amountSen: REFERRAL_VOUCHER_SEN })}
          onPress={() => navigation.navigate('Refer')}
        />
      </Card>
    </Screen>
  );
}
