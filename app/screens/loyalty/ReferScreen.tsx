import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { PagedCardList } from '@/components/common/PagedCardList';
import { Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { CodeCard } from '@/components/loyalty/CodeCard';
import { ReferralHero } from '@/components/loyalty/ReferralHero';
import { ReferralRow } from '@/components/loyalty/ReferralRow';
import { ReferralSteps } from '@/components/loyalty/ReferralSteps';
import { SectionFallback } from '@/components/loyalty/SectionFallback';
import { spacing } from '@/constants/theme';
import type { Member } from '@/domain/accounts/types';
import { REFERRAL_VOUCHER_SEN } from '@/domain/loyalty/referrals';
import { useMember } from '@/hooks/common/useSession';
import { useCodeSharing } from '@/hooks/loyalty/useCodeSharing';
import { useReferrals } from '@/hooks/loyalty/useReferrals';

export function ReferScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  if (member) return <MemberReferScreen member={member} />;

  return (
    <Screen
      title={t('loyalty.refer.title')}
      footer={
        <Button label={t('loyalty.refer.signIn')} onPress={() => navigation.navigate('SignIn')} />
      }
    >
      <ReferralHero />
      <SectionHeader title={t('loyalty.refer.howItWorks')} />
      <ReferralSteps />
    </Screen>
  );
}

function MemberReferScreen({ member: { id, referralCode: code } }: { member: Member }) {
  const { t } = useTranslation();
  const { shareMessage } = useCodeSharing();
  const { query, loadMore, isLoadingMore } = useReferrals(id);
  const message = t('loyalty.refer.shareMessage', { code, amountSen: REFERRAL_VOUCHER_SEN });
  const hasNoReferrals = query.data?.length === 0;

  const header = (
    <View style={styles.header}>
      <ReferralHero />
      <CodeCard label={t('loyalty.refer.yourCode')} code={code} />
      <SectionHeader
        title={t(hasNoReferrals ? 'loyalty.refer.howItWorks' : 'loyalty.refer.friends')}
      />
      {!query.data && (
        <SectionFallback
          query={query}
          failureTitle={t('loyalty.refer.loadFailed')}
          skeleton={<ListSkeleton rowCount={2} />}
        />
      )}
      {hasNoReferrals && <ReferralSteps />}
    </View>
  );

  return (
    <Screen
      title={t('loyalty.refer.title')}
      body="fixed"
      footer={
        <Button
          label={t('loyalty.refer.share')}
          icon="share-outline"
          onPress={() => shareMessage(message)}
        />
      }
    >
      <PagedCardList
        label={t('loyalty.refer.friends')}
        data={query.data}
        renderItem={({ item }) => <ReferralRow referral={item} />}
        ListHeaderComponent={header}
        onEndReached={loadMore}
        isLoadingMore={isLoadingMore}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } });
