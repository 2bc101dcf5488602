import { object, string } from 'yup';

import type { Member } from '@/domain/accounts/types';
import type { KeyValueStorage } from '@/services/device/types';

import { createPersistedStore } from './createPersistedStore';

export interface SessionState {
  userId?: string;
  /** Undefined for a guest and while loading. Null when the user has no profile yet. */
  member?: Member | null;
}

const storedSessionSchema = object({ userId: string(), member: object().nullable() });

/** Kept in secure storage, so that a launch shows the member before the network answers. */
export function createSessionStore(secureStorage: KeyValueStorage) {
  const isValid = (stored: unknown) => storedSessionSchema.isValidSync(stored, { strict: true });
  return createPersistedStore<SessionState>(
    { name: 'session', storage: secureStorage, isValid },
    () => ({}),
  );
}
