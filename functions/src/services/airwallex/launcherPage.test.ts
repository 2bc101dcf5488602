import { getFakeAirwallexConfig } from '@/dev/airwallex/config';

import { renderLauncherPage } from './launcherPage';
import type { CheckoutSession } from './types';

function renderPage(overrides: Partial<CheckoutSession> = {}): string {
  return renderLauncherPage(getFakeAirwallexConfig('https://example.com'), {
    intentId: 'int_1',
    clientSecret: 'secret_1',
    method: 'fpx',
    successUrl: 'https://example.com/return',
    ...overrides,
  });
}

function readCheckoutOptions(page: string) {
  return JSON.parse(/openCheckout\((\{.*\})\)\.catch/.exec(page)?.[1] ?? '');
}

test('offers only the chosen method, for Malaysia', () => {
  expect(readCheckoutOptions(renderPage())).toMatchObject({
    methods: ['fpx'],
    country_code: 'MY',
    currency: 'MYR',
  });
});

test('a value cannot end the script element', () => {
  expect(renderPage({ clientSecret: '</script><b>' })).not.toContain('</script><b>');
});

test('escaping preserves the value', () => {
  const successUrl = 'https://example.com/?a="<b>"&c=\\';

  expect(readCheckoutOptions(renderPage({ successUrl }))).toMatchObject({ successUrl });
});
