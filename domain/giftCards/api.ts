import type { Endpoint } from '@/domain/common/api';
import type { PaymentMethod } from '@/domain/payments/types';

export interface PurchaseGiftCardRequest {
  requestId: string;
  amountSen: number;
  paymentMethod: PaymentMethod;
  recipientPhone?: string;
  message?: string;
}

export interface GiftCardsApi {
  purchaseGiftCard: Endpoint<PurchaseGiftCardRequest, { giftCardId: string; checkoutUrl?: string }>;
  redeemGiftCard: Endpoint<{ code: string }, { amountSen: number }>;
}

export type GiftCardsFailureReason = 'giftCodeNotValid';
