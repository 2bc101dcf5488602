/** The documents of `collection` whose `userIdField` holds a member's uid. */
export interface MemberRecords {
  collection: string;
  userIdField: string;
}

export interface RetainedRecords extends MemberRecords {
  /** Names and free text, which can identify the member. */
  personalFields?: string[];
}

/** Deleted with the member. Every collection that refers to members is in one of these lists. */
export const DELETED_RECORDS: MemberRecords[] = [
  { collection: 'notifications', userIdField: 'userId' },
  { collection: 'supportTickets', userIdField: 'userId' },
  { collection: 'vouchers', userIdField: 'userId' },
];

/** Kept for the accounts or for another member, with an anonymous ID in `userIdField`. */
export const RETAINED_RECORDS: RetainedRecords[] = [
  {
    collection: 'orders',
    userIdField: 'userId',
    personalFields: ['customerName', 'cancellation.reason'],
  },
  { collection: 'orders', userIdField: 'handover.staffId' },
  { collection: 'payments', userIdField: 'userId' },
  { collection: 'ledgerEntries', userIdField: 'userId', personalFields: ['note'] },
  { collection: 'adjustments', userIdField: 'userId', personalFields: ['note', 'problems'] },
  { collection: 'giftCards', userIdField: 'buyerId', personalFields: ['senderName', 'message'] },
  {
    collection: 'giftCards',
    userIdField: 'recipientId',
    personalFields: ['recipientPhone', 'message'],
  },
  { collection: 'giftCards', userIdField: 'redeemedBy', personalFields: ['message'] },
  { collection: 'referrals', userIdField: 'referrerId' },
  { collection: 'users', userIdField: 'referredBy' },
];
