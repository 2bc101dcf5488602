import type { UserIdentifier, UserRecord } from 'firebase-admin/auth';

import type { ServerServices } from '@/functions/src/services/types';

/** Returns undefined where `getUser` and `getUserByPhoneNumber` throw `auth/user-not-found`. */
export async function findAuthUser(
  { auth }: ServerServices,
  identifier: UserIdentifier,
): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([identifier]);
  return users[0];
}
