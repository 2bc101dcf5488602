import { FAKE_CREDENTIALS } from '@/dev/airwallex/config';
import { DEV_PROJECT_ID } from '@/dev/common/addresses';
import { UNREDEEMED_GIFT_CODE } from '@/dev/seed/loyalty';
import { TEST_LOGINS } from '@/dev/seed/testLogins';

import { assertProductionOnly } from './bundleCheck';

function checkBundle(source: string, modulePaths: string[]) {
  return () =>
    assertProductionOnly({ path: 'index.js', contents: Buffer.from(source), modulePaths });
}

test('accepts a package that has a dev directory of its own', () => {
  expect(checkBundle('', ['/node_modules/expo/dev/index.js'])).not.toThrow();
});

test.each(['/dev/app/fakes/push.ts', 'test/support/waitUntil.ts'])(
  'rejects the module %s',
  (path) => {
    expect(checkBundle('', [path])).toThrow(path);
  },
);

test.each([
  DEV_PROJECT_ID,
  FAKE_CREDENTIALS.apiKey,
  FAKE_CREDENTIALS.webhookSecret,
  UNREDEEMED_GIFT_CODE,
  ...Object.values(TEST_LOGINS).map(({ phone }) => phone),
])('rejects the value %s in a production module', (value) => {
  expect(checkBundle(`const value = "${value}";`, ['/index.ts'])).toThrow(value);
});
