export type DocumentFields = Record<string, unknown>;

/** The part of a document snapshot that the client and admin Firestore SDKs share. */
export interface SnapshotLike {
  id: string;
  data(): DocumentFields | undefined;
}

function convertTimestamps(value: unknown): unknown {
  if (typeof value !== 'object' || value === null || value instanceof Date) return value;
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if ('toDate' in value && typeof value.toDate === 'function') return value.toDate();
  // A field of type reference points to the SDK's cyclic object graph.
  if ('withConverter' in value && 'path' in value) return { reference: value.path };
  const definedEntries = Object.entries(value).filter(([, field]) => field !== null);
  return Object.fromEntries(definedEntries.map(([key, field]) => [key, convertTimestamps(field)]));
}

/**
 * Returns a snapshot's fields and `id`, with Timestamps as Dates and null fields omitted.
 * `T` is not checked: pass documents that the operator writes through their parser.
 */
export function readSnapshot<T = DocumentFields>(snapshot: SnapshotLike): T {
  return convertTimestamps({ ...snapshot.data(), id: snapshot.id }) as T;
}
