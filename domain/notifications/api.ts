import type { EmptyObject, Endpoint } from '@/domain/common/api';

/** `token` has the format of `Member.pushTokens`. */
export interface NotificationsApi {
  registerPushToken: Endpoint<{ token: string }, EmptyObject>;
  unregisterPushToken: Endpoint<{ token: string }, EmptyObject>;
}
