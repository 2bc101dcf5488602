import { defineInt, defineSecret, defineString, select } from 'firebase-functions/params';

// docs/deployment.md says where each value comes from.

export const SECRETS = {
  hashSecret: defineSecret('HASH_SECRET'),
  airwallexApiKey: defineSecret('AIRWALLEX_API_KEY'),
  airwallexWebhookSecret: defineSecret('AIRWALLEX_WEBHOOK_SECRET'),
  smtpPassword: defineSecret('SMTP_PASSWORD'),
  apnsPrivateKey: defineSecret('APNS_PRIVATE_KEY'),
  appleSignInPrivateKey: defineSecret('APPLE_SIGN_IN_PRIVATE_KEY'),
};

export const ENVIRONMENTS = ['production', 'sandbox'] as const;
const environmentOptions = { input: select([...ENVIRONMENTS]) };

export const PARAMETERS = {
  airwallexEnvironment: defineString('AIRWALLEX_ENVIRONMENT', environmentOptions),
  airwallexClientId: defineString('AIRWALLEX_CLIENT_ID'),
  smtpHost: defineString('SMTP_HOST'),
  smtpPort: defineInt('SMTP_PORT', { default: 587 }),
  smtpUser: defineString('SMTP_USER'),
  smsFromAddress: defineString('SMS_FROM_ADDRESS'),
  smsAddressTemplate: defineString('SMS_ADDRESS_TEMPLATE', {
    description: 'The gateway address for a phone number, such as {number}@sms.example.com',
  }),
  appleTeamId: defineString('APPLE_TEAM_ID'),
  appleBundleId: defineString('APPLE_BUNDLE_ID'),
  appleSignInKeyId: defineString('APPLE_SIGN_IN_KEY_ID'),
  apnsKeyId: defineString('APNS_KEY_ID'),
  apnsEnvironment: defineString('APNS_ENVIRONMENT', environmentOptions),
};

export const ORDER_PATH_MIN_INSTANCES = defineInt('ORDER_PATH_MIN_INSTANCES', {
  default: 1,
  description: 'Instances kept running for each function on the order path. Each is billed.',
});
