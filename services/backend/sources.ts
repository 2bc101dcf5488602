import type { OrderByDirection, WhereFilterOp } from 'firebase/firestore';

import type { DocumentFields } from '@/domain/common/documents';
import type { ParseResult } from '@/domain/common/parsing';

export interface DocumentSource<T> {
  path: string;
  /** For documents that the operator writes. An invalid one is treated as absent. */
  parse?: (fields: DocumentFields) => ParseResult<T>;
  /** Keeps the result in unencrypted storage, for launch and offline use. */
  isPersisted?: boolean;
  /** The same for every user: it survives sign-out, and is retried without limit. */
  isPublic?: boolean;
  /** The app counts as offline while this source is disconnected or refused. */
  isConnectionProbe?: boolean;
}

export interface QuerySource<T> extends DocumentSource<T> {
  where?: [field: string, operator: WhereFilterOp, value: unknown][];
  orderBy?: [field: string, direction: OrderByDirection];
  limit?: number;
}

export interface SourceListener<T> {
  /** Receives only data that the server has confirmed, with this device's pending writes. */
  onData(data: T): void;
  /** The listener has lost the server, or has not reached it. It keeps trying. */
  onDisconnect?(): void;
  /** The listener has stopped. */
  onError(error: Error): void;
}
