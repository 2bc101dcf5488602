// Firestore listeners update the tree on their own, so the tests run outside React's act environment.
import '@testing-library/react-native/dont-cleanup-after-each';

import { configure } from '@testing-library/react-native';

import { runCleanups } from '@/test/support/cleanups';

globalThis.IS_REACT_ACT_ENVIRONMENT = false;
configure({ asyncUtilTimeout: 20_000 });

let consoleError: jest.SpyInstance;

beforeEach(() => {
  consoleError = jest.spyOn(console, 'error');
});

afterEach(async () => {
  const loggedErrors = [...consoleError.mock.calls];
  await runCleanups();
  consoleError.mockRestore();
  expect(loggedErrors).toEqual([]);
});
