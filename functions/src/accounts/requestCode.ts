import * as logger from 'firebase-functions/logger';

import { requestCodeSchema } from '@/domain/accounts/schemas';
import { ApiFailure } from '@/domain/api';
import { DEFAULT_LANGUAGE } from '@/domain/common/language';
import { defineCallable } from '@/functions/src/common/feature';
import { consumeRateLimit, releaseRateLimit } from '@/functions/src/common/rateLimit';
import type { ServerServices } from '@/functions/src/services/types';

import { findAuthUser } from './authUsers';
import { getErrorCode } from './errorCode';
import { CODES_PER_IP_ADDRESS, CODES_PER_PHONE, CODES_TO_NON_MEMBERS } from './limits';
import { createShardedCounter, type ShardedCounter } from './shardedLimit';
import {
  generateSignInCode,
  requireMobileNumber,
  requireUnlockedPhone,
  saveSignInCode,
} from './signInCodes';

/** Throws if a limit shared between callers is used up. Returns the counters that apply. */
async function checkSharedLimits(
  services: ServerServices,
  phone: string,
  ipAddress: string,
): Promise<ShardedCounter[]> {
  const addressCounter = createShardedCounter(services, CODES_PER_IP_ADDRESS, ipAddress);
  const [isAddressExhausted, authUser] = await Promise.all([
    addressCounter.isExhausted(),
    findAuthUser(services, { phoneNumber: phone }),
  ]);
  if (isAddressExhausted) {
    throw new ApiFailure('rateLimited', { retryAfterMinutes: addressCounter.retryAfterMinutes });
  }
  if (authUser) return [addressCounter];

  const nonMemberCounter = createShardedCounter(services, CODES_TO_NON_MEMBERS);
  if (await nonMemberCounter.isExhausted()) {
    logger.error(`The daily limit of ${CODES_TO_NON_MEMBERS.maxCount} non-member codes is used up`);
    throw new ApiFailure('signUpsPaused');
  }
  return [addressCounter, nonMemberCounter];
}

export const requestCode = defineCallable(requestCodeSchema, async (services, caller, request) => {
  const phone = requireMobileNumber(request.phone);
  await requireUnlockedPhone(services, phone);
  const counters = await checkSharedLimits(services, phone, caller.ipAddress);

  // Imported on use, so that other functions do not load i18next on a cold start.
  const { formatSignInMessage } = await import('./signInMessage');
  const code = generateSignInCode();
  const text = formatSignInMessage(code, request.language ?? DEFAULT_LANGUAGE);

  await consumeRateLimit(services, CODES_PER_PHONE, phone);
  try {
    await services.smsSender.send(phone, text);
  } catch (error) {
    // The error's message can contain the recipient's number.
    logger.error('Sending a sign-in code failed', { errorCode: getErrorCode(error) });
    await releaseRateLimit(services, CODES_PER_PHONE, phone);
    throw new ApiFailure('smsFailed');
  }

  // Saved after sending, so that a failed message leaves the previous code valid.
  await Promise.all([
    saveSignInCode(services, phone, code),
    ...counters.map((counter) => counter.add(1)),
  ]);
  return {};
});
