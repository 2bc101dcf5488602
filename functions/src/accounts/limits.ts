import { DAY_MS, HOUR_MS } from '@/domain/common/time';
import type { RateLimit } from '@/functions/src/common/rateLimit';

import type { ShardedLimit } from './shardedLimit';

export const CODES_PER_PHONE: RateLimit = {
  name: 'codesPerPhone',
  maxCount: 10,
  windowMs: HOUR_MS,
};

// Mobile carriers put thousands of subscribers behind one address.
export const CODES_PER_IP_ADDRESS: ShardedLimit = {
  name: 'codesPerIpAddress',
  maxCount: 1000,
  windowMs: HOUR_MS,
  shardCount: 4,
};

// Caps the cost of SMS fraud without stopping members from signing in.
export const CODES_TO_NON_MEMBERS: ShardedLimit = {
  name: 'codesToNonMembers',
  maxCount: 20_000,
  windowMs: DAY_MS,
  shardCount: 10,
};

export const REFERRAL_CODE_ATTEMPTS: RateLimit = {
  name: 'referralCodeAttempts',
  maxCount: 20,
  windowMs: HOUR_MS,
};

// An ID token outlives the first request by up to an hour, and each request can call Apple.
export const DELETION_REQUESTS: RateLimit = {
  name: 'deletionRequests',
  maxCount: 10,
  windowMs: HOUR_MS,
};
