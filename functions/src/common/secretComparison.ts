import { createHash, timingSafeEqual } from 'node:crypto';

function calculateDigest(value: string): Buffer {
  return createHash('sha256').update(value).digest();
}

/** Compares in constant time. Digests are compared because `timingSafeEqual` needs equal lengths. */
export function isSameSecret(received: string, expected: string): boolean {
  return timingSafeEqual(calculateDigest(received), calculateDigest(expected));
}
