import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';

import {
  ApiFailure,
  type CallableName,
  type FailureParams,
  type FailureReason,
  type RequestOf,
  type ResponseOf,
} from '@/domain/api';
import { SECOND_MS } from '@/domain/common/time';

const CALL_TIMEOUT_MS = 30 * SECOND_MS;

function toApiFailure(error: unknown): ApiFailure {
  if (!(error instanceof FunctionsError)) return new ApiFailure('unreachable');
  const { reason, ...params } = (error.details ?? {}) as FailureParams;
  if (typeof reason === 'string') return new ApiFailure(reason as FailureReason, params);
  // The SDK reports a network error as `internal` too, but the server's message is in upper case.
  return new ApiFailure(error.message.startsWith('INTERNAL') ? 'unexpected' : 'unreachable');
}

export function createCallableClient(functions: Functions) {
  /** Rejects only with `ApiFailure`. After `unreachable` or `unexpected`, the outcome is unknown. */
  return async function call<Name extends CallableName>(
    name: Name,
    request: RequestOf<Name>,
  ): Promise<ResponseOf<Name>> {
    const callable = httpsCallable<RequestOf<Name>, ResponseOf<Name>>(functions, name, {
      timeout: CALL_TIMEOUT_MS,
    });
    try {
      return (await callable(request)).data;
    } catch (error) {
      throw toApiFailure(error);
    }
  };
}
