import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { DEV_PROJECT_ID } from '@/dev/common/addresses';
import type { Member } from '@/domain/accounts/types';
import { createFirestore } from '@/functions/src/common/firestore';

import type { SeedData } from './createSeedData';

async function createAuthUser(auth: Auth, { id, phone, role, staffStoreId }: Member) {
  await auth.createUser({ uid: id, phoneNumber: phone });
  // A trigger sets these too, but possibly after the first sign-in.
  if (role === 'staff') await auth.setCustomUserClaims(id, { role, staffStoreId });
}

export async function writeSeedDocuments(firestore: Firestore, seedData: SeedData): Promise<void> {
  const batch = firestore.batch();
  for (const [collectionName, documents] of Object.entries(seedData)) {
    for (const document of documents) {
      batch.create(firestore.collection(collectionName).doc(document.id), document);
    }
  }
  await batch.commit();
}

/** Fills the empty emulators. */
export async function seedEmulators(seedData: SeedData): Promise<void> {
  const app = initializeApp({ projectId: DEV_PROJECT_ID }, 'seed');
  const firestore = createFirestore(app);
  await Promise.all(seedData.users.map((member) => createAuthUser(getAuth(app), member)));

  await writeSeedDocuments(firestore, seedData);
  await deleteApp(app);
}
