import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  type Firestore,
  type FirestoreError,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { readSnapshot, type DocumentFields, type SnapshotLike } from '@/domain/common/documents';
import { getValidValue } from '@/domain/common/parsing';
import type { Unsubscribe } from '@/services/device/types';

import type { FirebaseClient } from './firebaseClient';
import type { DocumentSource, QuerySource, SourceListener } from './sources';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

function readSourceDocument<T>(source: DocumentSource<T>, snapshot: SnapshotLike): T | undefined {
  return source.parse
    ? getValidValue(source.parse(readSnapshot(snapshot)))
    : readSnapshot<T>(snapshot);
}

function buildQuery<T>(firestore: Firestore, source: QuerySource<T>) {
  return query(
    collection(firestore, source.path),
    ...(source.where ?? []).map((condition) => where(...condition)),
    ...(source.orderBy ? [orderBy(...source.orderBy)] : []),
    ...(source.limit ? [limit(source.limit)] : []),
  );
}

export function createDatabaseClient({ firestore, auth }: FirebaseClient) {
  const getReference = (path: string) => doc(firestore, path);

  /** A new staff role reaches the rules only in a new ID token, so fetch one before any retry. */
  async function reportError(error: FirestoreError, listener: SourceListener<never>) {
    if (error.code === 'permission-denied')
      await Promise.allSettled([auth.currentUser?.getIdToken(true)]);
    listener.onError(error);
  }

  return {
    /** Unchanged documents keep their object identity, so memoized rows do not re-render. */
    watchQuery<T>(source: QuerySource<T>, listener: SourceListener<T[]>): Unsubscribe {
      const documentsById = new Map<string, T | undefined>();
      return onSnapshot(
        buildQuery(firestore, source),
        LISTEN_OPTIONS,
        (snapshot) => {
          for (const { type, doc: document } of snapshot.docChanges()) {
            if (type === 'removed') documentsById.delete(document.id);
            else documentsById.set(document.id, readSourceDocument(source, document));
          }
          // Offline, the SDK answers from its memory cache, which is empty after a launch.
          if (snapshot.metadata.fromCache) listener.onDisconnect?.();
          else listener.onData(snapshot.docs.flatMap(({ id }) => documentsById.get(id) ?? []));
        },
        (error) => void reportError(error, listener),
      );
    },

    watchDocument<T>(source: DocumentSource<T>, listener: SourceListener<T | null>): Unsubscribe {
      return onSnapshot(
        getReference(source.path),
        LISTEN_OPTIONS,
        (snapshot) => {
          if (snapshot.metadata.fromCache) listener.onDisconnect?.();
          else listener.onData((snapshot.exists() && readSourceDocument(source, snapshot)) || null);
        },
        (error) => void reportError(error, listener),
      );
    },

    // Listeners see a write at once. Its promise settles when the server answers.
    setDocument: (path: string, fields: DocumentFields) => setDoc(getReference(path), fields),
    updateDocument: (path: string, fields: DocumentFields) => updateDoc(getReference(path), fields),
    deleteDocument: (path: string) => deleteDoc(getReference(path)),

    /** Replaces a stream that died in the background, without waiting for the SDK's backoff. */
    async reconnect(): Promise<void> {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}

export type DatabaseClient = ReturnType<typeof createDatabaseClient>;
