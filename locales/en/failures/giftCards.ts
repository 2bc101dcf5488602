import type { GiftCardsFailureReason } from '@/domain/giftCards/api';

export const giftCardsFailures: Record<GiftCardsFailureReason, string> = {
  giftCodeNotValid: 'Code not valid',
};
