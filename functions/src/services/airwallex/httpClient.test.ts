import { MINUTE_MS } from '@/domain/common/time';
import {
  startAirwallexFixture,
  type AirwallexFixture,
} from '@/test/support/server/airwallexFixture';

let fixture: AirwallexFixture;
beforeEach(async () => {
  fixture = await startAirwallexFixture();
});
afterEach(() => fixture.stop());

test('reuses the token', async () => {
  await fixture.createIntent({ paymentId: 'order-1' });
  await fixture.createIntent({ paymentId: 'order-2' });

  expect(fixture.airwallex.getLoginCount()).toBe(1);
});

test('concurrent requests share one login', async () => {
  await Promise.all(['a', 'b', 'c'].map((paymentId) => fixture.createIntent({ paymentId })));

  expect(fixture.airwallex.getLoginCount()).toBe(1);
});

test('replaces the token shortly before it expires', async () => {
  const { id } = await fixture.createIntent();
  fixture.clock.advance(29.5 * MINUTE_MS);

  await fixture.gateway.getIntent(id);

  expect(fixture.airwallex.getLoginCount()).toBe(2);
});

test('logs in again after a 401', async () => {
  fixture.airwallex.faults.inject('expiredToken');

  expect(await fixture.createIntent()).toMatchObject({ paymentId: 'order-1' });
});

test('rejects after a second 401', async () => {
  fixture.airwallex.faults.inject('expiredToken', { count: Infinity });

  await expect(fixture.createIntent()).rejects.toMatchObject({ status: 401 });
});

test('a failed login is not cached', async () => {
  const { apiKey } = fixture.config;
  fixture.config.apiKey = 'wrong';
  await expect(fixture.createIntent()).rejects.toMatchObject({ code: 'credentials_invalid' });
  fixture.config.apiKey = apiKey;

  expect(await fixture.createIntent()).toMatchObject({ paymentId: 'order-1' });
});

test.each([
  ['tooManyRequests', 429],
  ['serverError', 500],
] as const)('rejects on %s', async (faultName, status) => {
  fixture.airwallex.faults.inject(faultName);

  await expect(fixture.createIntent()).rejects.toMatchObject({ status });
});

test('rejects when no response arrives within requestTimeoutMs', async () => {
  fixture.config.requestTimeoutMs = 100;
  fixture.airwallex.faults.inject('timeoutBeforeAction');

  await expect(fixture.createIntent()).rejects.toMatchObject({ name: 'TimeoutError' });
});
