import type { LoyaltyFailureReason } from '@/domain/loyalty/api';

export const loyaltyFailures: Record<LoyaltyFailureReason, string> = {};
