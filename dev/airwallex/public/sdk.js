// Stands in for Airwallex.js. It checks the options that Petik depends on.
(() => {
  const checkoutPageUrl = new URL('checkout.html', document.currentScript.src);
  const REQUIRED_OPTIONS = ['intent_id', 'client_secret', 'currency', 'country_code', 'successUrl'];

  function redirectToCheckout(options) {
    const missingOption = REQUIRED_OPTIONS.find((name) => !options[name]);
    if (missingOption) throw new Error(`redirectToCheckout requires the option ${missingOption}`);
    const { intent_id, client_secret, successUrl, methods = ['card'] } = options;
    checkoutPageUrl.search = new URLSearchParams({
      intent_id,
      client_secret,
      successUrl,
      method: methods[0],
    });
    location.replace(checkoutPageUrl);
  }

  window.AirwallexComponentsSDK = {
    async init({ env, enabledElements }) {
      if (!['demo', 'prod'].includes(env)) throw new Error(`env must be demo or prod, not ${env}`);
      return enabledElements.includes('payments') ? { payments: { redirectToCheckout } } : {};
    },
  };
})();
