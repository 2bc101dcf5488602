import type { GiftCard } from './types';

/** `isGift` decides where present, because deleting the recipient removes `recipientPhone`. */
export function isSentAsGift(card: GiftCard): boolean {
  return card.isGift ?? card.recipientPhone !== undefined;
}

/** Formats "ABCDEFGHJKLMNPQR" as "ABCD-EFGH-JKLM-NPQR". */
export function formatGiftCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
