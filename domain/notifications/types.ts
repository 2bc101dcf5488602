import type { Language } from '@/domain/common/language';
import type { Voucher } from '@/domain/loyalty/types';

/** What happened. The app and the push sender each render it in the member's language. */
export type NotificationEvent =
  | {
      kind: 'orderPreparing' | 'orderReady';
      orderId: string;
      pickupNumber: string;
      storeName: string;
    }
  | { kind: 'orderCollected'; orderId: string; pointsEarned: number }
  | { kind: 'orderCancelled' | 'orderFailed'; orderId: string }
  | { kind: 'latePaymentRefunded' | 'refundCompleted'; orderId: string; amountSen: number }
  | { kind: 'giftReceived' | 'giftIssued'; giftCardId: string; amountSen: number }
  | { kind: 'voucherIssued'; voucherId: string; source: Voucher['source'] }
  | { kind: 'supportReply'; ticketId: string }
  | { kind: 'offer'; text: OfferText };

export interface NotificationText {
  title: string;
  body: string;
}

export type OfferText = { en: NotificationText } & Partial<Record<Language, NotificationText>>;

export interface MemberNotification {
  id: string;
  userId: string;
  event: NotificationEvent;
  /** The only field that the member writes. */
  isRead: boolean;
  pushStatus: 'pending' | 'sent' | 'skipped';
  /** After a partial failure: the devices that the next attempt is limited to. */
  retryTokens?: string[];
  createdAt: Date;
  /** The document's TTL field. */
  expiresAt?: Date;
}
