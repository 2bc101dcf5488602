export interface Voucher {
  id: string;
  /** Absent (null in Firestore) for a public code. */
  userId?: string;
  code: string;
  /** `normalizeCode(code)`, written by the server for lookups. */
  normalizedCode?: string;
  kind: 'percent' | 'fixedSen' | 'freeItem';
  value: number;
  minSpendSen: number;
  validFrom: Date;
  validTo: Date;
  /** For `freeItem`. Absent means any drink. */
  eligibleItemIds?: string[];
  /** For a public code: the most orders that may use it, across all members. */
  totalLimit?: number;
  usedOrderId?: string;
  /** For a personal `promo` voucher: the member who was told of it. Written by the server. */
  notifiedUserId?: string;
  source: 'promo' | 'birthday' | 'referral';
}

export interface Reward {
  id: string;
  name: string;
  pointsCost: number;
  grantsItemId: string;
  active: boolean;
}

/** `referrals/{referred member's uid}`, readable by the referrer. */
export interface Referral {
  id: string;
  referrerId: string;
  /** First name only. Removed when that member's data is deleted. */
  referredName?: string;
  status: 'joined' | 'rewarded';
  createdAt: Date;
}

export type LedgerAccount = 'points' | 'giftBalanceSen';

export type LedgerReason =
  | 'orderCollected'
  | 'orderPlaced'
  | 'orderFailed'
  | 'orderCancelled'
  | 'giftCardRedeemed'
  | 'adjustment'
  | 'accountDeleted';

/** One change to a member's points or gift balance. */
export interface LedgerEntry {
  id: string;
  userId: string;
  account: LedgerAccount;
  /** Signed: points or sen, according to `account`. */
  amount: number;
  balanceAfter: number;
  reason: LedgerReason;
  orderId?: string;
  giftCardId?: string;
  /** The operator's explanation of an adjustment, which the member reads. */
  note?: string;
  createdAt: Date;
}
