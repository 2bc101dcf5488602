import type { DocumentFields } from '@/domain/common/documents';
import type { Trigger } from '@/functions/src/common/feature';
import { getTypedCollection, readDocument } from '@/functions/src/common/firestore';

import { findAuthUser } from './authUsers';

// The operator edits these fields in the console, so their types are checked.
function getClaims({ role, staffStoreId }: DocumentFields = {}) {
  const isStaff = role === 'staff' && typeof staffStoreId === 'string';
  return isStaff ? { role, staffStoreId } : { role: 'member' };
}

/** Copies `role` and `staffStoreId` to custom claims. Any other write makes no request. */
export const syncStaffClaims: Trigger = {
  collection: 'users',
  event: 'written',
  async run(services, { id, before, after }) {
    if (getClaims(before).staffStoreId === getClaims(after).staffStoreId) return;
    if (!(await findAuthUser(services, { uid: id }))) return;

    // Events arrive in any order, so `after` may be outdated.
    const users = getTypedCollection<DocumentFields>(services.firestore, 'users');
    await services.auth.setCustomUserClaims(id, getClaims(await readDocument(users.doc(id))));
  },
};
