import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DiscardDialog } from '@/components/common/DiscardDialog';
import { GuestState } from '@/components/common/GuestState';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { GiftBalancePill } from '@/components/giftCards/GiftBalancePill';
import { PendingPaymentNotices, ReceivedGiftNotices } from '@/components/giftCards/GiftNotices';
import { GiftPurchaseFields } from '@/components/giftCards/GiftPurchaseFields';
import { GiftPurchaseFooter } from '@/components/giftCards/GiftPurchaseFooter';
import { GiftRedeemFields } from '@/components/giftCards/GiftRedeemFields';
import type { Member } from '@/domain/accounts/types';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useMember } from '@/hooks/common/useSession';
import { useGiftPurchase } from '@/hooks/giftCards/useGiftPurchase';
import { useGiftRedemption } from '@/hooks/giftCards/useGiftRedemption';

const MODES = ['send', 'self', 'redeem'] as const;

export function GiftCardsScreen() {
  const { t } = useTranslation();
  const member = useMember();
  if (member) return <MemberGiftCardsScreen member={member} />;

  return (
    <Screen title={t('giftCards.title')}>
      <GuestState
        illustration="giftBox"
        title={t('giftCards.guest.title')}
        message={t('giftCards.guest.message')}
      />
    </Screen>
  );
}

/** Holds both forms, so that typed text survives a change of mode. */
function MemberGiftCardsScreen({ member }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('send');
  const scrollRef = useRef<ScrollView>(null);
  const isGift = mode === 'send';
  const purchase = useGiftPurchase(isGift);
  const redemption = useGiftRedemption();
  const disabledReason = useIsOffline() ? t('giftCards.offlineReason') : undefined;

  const redeemFooter = (
    <Button
      label={t('giftCards.redeem.submit')}
      isLoading={redemption.isSubmitting}
      disabledReason={disabledReason}
      onPress={redemption.submitCode}
    />
  );
  const purchaseFooter = (
    <GiftPurchaseFooter
      purchase={purchase}
      isGift={isGift}
      disabledReason={disabledReason}
      onChangeMethod={() => scrollRef.current?.scrollToEnd()}
    />
  );

  return (
    <Screen
      title={t('giftCards.title')}
      headerRight={<GiftBalancePill balanceSen={member.giftBalanceSen} />}
      scrollRef={scrollRef}
      footer={mode === 'redeem' ? redeemFooter : purchaseFooter}
    >
      <SegmentedControl
        segments={MODES.map((value) => ({ value, label: t(`giftCards.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <ReceivedGiftNotices memberId={member.id} />
      {!purchase.isSubmitting && (
        <PendingPaymentNotices memberId={member.id} onResume={purchase.resumePayment} />
      )}
      {mode === 'redeem' ? (
        <GiftRedeemFields redemption={redemption} balanceSen={member.giftBalanceSen} />
      ) : (
        <GiftPurchaseFields control={purchase.control} isGift={isGift} />
      )}
      <Card padding={0}>
        <ListRow
          icon="albums"
          title={t('giftCards.list.title')}
          subtitle={t('giftCards.list.subtitle')}
          onPress={() => navigation.navigate('GiftCardList')}
        />
      </Card>
      <DiscardDialog subject="gift" hasChanges={purchase.hasTypedText} />
    </Screen>
  );
}
