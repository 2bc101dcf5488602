import type { LoyaltyFailureReason } from '@/domain/loyalty/api';

export const loyaltyFailures: Record<LoyaltyFailureReason, string> = {
  voucherNotFound: 'We don’t recognise that voucher code. Check it and try again.',
  voucherUsed: 'You’ve already used this voucher.',
  voucherExpired: 'This voucher has expired.',
  voucherNotStarted: 'This voucher isn’t valid yet.',
  voucherLimitReached: 'This offer has been fully claimed.',
  minimumSpendNotMet: 'Add {{shortfallSen, money}} more to use this voucher.',
  noEligibleItem: 'The free item isn’t in your cart.',
  oneDiscountOnly: 'Use one voucher or one reward per order.',
  rewardUnavailable: 'This reward is no longer available.',
  notEnoughPoints: 'You don’t have enough points yet: {{missingPoints}} to go.',
  referralCodeNotFound: 'We don’t recognise that referral code. Check it, or leave it blank.',
  ownReferralCode: 'That’s your own code. Enter a friend’s, or leave it blank.',
  alreadyReferred: 'You’ve joined with a referral code before. Leave it blank to continue.',
};
