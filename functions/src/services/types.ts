import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { AppleTokenRevoker } from './apple/types';
import type { PaymentGateway } from './airwallex/types';
import type { PushSender } from './push/types';
import type { SmsSender } from './sms/types';

export interface Clock {
  now(): Date;
}

/** Read on use, because Firebase parameters and secrets have no value during deployment. */
export interface ServerSettings {
  /** Keys the hashes of sign-in codes, rate-limit subjects and deleted identities. */
  hashSecret: string;
  /** The URL under which HTTPS functions are served, without a trailing slash. */
  functionsBaseUrl: string;
}

export interface ServerServices {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  paymentGateway: PaymentGateway;
  smsSender: SmsSender;
  pushSender: PushSender;
  appleTokenRevoker: AppleTokenRevoker;
  getSettings(): ServerSettings;
}
