import { emptyRequestSchema } from '@/domain/common/api';
import { requireUid } from '@/functions/src/common/access';
import { defineCallable } from '@/functions/src/common/feature';
import { getCollection } from '@/functions/src/common/firestore';
import type { ServerServices } from '@/functions/src/services/types';

import { findAuthUser } from './authUsers';

/** Deletes the Auth user `uid` unless it has a profile. */
export async function deleteIncompleteSignUp(services: ServerServices, uid: string): Promise<void> {
  const [profile, authUser] = await Promise.all([
    getCollection(services.firestore, 'users').doc(uid).get(),
    findAuthUser(services, { uid }),
  ]);
  if (authUser && !profile.exists) await services.auth.deleteUser(uid);
}

export const cancelSignUp = defineCallable(emptyRequestSchema, async (services, caller) => {
  await deleteIncompleteSignUp(services, requireUid(caller));
  return {};
});
