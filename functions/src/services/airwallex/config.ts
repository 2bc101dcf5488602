export interface AirwallexConfig {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  /** The URL of Airwallex.js, which the launcher page loads. */
  checkoutScriptUrl: string;
  checkoutEnvironment: 'demo' | 'prod';
  clientId: string;
  apiKey: string;
  webhookSecret: string;
  requestTimeoutMs: number;
}
