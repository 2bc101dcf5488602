import type { AirwallexConfig } from './config';
import { CURRENCY } from './resources';
import type { CheckoutSession } from './types';

const COUNTRY_CODE = 'MY';

/** JSON for an inline script, in which a literal `</script>` would end the element. */
function toScriptLiteral(value: unknown): string {
  return JSON.stringify(value).replaceAll('<', '\\u003c');
}

function getCheckoutOptions(config: AirwallexConfig, session: CheckoutSession) {
  return {
    env: config.checkoutEnvironment,
    intent_id: session.intentId,
    client_secret: session.clientSecret,
    currency: CURRENCY,
    country_code: COUNTRY_CODE,
    methods: [session.method],
    successUrl: session.successUrl,
    applePayRequestOptions: { countryCode: COUNTRY_CODE },
  };
}

/**
 * An intent has no checkout URL: only Airwallex.js can open the hosted page. The page does not know
 * the member's language, so its one message is in both.
 */
export function renderLauncherPage(config: AirwallexConfig, session: CheckoutSession): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Petik</title>
<link rel="icon" href="data:,">
<style>
  body { display: grid; place-items: center; min-height: 100vh; margin: 0; text-align: center;
    font: 16px/1.5 system-ui, sans-serif; }
  #progress { width: 36px; height: 36px; border: 4px solid #ff6b0033; border-top-color: #ff6b00;
    border-radius: 50%; animation: rotate 0.9s linear infinite; }
  #failure { padding: 24px; }
  button { min-height: 54px; padding: 0 24px; border: 0; border-radius: 16px; background: #d24400;
    color: #fff; font: inherit; font-weight: 700; }
  @keyframes rotate { to { transform: rotate(1turn); } }
</style>
</head>
<body>
<div id="progress" role="progressbar" aria-label="Petik"></div>
<div id="failure" role="alert" hidden>
  <p>The payment page didn't open. Check your connection.</p>
  <p lang="ms">Halaman pembayaran tidak dapat dibuka. Semak sambungan anda.</p>
  <button onclick="location.reload()">Try again / <span lang="ms">Cuba lagi</span></button>
</div>
<script src="${encodeURI(config.checkoutScriptUrl)}"></script>
<script>
  async function openCheckout(options) {
    const { payments } = await AirwallexComponentsSDK.init({
      env: options.env,
      enabledElements: ['payments'],
    });
    await payments.redirectToCheckout(options);
  }
  openCheckout(${toScriptLiteral(getCheckoutOptions(config, session))}).catch(() => {
    document.getElementById('progress').hidden = true;
    document.getElementById('failure').hidden = false;
  });
</script>
</body>
</html>`;
}
