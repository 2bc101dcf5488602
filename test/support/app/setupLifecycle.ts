// Firestore listeners update the tree on their own, so the tests run outside React's act environment.
import '@testing-library/react-native/dont-cleanup-after-each';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { runCleanups } from '@/test/support/cleanups';

globalThis.IS_REACT_ACT_ENVIRONMENT = false;
configure({ asyncUtilTimeout: 20_000 });

// React Query's garbage collection timers would otherwise keep Jest running for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

// With parallel workers, the Firestore emulator now and then corrupts a listener's gRPC stream, or
// fails a write because a listener has just closed. The error is printed before each retry.
jest.retryTimes(2, { logErrorsBeforeRetry: true });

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
