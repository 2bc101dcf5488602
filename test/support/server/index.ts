export { createTestServer, type TestServer } from './createTestServer';
export { DEFAULT_TEST_TIME } from './testClock';
