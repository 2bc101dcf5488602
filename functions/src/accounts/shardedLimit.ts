import { randomInt } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { MINUTE_MS, toMalaysianClock } from '@/domain/common/time';
import { getTypedCollection } from '@/functions/src/common/firestore';
import { createKeyedHash } from '@/functions/src/common/hashing';
import type { RateLimit } from '@/functions/src/common/rateLimit';
import type { ServerServices } from '@/functions/src/services/types';

/**
 * A rate limit on a subject that many callers share. It takes no lock, so callers never wait for
 * each other, and simultaneous ones can exceed `maxCount` slightly. Its windows are aligned to
 * Malaysian midnight.
 */
export interface ShardedLimit extends RateLimit {
  shardCount: number;
}

export interface ShardedCounter {
  /** The minutes until the window ends. */
  retryAfterMinutes: number;
  isExhausted(): Promise<boolean>;
  add(useCount: number): Promise<void>;
}

export function createShardedCounter(
  services: ServerServices,
  limit: ShardedLimit,
  subject = '',
): ShardedCounter {
  const now = services.clock.now();
  const remainingMs = limit.windowMs - (toMalaysianClock(now).getTime() % limit.windowMs);
  const expiresAt = new Date(now.getTime() + remainingMs);
  const shards = getTypedCollection<{ count: number; expiresAt: Date }>(
    services.firestore,
    'rateLimits',
  );
  const getShard = (index: number) =>
    shards.doc(createKeyedHash(services, limit.name, subject, expiresAt.toISOString(), `${index}`));

  return {
    retryAfterMinutes: Math.ceil(remainingMs / MINUTE_MS),
    async isExhausted() {
      const references = Array.from({ length: limit.shardCount }, (_, index) => getShard(index));
      const snapshots = await services.firestore.getAll(...references);
      const useCount = snapshots.reduce((sum, shard) => sum + (shard.get('count') ?? 0), 0);
      return useCount >= limit.maxCount;
    },
    async add(useCount) {
      const shard = getShard(randomInt(limit.shardCount));
      await shard.set({ count: FieldValue.increment(useCount), expiresAt }, { merge: true });
    },
  };
}
