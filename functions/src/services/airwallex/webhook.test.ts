import { signWebhook } from '@/dev/airwallex/webhookQueue';
import {
  startAirwallexFixture,
  type AirwallexFixture,
} from '@/test/support/server/airwallexFixture';

let fixture: AirwallexFixture;
beforeEach(async () => {
  fixture = await startAirwallexFixture();
});
afterEach(() => fixture.stop());

const BODY = JSON.stringify({
  id: 'evt_1',
  name: 'payment_intent.succeeded',
  data: { object: { id: 'int_1' } },
});

function createSignedRequest(body: string) {
  const headers = signWebhook(body, fixture.clock.now());
  return {
    rawBody: Buffer.from(body),
    timestamp: headers['x-timestamp'],
    signature: headers['x-signature'],
  };
}

test('reads the intent ID of intent, attempt, refund and dispute events', async () => {
  const { airwallex } = fixture;
  const { id: intentId } = await fixture.createIntent();
  airwallex.submitAttempt(intentId, 'declined');
  airwallex.submitAttempt(intentId, 'succeeded');
  airwallex.refundInDashboard(intentId, 100);
  airwallex.openDispute(intentId);

  expect(await fixture.receiveWebhooks()).toMatchObject([
    { intentId, name: 'payment_intent.requires_payment_method' },
    { intentId, name: 'payment_attempt.authorization_failed' },
    { intentId, name: 'payment_intent.requires_payment_method' },
    { intentId, name: 'payment_intent.succeeded' },
    { intentId, name: 'refund.received' },
    { intentId, name: 'payment_dispute.requires_response' },
  ]);
});

test('accepts a signature computed independently with OpenSSL', () => {
  const event = fixture.gateway.parseWebhook({
    rawBody: Buffer.from(BODY),
    timestamp: '1800000000000',
    signature: '2a99ba5a04b466dc1a9550e9d567b5a1eca0b4af1bb4fec56408601dae7f7a48',
  });

  expect(event).toMatchObject({ id: 'evt_1', intentId: 'int_1' });
});

test.each([
  ['a changed body', { rawBody: Buffer.from(BODY.replace('int_1', 'int_2')) }],
  ['a changed timestamp', { timestamp: '1' }],
  ['a missing timestamp', { timestamp: undefined }],
  ['a missing signature', { signature: undefined }],
  ['a signature of another length', { signature: 'abc' }],
])('rejects %s', (_description, overrides) => {
  expect(
    fixture.gateway.parseWebhook({ ...createSignedRequest(BODY), ...overrides }),
  ).toBeUndefined();
});

test.each(['', 'not JSON', 'null', '{"id":"evt_1"}'])('rejects the signed body "%s"', (body) => {
  expect(fixture.gateway.parseWebhook(createSignedRequest(body))).toBeUndefined();
});
