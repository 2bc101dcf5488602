import { object, string } from 'yup';

export interface Endpoint<Request, Response> {
  request: Request;
  response: Response;
}

export type EmptyObject = Record<string, never>;

export const emptyRequestSchema = object({}).noUnknown();

/** A Firestore document ID. The pattern excludes `/`, which would address another path. */
export const documentIdSchema = string().matches(/^(?!__.*__$)(?!\.\.?$)[^/]{1,128}$/);

export type CommonFailureReason =
  | 'invalidRequest'
  | 'signInRequired'
  | 'profileRequired'
  | 'accountDisabled'
  | 'staffOnly'
  | 'notFound'
  | 'rateLimited'
  // The app assigns these two: no response arrived, or the response named no reason.
  | 'unreachable'
  | 'unexpected';
