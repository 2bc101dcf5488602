import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS } from '@/domain/accounts/signInCode';
import { hasFailureReason, isOutcomeUnknown } from '@/domain/api';
import { MINUTE_MS, SECOND_MS } from '@/domain/common/time';
import { useNow } from '@/hooks/common/useNow';
import { useServices } from '@/hooks/common/useRuntime';
import { playHaptic } from '@/services/haptics';

import { useSendCode } from './useSendCode';

const RESEND_DELAY_MS = 30 * SECOND_MS;

/** Keeps the digits of `input`. Digits typed after a complete code start a new one. */
function parseCodeInput(input: string, previousCode: string): string {
  const digits = input.replace(/\D/g, '');
  const isRestart =
    previousCode.length === SIGN_IN_CODE_LENGTH && digits.length > SIGN_IN_CODE_LENGTH;
  return digits.slice(isRestart ? SIGN_IN_CODE_LENGTH : 0).slice(0, SIGN_IN_CODE_LENGTH);
}

/** The state of entering a code that was sent to `phone` just before this hook mounted. */
export function useCodeEntry(phone: string, submitCode: (code: string) => Promise<unknown>) {
  const { clock } = useServices();
  const nowMs = useNow(SECOND_MS).getTime();
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const [lockedUntilMs, setLockedUntilMs] = useState(0);
  const sending = useSendCode();
  const submission = useMutation({ mutationFn: submitCode, onError: handleFailure });

  function handleFailure(failure: Error) {
    playHaptic('error');
    if (!hasFailureReason(failure, 'locked')) return;
    setLockedUntilMs(nowMs + Number(failure.params.retryAfterMinutes) * MINUTE_MS);
  }

  // The screen stays mounted for a moment after a success, until the profile arrives.
  const isSubmitting = submission.isPending || submission.isSuccess;
  const error = sending.error ?? submission.error;

  function submit(completeCode: string) {
    sending.reset();
    submission.mutate(completeCode);
  }

  function changeCode(input: string) {
    const nextCode = parseCodeInput(input, code);
    if (isSubmitting || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submit(nextCode);
    else submission.reset();
  }

  function resendCode() {
    sending.mutate(phone, {
      onSuccess() {
        setCode('');
        setSentAtMs(clock.now().getTime());
        submission.reset();
      },
      onError: handleFailure,
    });
  }

  return {
    code,
    sentAtMs,
    changeCode,
    retrySubmission: () => submit(code),
    resendCode,
    isSubmitting,
    isResending: sending.isPending,
    wasResent: sending.isSuccess,
    /** Excludes a lockout and an expiry, which have their own fields. */
    error: hasFailureReason(error, 'locked', 'codeExpired') ? null : error,
    canRetrySubmission: isOutcomeUnknown(submission.error),
    isExpired:
      nowMs >= sentAtMs + SIGN_IN_CODE_LIFETIME_MS || hasFailureReason(error, 'codeExpired'),
    lockoutMinutes: Math.max(0, Math.ceil((lockedUntilMs - nowMs) / MINUTE_MS)),
    resendSeconds: Math.ceil(
      Math.min(RESEND_DELAY_MS, sentAtMs + RESEND_DELAY_MS - nowMs) / SECOND_MS,
    ),
  };
}
