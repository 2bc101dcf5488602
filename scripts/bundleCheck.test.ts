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

test('rejects a test login that was copied into a production module', () => {
  const { phone } = TEST_LOGINS.member;

  expect(checkBundle(`const phone = "${phone}";`, ['/index.ts'])).toThrow(phone);
});
