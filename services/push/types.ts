import type { NotificationCategory } from '@/domain/notifications/category';
import type { PermissionService, Unsubscribe } from '@/services/device/types';

export interface ReceivedPush {
  title: string;
  body: string;
  data: Record<string, unknown>;
}

export interface PushService extends PermissionService {
  /** Returns this device's token, in the format of `Member.pushTokens`. */
  register(): Promise<string>;
  /** Revokes this device's token with FCM or APNs. */
  unregister(): Promise<void>;
  /** Fires when FCM or APNs replaces the token that `register` returned. */
  onTokenChange(handler: (token: string) => void): Unsubscribe;
  /** Fires for a push that arrives while the app is in the foreground. */
  onMessage(handler: (push: ReceivedPush) => void): Unsubscribe;
  /** Fires when the member taps a push, including the tap that launched the app. */
  onOpen(handler: (push: ReceivedPush) => void): Unsubscribe;
  /** Creates or renames Android's channels. Android prompts for permission only once one exists. */
  setChannelNames(names: Record<NotificationCategory, string>): Promise<void>;
}
