import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Member } from '@/domain/accounts/types';
import { clearMemberData } from '@/state/runtime';

import { useLiveDocument } from './useLiveData';
import { useRuntime } from './useRuntime';

/** Keeps the session store in step with Firebase Auth and the member's document. */
export function useSessionSync(): void {
  const runtime = useRuntime();
  const { session } = runtime.stores;
  const { auth } = runtime.services.backend;
  const userId = useStore(session, (state) => state.userId);
  const { data: member } = useLiveDocument<Member>(
    userId ? { path: `users/${userId}` } : undefined,
  );

  useEffect(
    () =>
      auth.onUserChange((nextUserId) => {
        const previousUserId = session.getState().userId;
        if (nextUserId === previousUserId) return;
        if (previousUserId) clearMemberData(runtime);
        session.setState({ userId: nextUserId });
      }),
    [auth, runtime, session],
  );

  useEffect(() => {
    if (member === undefined || session.getState().userId !== userId) return;
    if (member?.deletionRequestedAt) void auth.signOut();
    // The tokens would push the stored value past the 2 KB that some iOS versions accept.
    else session.setState({ member: member && { ...member, pushTokens: undefined } });
  }, [auth, member, session, userId]);
}
