import { postJson } from '@/dev/common/postJson';
import {
  startAirwallexFixture,
  type AirwallexFixture,
} from '@/test/support/server/airwallexFixture';

import { LATE_WEBHOOK_DELAY_MS } from './webhookQueue';

let fixture: AirwallexFixture;
beforeEach(async () => {
  fixture = await startAirwallexFixture();
});
afterEach(() => fixture.stop());

async function receiveEventNames() {
  return (await fixture.receiveWebhooks()).map((event) => event?.name);
}

test('refuses a request without a token', async () => {
  expect((await fetch(`${fixture.url}/api/v1/pa/payment_intents`)).status).toBe(401);
});

test.each([0, -100, 1650.5])(
  'refuses an amount of %d sen, and creates nothing',
  async (amountSen) => {
    await expect(fixture.createIntent({ amountSen })).rejects.toMatchObject({
      code: 'validation_error',
    });
    expect(fixture.airwallex.intents).toEqual([]);
  },
);

test('names the field of a malformed attempt', async () => {
  const { id } = await fixture.createIntent();

  const response = await postJson(`${fixture.url}/api/payment-intents/${id}/attempts`, {
    outcome: 'paid',
  });

  expect(await response.json()).toMatchObject({
    code: 'validation_error',
    message: expect.stringContaining('outcome'),
  });
});

test('refuses an attempt on a cancelled intent', async () => {
  const { id } = await fixture.createIntent();
  await fixture.gateway.cancelIntent(id);

  expect(() => fixture.airwallex.submitAttempt(id, 'succeeded')).toThrow('CANCELLED');
});

test.each([
  ['webhookLost', []],
  ['webhookDuplicated', ['requires_payment_method', 'requires_payment_method']],
  ['webhookLate', []],
] as const)('%s changes what is delivered at once', async (faultName, statuses) => {
  fixture.airwallex.faults.inject(faultName);
  await fixture.createIntent();

  expect(await receiveEventNames()).toEqual(statuses.map((status) => `payment_intent.${status}`));
});

test('webhookLate delivers the event after its delay', async () => {
  fixture.airwallex.faults.inject('webhookLate');
  await fixture.createIntent();
  fixture.clock.advance(LATE_WEBHOOK_DELAY_MS);

  expect(await receiveEventNames()).toHaveLength(1);
});

test('webhookReordered delivers the event after a later one', async () => {
  fixture.airwallex.faults.inject('webhookReordered');
  await fixture.createPaidIntent();

  expect(await receiveEventNames()).toEqual([
    'payment_intent.succeeded',
    'payment_intent.requires_payment_method',
  ]);
});

test('webhookWrongSignature delivers an event that the client rejects', async () => {
  fixture.airwallex.faults.inject('webhookWrongSignature');
  await fixture.createIntent();

  expect(await fixture.receiveWebhooks()).toEqual([undefined]);
});

test('webhookWrongAmount changes only the targeted event', async () => {
  fixture.airwallex.faults.inject('webhookWrongAmount', { target: 'payment_intent.succeeded' });
  await fixture.createPaidIntent();

  expect((await fixture.receiveWebhooks()).map((event) => event?.object.amount)).toEqual([
    16.5, 17.5,
  ]);
});
