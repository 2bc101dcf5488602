import { MINUTE_MS } from '@/domain/common/time';

import type { Payment } from './types';

export const PAYMENT_TIMEOUT_MS = 15 * MINUTE_MS;

/** The largest payment that FPX accepts. */
export const MAX_FPX_PAYMENT_SEN = 200_000;

export function hasTimedOut({ createdAt }: Pick<Payment, 'createdAt'>, now: Date): boolean {
  return now.getTime() - createdAt.getTime() >= PAYMENT_TIMEOUT_MS;
}
