import type { GiftCardsFailureReason } from '@/domain/giftCards/api';

export const giftCardsFailures: Record<GiftCardsFailureReason, string> = {
  giftCodeNotValid: 'Kod tidak sah',
};
