import type { Member } from '@/domain/accounts/types';
import type { DocumentFields } from '@/domain/common/documents';
import type { GiftCard } from '@/domain/giftCards/types';
import type { LedgerEntry, Referral, Voucher } from '@/domain/loyalty/types';
import type { MemberNotification } from '@/domain/notifications/types';
import type { Order, StoreQueue } from '@/domain/orders/types';
import type { Payment } from '@/domain/payments/types';
import type { SupportTicket } from '@/domain/support/types';

/** The document type of each collection that more than one feature reads. */
export interface Collections {
  users: Member;
  orders: Order;
  storeQueues: StoreQueue;
  payments: Payment;
  vouchers: Voucher;
  referrals: Referral;
  ledgerEntries: LedgerEntry;
  giftCards: GiftCard;
  notifications: MemberNotification;
  supportTickets: SupportTicket;
  // The operator writes these in the console, so they are untyped until parsed.
  stores: DocumentFields;
  menuItems: DocumentFields;
  rewards: DocumentFields;
}
