import type { GiftCard } from './types';

/** `isGift` decides where present, because deleting the recipient removes `recipientPhone`. */
export function isSentAsGift(card: GiftCard): boolean {
  return card.isGift ?? card.recipientPhone !== undefined;
}

/** Formats "ABCDEFGHJKLMNPQR" as "ABCD-EFGH-JKLM-NPQR". */
export function formatGiftCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export type GiftCardStage =
  'unpaid' | 'toShare' | 'delivered' | 'toRedeem' | 'credited' | 'redeemedByOther';

/** Returns where `card` stands for `memberId`, who is its buyer, recipient or redeemer. */
export function getGiftCardStage(card: GiftCard, memberId: string): GiftCardStage {
  if (card.status === 'pendingPayment') return 'unpaid';
  if (card.status === 'redeemed')
    return card.redeemedBy === memberId ? 'credited' : 'redeemedByOther';
  if (card.recipientId === memberId) return 'toRedeem';
  return card.recipientId ? 'delivered' : 'toShare';
}

/**
 * Lists the unredeemed cards, newest first, and then the redeemed ones. Two listeners supply them,
 * so a card that was just redeemed can be in both.
 */
export function mergeGiftCards(unredeemedCards: GiftCard[], redeemedCards: GiftCard[]): GiftCard[] {
  const getCreationMs = (card: GiftCard) => card.createdAt?.getTime() ?? 0;
  return unredeemedCards
    .filter((card) => !redeemedCards.some(({ id }) => id === card.id))
    .sort((first, second) => getCreationMs(second) - getCreationMs(first))
    .concat(redeemedCards);
}
