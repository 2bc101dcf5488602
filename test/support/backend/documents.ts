import { randomInt } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { DEV_PROJECT_ID } from '@/dev/common/addresses';
import type { Collections } from '@/domain/collections';
import {
  createFirestore,
  getCollection,
  readDocument as read,
} from '@/functions/src/common/firestore';
import { addCleanup } from '@/test/support/cleanups';
import { createBuilders } from '@/test/support/server/builders';

const adminApp = initializeApp({ projectId: DEV_PROJECT_ID }, 'running-backend');
export const firestore = createFirestore(adminApp);
export const auth = getAuth(adminApp);

const builders = createBuilders({ firestore, auth, clock: { now: () => new Date() } });

/** Every test sees the public collections, so a document added to one is deleted afterwards. */
function deleteAfterTest<Build extends (...parameters: never[]) => Promise<{ id: string }>>(
  collectionName: string,
  build: Build,
) {
  return (async (...parameters) => {
    const document = await build(...parameters);
    addCleanup(() => firestore.collection(collectionName).doc(document.id).delete());
    return document;
  }) as Build;
}

export const { createAuthUser, createMember, createVoucher } = builders;
export const createStore = deleteAfterTest('stores', builders.createStore);
export const createMenuItem = deleteAfterTest('menuItems', builders.createMenuItem);
export const createReward = deleteAfterTest('rewards', builders.createReward);

/** Sets the claims too, so that the caller need not wait for the trigger. */
export async function createStaff(
  ...[staffStoreId, overrides]: Parameters<typeof builders.createStaff>
) {
  const staff = await builders.createStaff(staffStoreId, overrides);
  await auth.setCustomUserClaims(staff.id, { role: 'staff', staffStoreId });
  return staff;
}

export function generatePhoneNumber(): string {
  return `+60123${randomInt(100_000, 1_000_000)}`;
}

export function readDocument<Name extends keyof Collections>(collectionName: Name, id: string) {
  return read(getCollection(firestore, collectionName).doc(id));
}

export async function listDocuments<Name extends keyof Collections>(
  collectionName: Name,
  field: string,
  value: unknown,
) {
  const { docs } = await getCollection(firestore, collectionName).where(field, '==', value).get();
  return docs.map((snapshot) => snapshot.data());
}

export async function updateDocument(collectionName: string, id: string, fields: object) {
  await firestore.collection(collectionName).doc(id).update(fields);
}
