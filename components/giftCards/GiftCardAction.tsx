import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { formatSen } from '@/domain/common/money';
import { formatGiftCode, type GiftCardStage } from '@/domain/giftCards/giftCards';
import type { GiftCard } from '@/domain/giftCards/types';
import { useCallable } from '@/hooks/common/useCallable';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useCodeSharing } from '@/hooks/loyalty/useCodeSharing';
import { playHaptic } from '@/services/haptics';

/** The next action for a card at `stage`. */
export function GiftCardAction({ card, stage }: { card: GiftCard; stage: GiftCardStage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  switch (stage) {
    case 'toShare':
    case 'delivered':
      return <ShareButton card={card} />;
    case 'toRedeem':
      return <RedeemButton card={card} />;
    case 'credited':
      return (
        <Button
          label={t('common.browseMenu')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Menu' }, { pop: true })}
        />
      );
    case 'unpaid':
    case 'redeemedByOther':
      return <Button label={t('common.done')} variant="secondary" onPress={navigation.goBack} />;
  }
}

function ShareButton({ card: { amountSen, code, message } }: { card: GiftCard }) {
  const { t } = useTranslation();
  const { shareMessage } = useCodeSharing();
  const instructions = t('giftCards.card.shareMessage', { amountSen, code: formatGiftCode(code) });

  return (
    <Button
      label={t('giftCards.card.share')}
      icon="share-outline"
      onPress={() => shareMessage(message ? `${message}\n\n${instructions}` : instructions)}
    />
  );
}

function RedeemButton({ card: { amountSen, code } }: { card: GiftCard }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const getFailureText = useFailureText();
  const redemption = useCallable('redeemGiftCard', { onSuccess: () => playHaptic('success') });

  return (
    <>
      {redemption.error && <Notice tone="error" message={getFailureText(redemption.error)} />}
      <Button
        label={t('giftCards.redeem.submit')}
        amount={formatSen(amountSen)}
        // It keeps waiting after the response, until the card's listener replaces this button.
        isLoading={redemption.isPending || redemption.isSuccess}
        disabledReason={isOffline ? t('giftCards.offlineReason') : undefined}
        onPress={() => redemption.mutate({ code })}
      />
    </>
  );
}
