import type { NotificationCategory } from '@/domain/notifications/category';

export interface PushMessage {
  title: string;
  body: string;
  /** Delivered to the app's `onMessage` and tap handlers. */
  data: Record<string, string>;
  /** The ID of the Android notification channel. */
  category: NotificationCategory;
  /** How long FCM or APNs keeps the message for a device that is offline. */
  timeToLiveMs: number;
}

/** A token in neither list was accepted. */
export interface PushResult {
  /** Will never work again. */
  invalidTokens: string[];
  /** May work on a retry. */
  failedTokens: string[];
}

export interface PushSender {
  /** `tokens` have the format of `Member.pushTokens`. A rejection means that all of them failed. */
  send(tokens: string[], message: PushMessage): Promise<PushResult>;
}

export interface ApnsConfig {
  /** The contents of the `.p8` key file. */
  privateKey: string;
  keyId: string;
  teamId: string;
  bundleId: string;
  /** `api.push.apple.com`, or `api.sandbox.push.apple.com` for development builds. */
  host: string;
  port?: number;
  /** PEM certificates to trust in place of the system's. */
  trustedCertificates?: string[];
}
