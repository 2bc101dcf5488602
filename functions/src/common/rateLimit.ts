import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { ApiFailure } from '@/domain/api';
import { addMilliseconds, MINUTE_MS } from '@/domain/common/time';
import type { ServerServices } from '@/functions/src/services/types';

import { getTypedCollection, readDocument } from './firestore';
import { createKeyedHash } from './hashing';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

interface RateLimitWindow {
  count: number;
  /** End of the window, and the document's TTL field. */
  expiresAt: Date;
}

function getWindowReference(services: ServerServices, limit: RateLimit, subject: string) {
  const windows = getTypedCollection<RateLimitWindow>(services.firestore, 'rateLimits');
  return windows.doc(createKeyedHash(services, limit.name, subject));
}

/**
 * Throws `rateLimited` if `subject` has used up `limit`. Otherwise returns the function that counts
 * one use, to be called after the other reads of `transaction`.
 */
export async function checkRateLimit(
  services: ServerServices,
  transaction: Transaction,
  limit: RateLimit,
  subject: string,
): Promise<() => void> {
  const now = services.clock.now();
  const reference = getWindowReference(services, limit, subject);
  const stored = await readDocument(reference, transaction);
  const { count, expiresAt } =
    stored && stored.expiresAt > now
      ? stored
      : { count: 0, expiresAt: addMilliseconds(now, limit.windowMs) };
  if (count >= limit.maxCount) {
    const retryAfterMinutes = Math.ceil((expiresAt.getTime() - now.getTime()) / MINUTE_MS);
    throw new ApiFailure('rateLimited', { retryAfterMinutes });
  }
  return () => transaction.set(reference, { count: count + 1, expiresAt });
}

/** Checks and counts one use in a transaction of its own. */
export async function consumeRateLimit(
  services: ServerServices,
  limit: RateLimit,
  subject: string,
) {
  await services.firestore.runTransaction(async (transaction) => {
    const countUse = await checkRateLimit(services, transaction, limit, subject);
    countUse();
  });
}

/** Returns one use that was consumed by a request that should not count. */
export async function releaseRateLimit(
  services: ServerServices,
  limit: RateLimit,
  subject: string,
) {
  await getWindowReference(services, limit, subject).update({ count: FieldValue.increment(-1) });
}
