import type { Endpoint } from '@/domain/common/api';
import type { Payment, PaymentMethod } from '@/domain/payments/types';

export const MAX_GIFT_MESSAGE_LENGTH = 140;
/** Longest accepted gift code or recipient number as typed, separators included. */
export const MAX_GIFT_INPUT_LENGTH = 40;

export interface PurchaseGiftCardRequest {
  requestId: string;
  amountSen: number;
  paymentMethod: PaymentMethod;
  /** Absent for a card that the buyer buys for themselves. */
  recipientPhone?: string;
  message?: string;
}

export interface PurchaseGiftCardResponse {
  giftCardId: string;
  /** Other than `pending` only when the request repeats one whose payment has ended. */
  paymentStatus: Payment['status'];
  checkoutUrl?: string;
}

export interface GiftCardsApi {
  purchaseGiftCard: Endpoint<PurchaseGiftCardRequest, PurchaseGiftCardResponse>;
  redeemGiftCard: Endpoint<{ code: string }, { amountSen: number }>;
}

export type GiftCardsFailureReason = 'giftCodeNotValid';
