import type { Endpoint } from '@/domain/common/api';

import type { SerializedVoucher } from './serializedVoucher';

export interface LoyaltyApi {
  /** Resolves a typed code, since members cannot read public vouchers. It reserves nothing. */
  lookUpVoucher: Endpoint<{ code: string }, { voucher: SerializedVoucher }>;
}

export type LoyaltyFailureReason =
  | 'voucherNotFound'
  | 'voucherUsed'
  | 'voucherExpired'
  | 'voucherNotStarted'
  | 'voucherLimitReached'
  | 'minimumSpendNotMet'
  | 'noEligibleItem'
  | 'oneDiscountOnly'
  | 'rewardUnavailable'
  | 'notEnoughPoints'
  | 'referralCodeNotFound'
  | 'ownReferralCode'
  | 'alreadyReferred';
