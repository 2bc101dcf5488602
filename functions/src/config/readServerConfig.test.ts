import { readServerConfig } from './readServerConfig';

const VALID_ENVIRONMENT = {
  FIREBASE_CONFIG: JSON.stringify({ projectId: 'petik-live' }),
  HASH_SECRET: 'x'.repeat(32),
  AIRWALLEX_ENVIRONMENT: 'production',
  AIRWALLEX_CLIENT_ID: 'client-id',
  AIRWALLEX_API_KEY: 'api-key',
  AIRWALLEX_WEBHOOK_SECRET: 'webhook-secret',
  SMTP_HOST: 'smtp.example.com',
  SMTP_PORT: '587',
  SMTP_USER: 'user',
  SMTP_PASSWORD: 'password',
  SMS_FROM_ADDRESS: 'codes@example.com',
  SMS_ADDRESS_TEMPLATE: '{number}@sms.example.com',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_BUNDLE_ID: 'my.petik.app',
  APPLE_SIGN_IN_KEY_ID: 'KEY1',
  APPLE_SIGN_IN_PRIVATE_KEY: 'private-key',
  APNS_KEY_ID: 'KEY2',
  APNS_PRIVATE_KEY: 'private-key',
  APNS_ENVIRONMENT: 'production',
};

function readConfigWith(overrides: Partial<typeof VALID_ENVIRONMENT> = {}) {
  jest.replaceProperty(process, 'env', { ...process.env, ...VALID_ENVIRONMENT, ...overrides });
  return readServerConfig();
}

afterEach(() => jest.restoreAllMocks());

test('names every missing parameter and secret', () => {
  expect(() => readConfigWith({ SMTP_HOST: '', AIRWALLEX_API_KEY: '' })).toThrow(
    'Missing parameters or secrets: SMTP_HOST, AIRWALLEX_API_KEY',
  );
});

test.each([
  ['AIRWALLEX_ENVIRONMENT', 'live'],
  ['APNS_ENVIRONMENT', 'development'],
  ['HASH_SECRET', 'short'],
  ['SMS_ADDRESS_TEMPLATE', 'sms@example.com'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => readConfigWith({ [name]: value })).toThrow(name);
});

test('requires TLS for SMTP', () => {
  expect(readConfigWith().smtp.isTlsRequired).toBe(true);
});

test('pairs the sandbox API with the demo checkout', () => {
  expect(readConfigWith({ AIRWALLEX_ENVIRONMENT: 'sandbox' }).airwallex).toMatchObject({
    apiUrl: 'https://api.sandbox.airwallex.com',
    checkoutEnvironment: 'demo',
  });
});

test('derives the functions URL from the project ID', () => {
  expect(readConfigWith().settings.functionsBaseUrl).toBe(
    'https://asia-southeast1-petik-live.cloudfunctions.net',
  );
});

test('ignores the newline after a secret', () => {
  const { airwallex } = readConfigWith({ AIRWALLEX_WEBHOOK_SECRET: 'webhook-secret\n' });

  expect(airwallex.webhookSecret).toBe('webhook-secret');
});
