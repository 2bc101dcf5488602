import { useTranslation } from 'react-i18next';

import { formatMobileNumber } from '@/domain/accounts/phone';
import { isSentAsGift } from '@/domain/giftCards/giftCards';
import type { GiftCard } from '@/domain/giftCards/types';
import { useMemberId } from '@/hooks/common/useSession';

/** Names the card's other party for the signed-in member: "To +60 12-345 6789" or "From Aina". */
export function useGiftCardParty(card: GiftCard): string {
  const { t } = useTranslation();
  const memberId = useMemberId();
  const { buyerId, senderName, recipientPhone } = card;

  if (buyerId !== memberId) {
    return senderName
      ? t('giftCards.card.from', { name: senderName })
      : t('giftCards.card.fromFriend');
  }
  if (!isSentAsGift(card)) return t('giftCards.card.own');
  return recipientPhone
    ? t('giftCards.card.to', { phone: formatMobileNumber(recipientPhone) })
    : t('giftCards.card.toFriend');
}
