import type { AirwallexConfig } from '@/functions/src/services/airwallex/config';

export const FAKE_CREDENTIALS = {
  clientId: 'fake-client-id',
  apiKey: 'fake-api-key',
  webhookSecret: 'fake-webhook-secret',
};

/** Configures the real client for a fake at `apiUrl`, which browsers reach at `publicUrl`. */
export function getFakeAirwallexConfig(apiUrl: string, publicUrl = apiUrl): AirwallexConfig {
  return {
    ...FAKE_CREDENTIALS,
    apiUrl,
    checkoutScriptUrl: `${publicUrl}/airwallex/sdk.js`,
    checkoutEnvironment: 'demo',
    requestTimeoutMs: 20_000,
  };
}
