import type { GiftCard } from '@/domain/giftCards/types';
import type { Payment } from '@/domain/payments/types';
import { useLiveQuery, usePagedLiveQuery } from '@/hooks/common/useLiveData';

const MAX_UNREDEEMED_COUNT = 100;
const MAX_PENDING_PAYMENT_COUNT = 5;

export type GiftDirection = 'sent' | 'received';

export function useUnredeemedGiftCards(memberId: string, direction: GiftDirection) {
  return useLiveQuery<GiftCard>({
    path: 'giftCards',
    where: [
      [direction === 'sent' ? 'buyerId' : 'recipientId', '==', memberId],
      ['status', '==', 'issued'],
    ],
    // Not ordered: ordering by the optional `createdAt` would omit the cards that lack it.
    limit: MAX_UNREDEEMED_COUNT,
  });
}

/** Most recently redeemed first. A card bought for oneself counts as received. */
export function useRedeemedGiftCards(memberId: string, direction: GiftDirection) {
  return usePagedLiveQuery<GiftCard>({
    path: 'giftCards',
    where:
      direction === 'sent'
        ? [
            ['buyerId', '==', memberId],
            ['isGift', '==', true],
          ]
        : [['redeemedBy', '==', memberId]],
    orderBy: ['redeemedAt', 'desc'],
  });
}

export function usePendingGiftPayments(memberId: string) {
  return useLiveQuery<Payment>({
    path: 'payments',
    where: [
      ['userId', '==', memberId],
      ['purpose', '==', 'giftCard'],
      ['status', '==', 'pending'],
    ],
    limit: MAX_PENDING_PAYMENT_COUNT,
  });
}
