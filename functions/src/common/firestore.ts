import type { App } from 'firebase-admin/app';
import {
  getFirestore,
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { Collections } from '@/domain/collections';
import { readSnapshot } from '@/domain/common/documents';

const PAGE_SIZE = 100;
// Five concurrent chunks keep a job near Airwallex's limit of 20 requests a second per endpoint.
const CHUNK_SIZE = 20;

export function createFirestore(app: App): Firestore {
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return firestore;
}

/** A collection whose snapshots hold `T`, as `readSnapshot` returns it. */
export function getTypedCollection<T extends object>(
  firestore: Firestore,
  path: string,
): CollectionReference<T> {
  return firestore.collection(path).withConverter<T>({
    toFirestore: (fields: object) => fields,
    fromFirestore: (snapshot) => readSnapshot<T>(snapshot),
  });
}

export function getCollection<Name extends keyof Collections>(firestore: Firestore, name: Name) {
  return getTypedCollection<Collections[Name]>(firestore, name);
}

/** Reads a document, inside `transaction` if one is given. */
export async function readDocument<T>(
  reference: DocumentReference<T>,
  transaction?: Transaction,
): Promise<T | undefined> {
  const snapshot: DocumentSnapshot<T> = await (transaction?.get(reference) ?? reference.get());
  return snapshot.data();
}

/**
 * `Promise.all` for checks that read in one transaction and can refuse the request. It rejects only
 * after all have ended, so that no read is sent after the rollback.
 */
export async function awaitChecks<T extends unknown[] | []>(checks: T) {
  await Promise.allSettled(checks);
  return Promise.all(checks);
}

/** Yields every match of `query`, one page at a time. */
export async function* readPages<T>(query: Query<T>): AsyncGenerator<QueryDocumentSnapshot<T>[]> {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < PAGE_SIZE) return;
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
}

async function processInSequence<T>(
  snapshots: QueryDocumentSnapshot<T>[],
  process: (document: T) => Promise<unknown>,
): Promise<void> {
  for (const snapshot of snapshots) {
    try {
      await process(snapshot.data());
    } catch (error) {
      logger.error(`Processing ${snapshot.ref.path} failed`, error);
    }
  }
}

/**
 * Runs `process` on every match of `query`. A failure is logged and does not stop the others. The
 * chunks of a page run concurrently, so the concurrency grows with the backlog, from 1 to 5.
 */
export async function processEachDocument<T>(
  query: Query<T>,
  process: (document: T) => Promise<unknown>,
): Promise<void> {
  for await (const page of readPages(query)) {
    const chunks = Array.from({ length: Math.ceil(page.length / CHUNK_SIZE) }, (_, index) =>
      page.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
    );
    await Promise.all(chunks.map((chunk) => processInSequence(chunk, process)));
  }
}
