import { randomInt } from 'node:crypto';

import { parseMobileNumber } from '@/domain/accounts/phone';
import {
  LOCKOUT_MS,
  MAX_WRONG_CODE_COUNT,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from '@/domain/accounts/signInCode';
import { ApiFailure } from '@/domain/api';
import { addMilliseconds, MINUTE_MS } from '@/domain/common/time';
import { getTypedCollection, readDocument } from '@/functions/src/common/firestore';
import { createKeyedHash } from '@/functions/src/common/hashing';
import type { ServerServices } from '@/functions/src/services/types';

/** `signInCodes/{keyed hash of the phone number}`. */
interface SignInRecord {
  codeHash: string;
  codeExpiresAt: Date;
  wrongCodes?: WrongCodes;
  /** The TTL field. It is never before `codeExpiresAt` or `wrongCodes.resetsAt`. */
  expiresAt: Date;
}

interface WrongCodes {
  count: number;
  resetsAt: Date;
}

function getRecordReference(services: ServerServices, phone: string) {
  const records = getTypedCollection<SignInRecord>(services.firestore, 'signInCodes');
  return records.doc(createKeyedHash(services, 'signInPhone', phone));
}

function hashCode(services: ServerServices, phone: string, code: string): string {
  return createKeyedHash(services, 'signInCode', phone, code);
}

function getCurrentWrongCodes(record: SignInRecord | undefined, now: Date): WrongCodes | undefined {
  return record?.wrongCodes && record.wrongCodes.resetsAt > now ? record.wrongCodes : undefined;
}

function getLockoutFailure(wrongCodes: WrongCodes | undefined, now: Date): ApiFailure | undefined {
  if (!wrongCodes || wrongCodes.count < MAX_WRONG_CODE_COUNT) return undefined;
  const retryAfterMinutes = Math.ceil((wrongCodes.resetsAt.getTime() - now.getTime()) / MINUTE_MS);
  return new ApiFailure('locked', { retryAfterMinutes });
}

export function requireMobileNumber(input: string): string {
  const phone = parseMobileNumber(input);
  if (!phone) throw new ApiFailure('invalidPhone');
  return phone;
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export async function requireUnlockedPhone(services: ServerServices, phone: string): Promise<void> {
  const now = services.clock.now();
  const record = await readDocument(getRecordReference(services, phone));
  const lockout = getLockoutFailure(getCurrentWrongCodes(record, now), now);
  if (lockout) throw lockout;
}

/** Replaces the previous code of `phone` and keeps its wrong-code count. */
export async function saveSignInCode(services: ServerServices, phone: string, code: string) {
  const now = services.clock.now();
  await getRecordReference(services, phone).set(
    {
      codeHash: hashCode(services, phone, code),
      codeExpiresAt: addMilliseconds(now, SIGN_IN_CODE_LIFETIME_MS),
      expiresAt: addMilliseconds(now, LOCKOUT_MS),
    },
    { merge: true },
  );
}

/** Accepts a correct `code` once. Throws `locked`, `codeExpired` or `wrongCode` otherwise. */
export async function consumeSignInCode(services: ServerServices, phone: string, code: string) {
  const reference = getRecordReference(services, phone);
  // The transaction returns its failure, because throwing would roll back the wrong-code count.
  const failure = await services.firestore.runTransaction(async (transaction) => {
    const record = await readDocument(reference, transaction);
    const now = services.clock.now();
    const previous = getCurrentWrongCodes(record, now);
    const lockout = getLockoutFailure(previous, now);
    if (lockout) return lockout;
    if (!record || record.codeExpiresAt <= now) return new ApiFailure('codeExpired');

    if (record.codeHash === hashCode(services, phone, code)) {
      transaction.delete(reference);
      return undefined;
    }

    const resetsAt = addMilliseconds(now, LOCKOUT_MS);
    const wrongCodes = { count: (previous?.count ?? 0) + 1, resetsAt };
    transaction.update(reference, { wrongCodes, expiresAt: resetsAt });
    const remainingCount = MAX_WRONG_CODE_COUNT - wrongCodes.count;
    return getLockoutFailure(wrongCodes, now) ?? new ApiFailure('wrongCode', { remainingCount });
  });
  if (failure) throw failure;
}
