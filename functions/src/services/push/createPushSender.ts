import * as logger from 'firebase-functions/logger';

import {
  parsePushToken,
  PUSH_PLATFORMS,
  type PushPlatform,
} from '@/domain/notifications/pushToken';

import { createApnsSender } from './apnsSender';
import { fcmSender } from './fcmSender';
import type { ApnsConfig, PushMessage, PushResult, PushSender } from './types';

/** Never rejects, so that one platform's outage does not hide the other's result. */
async function sendToPlatform(
  sender: PushSender,
  tokens: string[],
  message: PushMessage,
): Promise<PushResult> {
  if (tokens.length === 0) return { invalidTokens: [], failedTokens: [] };
  const getDeviceToken = (token: string) => parsePushToken(token).deviceToken;
  const restorePrefixes = (deviceTokens: string[]) =>
    tokens.filter((token) => deviceTokens.includes(getDeviceToken(token)));

  try {
    const { invalidTokens, failedTokens } = await sender.send(tokens.map(getDeviceToken), message);
    return {
      invalidTokens: restorePrefixes(invalidTokens),
      failedTokens: restorePrefixes(failedTokens),
    };
  } catch (error) {
    logger.error(`Sending a push to ${tokens.length} device(s) failed`, error);
    return { invalidTokens: [], failedTokens: tokens };
  }
}

/** Routes each token to APNs or FCM. `getConfig` is called on use, when secrets have a value. */
export function createPushSender(getConfig: () => ApnsConfig): PushSender {
  const senders: Record<PushPlatform, PushSender> = {
    ios: createApnsSender(getConfig),
    android: fcmSender,
  };

  return {
    async send(tokens, message) {
      const results = await Promise.all(
        PUSH_PLATFORMS.map((platform) => {
          const platformTokens = tokens.filter(
            (token) => parsePushToken(token).platform === platform,
          );
          return sendToPlatform(senders[platform], platformTokens, message);
        }),
      );
      return {
        invalidTokens: results.flatMap((result) => result.invalidTokens),
        failedTokens: results.flatMap((result) => result.failedTokens),
      };
    },
  };
}
