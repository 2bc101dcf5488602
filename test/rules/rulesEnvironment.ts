import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import type { Role } from '@/test/support/access/roles';
import { readProjectFile } from '@/test/support/access/sourceFiles';
import { createTestServer } from '@/test/support/server';

export const STORE_ID = 'bangsar';

const STAFF_CLAIMS = { role: 'staff', staffStoreId: STORE_ID };
const OTHER_STAFF_CLAIMS = { role: 'staff', staffStoreId: 'ipoh' };

/** Each role's uid is its name. */
export const PROFILES = {
  owner: { name: 'Aina', role: 'member', points: 0, giftBalanceSen: 0 },
  otherMember: { role: 'member' },
  staff: STAFF_CLAIMS,
  otherStaff: OTHER_STAFF_CLAIMS,
  revokedStaff: { role: 'member', staffStoreId: STORE_ID },
};

export const FAVOURITE = {
  itemId: 'cameron-greens',
  sizeCode: 'M',
  choiceIds: ['less-ice'],
  addOns: [{ choiceId: 'chia', qty: 2 }],
  createdAt: new Date('2027-03-01T04:00:00Z'),
};

/** False if the rules refuse `request`. Any other error fails the test. */
export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}

/** Loads `firestore.rules` into a project of its own, with one client per role. */
export async function createRulesEnvironment() {
  // The SDK logs every refused write.
  setLogLevel('silent');
  const server = await createTestServer();
  const environment = await initializeTestEnvironment({
    projectId: server.projectId,
    firestore: { rules: readProjectFile('firestore.rules') },
  });
  const createClient = (uid: string, claims?: Record<string, string>) =>
    environment.authenticatedContext(uid, claims).firestore();
  const clients = {
    guest: environment.unauthenticatedContext().firestore(),
    owner: createClient('owner'),
    otherMember: createClient('otherMember'),
    staff: createClient('staff', STAFF_CLAIMS),
    otherStaff: createClient('otherStaff', OTHER_STAFF_CLAIMS),
    revokedStaff: createClient('revokedStaff', STAFF_CLAIMS),
  } satisfies Record<Role, unknown>;

  /** Replaces the documents at the given paths, bypassing the rules. Null deletes one. */
  async function writeDocuments(documentsByPath: Record<string, object | null>): Promise<void> {
    const batch = server.firestore.batch();
    for (const [path, fields] of Object.entries(documentsByPath)) {
      if (fields) batch.set(server.firestore.doc(path), fields);
      else batch.delete(server.firestore.doc(path));
    }
    await batch.commit();
  }

  const resetProfiles = () =>
    writeDocuments(
      Object.fromEntries(Object.entries(PROFILES).map(([uid, fields]) => [`users/${uid}`, fields])),
    );

  await resetProfiles();
  return {
    clients,
    writeDocuments,
    resetProfiles,
    stop: () => Promise.all([environment.cleanup(), server.stop()]),
  };
}

export type RulesEnvironment = Awaited<ReturnType<typeof createRulesEnvironment>>;
