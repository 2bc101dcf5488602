// Helpers for the backend that `npm run run-with-backend` starts, shared by the acceptance tests,
// the browser test, the screenshot run and the benchmark.
export * from './documents';
export * from './orders';
export * from './requests';
