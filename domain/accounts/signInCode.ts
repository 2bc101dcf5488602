import { MINUTE_MS } from '@/domain/common/time';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const MAX_WRONG_CODE_COUNT = 5;

/** The length of a lockout, and also the time without a wrong code that resets the count. */
export const LOCKOUT_MS = 15 * MINUTE_MS;
