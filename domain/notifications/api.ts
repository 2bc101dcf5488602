import { object, string } from 'yup';

import type { EmptyObject, Endpoint } from '@/domain/common/api';

/** The character class keeps a token from altering the APNs request path. */
export const pushTokenRequestSchema = object({
  token: string()
    .required()
    .matches(/^(ios|android):[\w:-]{1,512}$/),
}).noUnknown();

/** `token` has the format of `Member.pushTokens`. */
export interface NotificationsApi {
  registerPushToken: Endpoint<{ token: string }, EmptyObject>;
  unregisterPushToken: Endpoint<{ token: string }, EmptyObject>;
}
