import { projectID, type StringParam } from 'firebase-functions/params';

import { FUNCTIONS_REGION } from '@/domain/api';
import { SECOND_MS } from '@/domain/common/time';
import type { AirwallexConfig } from '@/functions/src/services/airwallex/config';
import type { AppleConfig } from '@/functions/src/services/apple/createAppleTokenRevoker';
import type { ApnsConfig } from '@/functions/src/services/push/types';
import type { SmtpConfig } from '@/functions/src/services/sms/createSmtpSmsSender';
import type { ServerSettings } from '@/functions/src/services/types';

import { ENVIRONMENTS, PARAMETERS, SECRETS } from './parameters';

const MIN_HASH_SECRET_LENGTH = 32;

const AIRWALLEX_ENDPOINTS = {
  production: { apiUrl: 'https://api.airwallex.com', checkoutEnvironment: 'prod' },
  sandbox: { apiUrl: 'https://api.sandbox.airwallex.com', checkoutEnvironment: 'demo' },
} as const;

const APNS_HOSTS = { production: 'api.push.apple.com', sandbox: 'api.sandbox.push.apple.com' };

function assertValuesPresent(): void {
  const missingNames = [...Object.values(PARAMETERS), ...Object.values(SECRETS)]
    .filter((parameter) => !parameter.value())
    .map(({ name }) => name);
  if (missingNames.length > 0) {
    throw new Error(`Missing parameters or secrets: ${missingNames.join(', ')}`);
  }
}

function readEnvironment(parameter: StringParam) {
  const environment = ENVIRONMENTS.find((candidate) => candidate === parameter.value());
  if (environment) return environment;
  throw new Error(
    `${parameter.name} must be ${ENVIRONMENTS.join(' or ')}, not ${parameter.value()}`,
  );
}

function readSettings(): ServerSettings {
  const hashSecret = SECRETS.hashSecret.value();
  if (hashSecret.length < MIN_HASH_SECRET_LENGTH) {
    throw new Error(`HASH_SECRET must have at least ${MIN_HASH_SECRET_LENGTH} characters`);
  }
  const functionsBaseUrl = `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net`;
  return { hashSecret, functionsBaseUrl };
}

function readAirwallexConfig(): AirwallexConfig {
  return {
    ...AIRWALLEX_ENDPOINTS[readEnvironment(PARAMETERS.airwallexEnvironment)],
    checkoutScriptUrl: 'https://static.airwallex.com/components/sdk/v1/index.js',
    clientId: PARAMETERS.airwallexClientId.value(),
    // A secret that was piped in from a file ends with a newline.
    apiKey: SECRETS.airwallexApiKey.value().trim(),
    webhookSecret: SECRETS.airwallexWebhookSecret.value().trim(),
    requestTimeoutMs: 10 * SECOND_MS,
  };
}

function readSmtpConfig(): SmtpConfig {
  const addressTemplate = PARAMETERS.smsAddressTemplate.value();
  if (!addressTemplate.includes('{number}')) {
    throw new Error(`SMS_ADDRESS_TEMPLATE must contain {number}, and is ${addressTemplate}`);
  }
  return {
    host: PARAMETERS.smtpHost.value(),
    port: PARAMETERS.smtpPort.value(),
    user: PARAMETERS.smtpUser.value(),
    password: SECRETS.smtpPassword.value().trim(),
    isTlsRequired: true,
    fromAddress: PARAMETERS.smsFromAddress.value(),
    addressTemplate,
  };
}

function readApnsConfig(): ApnsConfig {
  return {
    host: APNS_HOSTS[readEnvironment(PARAMETERS.apnsEnvironment)],
    teamId: PARAMETERS.appleTeamId.value(),
    bundleId: PARAMETERS.appleBundleId.value(),
    keyId: PARAMETERS.apnsKeyId.value(),
    privateKey: SECRETS.apnsPrivateKey.value(),
  };
}

function readAppleConfig(): AppleConfig {
  return {
    teamId: PARAMETERS.appleTeamId.value(),
    clientId: PARAMETERS.appleBundleId.value(),
    keyId: PARAMETERS.appleSignInKeyId.value(),
    privateKey: SECRETS.appleSignInPrivateKey.value(),
  };
}

/** Throws an error that names each missing value, or the first invalid one. */
export function readServerConfig() {
  assertValuesPresent();
  return {
    settings: readSettings(),
    airwallex: readAirwallexConfig(),
    smtp: readSmtpConfig(),
    apns: readApnsConfig(),
    apple: readAppleConfig(),
  };
}

export type ServerConfig = ReturnType<typeof readServerConfig>;
