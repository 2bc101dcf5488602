import { createHash, createHmac, randomInt } from 'node:crypto';

import type { ServerServices } from '@/functions/src/services/types';

// No 0, 1, I or O, which readers confuse.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Returns a 32-character document ID that is the same for the same `parts`. */
export function deriveDocumentId(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
}

/** Hashes guessable values, such as phone numbers, so that they cannot be enumerated offline. */
export function createKeyedHash(services: ServerServices, ...parts: string[]): string {
  const { hashSecret } = services.getSettings();
  return createHmac('sha256', hashSecret).update(JSON.stringify(parts)).digest('hex');
}

export function generateCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join(
    '',
  );
}
