import { useStore } from 'zustand';

import type { Member } from '@/domain/accounts/types';
import type { SessionState } from '@/state/sessionStore';

import { useRuntime } from './useRuntime';

export function useSession(): SessionState {
  return useStore(useRuntime().stores.session);
}

/** The signed-in member, live. Undefined for a guest and until the profile exists. */
export function useMember(): Member | undefined {
  return useStore(useRuntime().stores.session, ({ member }) => member ?? undefined);
}

/** Like `useMember()?.id`, without a re-render when the member's other fields change. */
export function useMemberId(): string | undefined {
  return useStore(useRuntime().stores.session, ({ member }) => member?.id);
}

/** The store that the member works at, if they are staff. */
export function useStaffStoreId(): string | undefined {
  return useStore(useRuntime().stores.session, ({ member }) =>
    member?.role === 'staff' ? member.staffStoreId : undefined,
  );
}
