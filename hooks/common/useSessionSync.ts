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
  // The Firestore emulator can hide a document's creation from a listener that saw it missing, so
  // the listener pauses until `useProfileReload` reports the new profile.
  const isProfileMissing = useStore(session, (state) => state.member === null);
  const { data: member } = useLiveDocument<Member>(
    userId && !isProfileMissing ? { path: `users/${userId}` } : undefined,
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

/** Returns the function that loads the signed-in user's profile once it has been created. */
export function useProfileReload(): () => void {
  const { stores, queryClient } = useRuntime();
  return () => {
    queryClient.removeQueries({ queryKey: [`users/${stores.session.getState().userId}`] });
    stores.session.setState({ member: undefined });
  };
}
