import * as logger from 'firebase-functions/logger';

import type { PushSender } from './types';

const INVALID_TOKEN_CODES = [
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
];

/** Sends to raw FCM registration tokens, with the credentials of the default Firebase app. */
export const fcmSender: PushSender = {
  async send(tokens, { title, body, data, category, timeToLiveMs }) {
    const { getMessaging } = await import('firebase-admin/messaging');
    const { responses } = await getMessaging().sendEachForMulticast({
      tokens,
      notification: { title, body },
      data,
      android: { priority: 'high', ttl: timeToLiveMs, notification: { channelId: category } },
    });

    const invalidTokens: string[] = [];
    const failedTokens: string[] = [];
    for (const [index, token] of tokens.entries()) {
      const errorCode = responses[index]?.error?.code;
      if (!errorCode) continue;
      logger.warn(`FCM did not accept a push: ${errorCode}`);
      (INVALID_TOKEN_CODES.includes(errorCode) ? invalidTokens : failedTokens).push(token);
    }
    return { invalidTokens, failedTokens };
  },
};
