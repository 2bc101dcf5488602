import type { Provider, ResponseFailure } from '@parse/node-apn';
import * as logger from 'firebase-functions/logger';

import { SECOND_MS } from '@/domain/common/time';

import type { ApnsConfig, PushSender } from './types';

const HTTPS_PORT = 443;
const INVALID_TOKEN_REASONS = ['Unregistered', 'BadDeviceToken', 'DeviceTokenNotForTopic'];

function getFailureReason({ response, error }: ResponseFailure): string {
  return response?.reason ?? error?.message ?? 'unknown';
}

function getProviderOptions(config: ApnsConfig) {
  return {
    token: { key: Buffer.from(config.privateKey), keyId: config.keyId, teamId: config.teamId },
    address: config.host,
    port: config.port ?? HTTPS_PORT,
    ca: config.trustedCertificates,
  };
}

/** Sends to raw APNs device tokens. */
export function createApnsSender(getConfig: () => ApnsConfig): PushSender {
  // Apple throttles clients that open a connection or sign a provider token for each message.
  let provider: Provider | undefined;

  return {
    async send(tokens, { title, body, data, timeToLiveMs }) {
      const { default: apn } = await import('@parse/node-apn');
      const config = getConfig();
      provider ??= new apn.Provider(getProviderOptions(config));

      const notification = new apn.Notification({
        topic: config.bundleId,
        pushType: 'alert',
        alert: { title, body },
        sound: 'default',
        expiry: Math.floor((Date.now() + timeToLiveMs) / SECOND_MS),
        // On iOS, expo-notifications reads `content.data` only from the top-level `body` key.
        payload: { body: data },
      });
      const { failed } = await provider.send(notification, tokens);

      const invalidTokens: string[] = [];
      const failedTokens: string[] = [];
      for (const failure of failed) {
        const reason = getFailureReason(failure);
        logger.warn(`APNs did not accept a push: ${reason}`);
        (INVALID_TOKEN_REASONS.includes(reason) ? invalidTokens : failedTokens).push(
          failure.device,
        );
      }
      return { invalidTokens, failedTokens };
    },
  };
}
