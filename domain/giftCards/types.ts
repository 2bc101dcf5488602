export const GIFT_CARD_AMOUNTS_SEN = [2000, 5000, 10000] as const;
export const GIFT_CODE_LENGTH = 16;

export interface GiftCard {
  id: string;
  /** 16 characters. It is worthless until `status` is `issued`. */
  code: string;
  amountSen: number;
  buyerId: string;
  /** First name only, for the recipient. Removed when the buyer's data is deleted. */
  senderName?: string;
  /** False for a card that the buyer bought for themselves. */
  isGift?: boolean;
  recipientPhone?: string;
  /** The member whose verified number matched `recipientPhone` when the card was issued. */
  recipientId?: string;
  message?: string;
  redeemedBy?: string;
  status: 'pendingPayment' | 'issued' | 'redeemed';
  createdAt?: Date;
  redeemedAt?: Date;
}
