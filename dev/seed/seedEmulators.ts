import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';

import { DEV_PROJECT_ID } from '@/dev/common/addresses';
import type { Member } from '@/domain/accounts/types';
import { createFirestore } from '@/functions/src/common/firestore';

import { createSeedData } from './createSeedData';

async function createAuthUser(auth: Auth, { id, phone, role, staffStoreId }: Member) {
  await auth.createUser({ uid: id, phoneNumber: phone });
  // A trigger sets these too, but possibly after the first sign-in.
  if (role === 'staff') await auth.setCustomUserClaims(id, { role, staffStoreId });
}

/** Fills the empty emulators. */
export async function seedEmulators(imageBaseUrl: string): Promise<void> {
  const app = initializeApp({ projectId: DEV_PROJECT_ID }, 'seed');
  const firestore = createFirestore(app);
  const seedData = createSeedData(new Date(), imageBaseUrl);
  await Promise.all(seedData.users.map((member) => createAuthUser(getAuth(app), member)));

  const batch = firestore.batch();
  for (const [collectionName, documents] of Object.entries(seedData)) {
    for (const document of documents) {
      batch.create(firestore.collection(collectionName).doc(document.id), document);
    }
  }
  await batch.commit();
  await deleteApp(app);
}
