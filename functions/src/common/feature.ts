import type { HttpsFunction } from 'firebase-functions/https';
import { ValidationError, type Schema } from 'yup';

import { ApiFailure, type CallableName, type ResponseOf } from '@/domain/api';
import type { DocumentFields } from '@/domain/common/documents';
import type { ServerServices } from '@/functions/src/services/types';

export interface Caller {
  uid?: string;
  ipAddress: string;
}

export type Callable<Response> = (
  services: ServerServices,
  caller: Caller,
  data: unknown,
) => Promise<Response>;

/** A document before and after a write, as `readSnapshot` returns it. */
export interface DocumentChange<T = DocumentFields> {
  id: string;
  before?: T;
  after?: T;
}

/** Runs at least once per write and in any order, so `run` must be idempotent. */
export interface Trigger {
  collection: string;
  event: 'created' | 'written';
  run(services: ServerServices, change: DocumentChange): Promise<void>;
}

export interface Job {
  /** A cron expression in Malaysian time. */
  schedule: string;
  run(services: ServerServices): Promise<void>;
}

export type HttpEndpoint = (
  services: ServerServices,
  ...exchange: Parameters<HttpsFunction>
) => Promise<void> | void;

/** What a feature adds to the server. Each key is the name of a deployed function. */
export interface ServerFeature {
  callables?: { [Name in CallableName]?: Callable<ResponseOf<Name>> };
  triggers?: Record<string, Trigger>;
  jobs?: Record<string, Job>;
  endpoints?: Record<string, HttpEndpoint>;
}

/** The JavaScript SDK sends an `undefined` field as null. */
function omitNullFields(data: unknown): unknown {
  if (typeof data !== 'object' || Array.isArray(data)) return data;
  return Object.fromEntries(Object.entries(data ?? {}).filter(([, value]) => value !== null));
}

function parseRequest<Request>(schema: Schema<Request>, data: unknown): Request {
  try {
    return schema.validateSync(omitNullFields(data), { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new ApiFailure('invalidRequest', { field: error.path ?? '', rule: error.type ?? '' });
  }
}

/** Validates the request against `schema`, without casting, before `handle` receives it. */
export function defineCallable<Request, Response>(
  schema: Schema<Request>,
  handle: (services: ServerServices, caller: Caller, request: Request) => Promise<Response>,
): Callable<Response> {
  return async (services, caller, data) => handle(services, caller, parseRequest(schema, data));
}
