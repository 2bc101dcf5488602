import type { CollectionReference } from 'firebase-admin/firestore';

import type { TestServer } from '@/test/support/server';

async function dumpCollection(collection: CollectionReference): Promise<string[]> {
  const references = await collection.listDocuments();
  const dumps = references.map(async (reference) => {
    const [snapshot, subcollections] = await Promise.all([
      reference.get(),
      reference.listCollections(),
    ]);
    const nestedLines = await Promise.all(subcollections.map(dumpCollection));
    return [`${reference.path} ${JSON.stringify(snapshot.data())}`, ...nestedLines.flat()];
  });
  return (await Promise.all(dumps)).flat();
}

/** Returns each Firestore document, at any depth, and each Auth user that contains `text`. */
export async function findStoredText(server: TestServer, text: string): Promise<string[]> {
  const collections = await server.firestore.listCollections();
  const documentLines = (await Promise.all(collections.map(dumpCollection))).flat();
  const { users } = await server.auth.listUsers();
  const authLines = users.map((user) => `auth/${user.uid} ${JSON.stringify(user)}`);
  return [...documentLines, ...authLines].filter((line) => line.includes(text));
}
