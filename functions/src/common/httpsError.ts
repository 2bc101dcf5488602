import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { ApiFailure, FailureReason } from '@/domain/api';

const ERROR_CODES: Partial<Record<FailureReason, FunctionsErrorCode>> = {
  invalidRequest: 'invalid-argument',
  invalidPhone: 'invalid-argument',
  signInRequired: 'unauthenticated',
  accountDisabled: 'permission-denied',
  staffOnly: 'permission-denied',
  notFound: 'not-found',
  rateLimited: 'resource-exhausted',
  locked: 'resource-exhausted',
  paymentUnavailable: 'unavailable',
};

export function toHttpsError({ reason, params }: ApiFailure): HttpsError {
  return new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', reason, {
    ...params,
    reason,
  });
}
