import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Member } from '@/domain/accounts/types';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useLiveDocument } from '@/hooks/common/useLiveData';
import { useServices } from '@/hooks/common/useRuntime';
import { useMemberId } from '@/hooks/common/useSession';

import { usePushPermission } from './usePushPermission';

const RETRY_COUNT = 3;

/** Saves this device's token on the member: at sign-in, on reconnecting and when it changes. */
export function usePushRegistration(): void {
  const { push, backend } = useServices();
  const memberId = useMemberId();
  // The session's copy of the member omits the tokens.
  const { data: member } = useLiveDocument<Member>(
    memberId ? { path: `users/${memberId}` } : undefined,
  );
  const { status } = usePushPermission();
  const isOffline = useIsOffline();
  const registrableId = status === 'granted' && !isOffline ? member?.id : undefined;

  const { mutate: register } = useMutation({
    async mutationFn(changedToken?: string) {
      const token = changedToken ?? (await push.register());
      if (!member?.pushTokens?.includes(token)) await backend.call('registerPushToken', { token });
    },
    retry: RETRY_COUNT,
  });

  // A change to `pushTokens` must not rerun this: sign-out removes the token first.
  useEffect(() => {
    if (!registrableId) return undefined;
    register(undefined);
    return push.onTokenChange(register);
  }, [push, register, registrableId]);
}
