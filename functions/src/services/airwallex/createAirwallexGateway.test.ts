import { DAY_MS } from '@/domain/common/time';
import {
  startAirwallexFixture,
  type AirwallexFixture,
} from '@/test/support/server/airwallexFixture';

let fixture: AirwallexFixture;
beforeEach(async () => {
  fixture = await startAirwallexFixture();
});
afterEach(() => fixture.stop());

describe('intents', () => {
  test('sends the amount in ringgit', async () => {
    await fixture.createIntent({ amountSen: 1650 });

    expect(fixture.airwallex.intents).toMatchObject([{ amount: 16.5, currency: 'MYR' }]);
  });

  test.each([201, 1610, 1999, 123_456])(
    'returns %i sen without a rounding error',
    async (amountSen) => {
      expect(await fixture.createIntent({ amountSen })).toMatchObject({ amountSen });
    },
  );

  test('a repeated paymentId returns the original intent with its client secret', async () => {
    const original = await fixture.createIntent();

    expect(await fixture.createIntent()).toEqual({ ...original, clientSecret: expect.any(String) });
  });

  test('recovers from duplicate_request on the first call', async () => {
    fixture.airwallex.faults.inject('duplicateRequest');

    expect(await fixture.createIntent()).toMatchObject({ paymentId: 'order-1' });
  });

  test('finds no intent for an unknown paymentId', async () => {
    await fixture.createIntent();

    expect(await fixture.gateway.findIntent('order-2')).toBeUndefined();
  });

  test('reports a decline through the latest attempt', async () => {
    const { id } = await fixture.createIntent();
    fixture.airwallex.submitAttempt(id, 'declined');

    expect(await fixture.gateway.getIntent(id)).toMatchObject({
      status: 'REQUIRES_PAYMENT_METHOD',
      latestAttemptStatus: 'FAILED',
    });
  });

  test.each([
    ['redirected', 'CANCELLED'],
    ['pending', 'PENDING'],
    ['succeeded', 'SUCCEEDED'],
  ] as const)('cancelling after a %s attempt returns %s', async (outcome, status) => {
    const { id } = await fixture.createIntent();
    fixture.airwallex.submitAttempt(id, outcome);

    expect(await fixture.gateway.cancelIntent(id)).toMatchObject({ status });
  });

  test('cancelling twice returns CANCELLED', async () => {
    const { id } = await fixture.createIntent();
    await fixture.gateway.cancelIntent(id);

    expect(await fixture.gateway.cancelIntent(id)).toMatchObject({ status: 'CANCELLED' });
  });

  test('lists only the intents created in the range', async () => {
    const { clock, gateway, createIntent } = fixture;
    await createIntent({ paymentId: 'yesterday' });
    clock.advance(DAY_MS);
    await createIntent({ paymentId: 'today' });

    expect(await gateway.listIntents({ from: clock.now(), to: clock.now() })).toMatchObject([
      { paymentId: 'today', createdAt: clock.now() },
    ]);
  });

  test('follows has_more through every page', async () => {
    const { airwallex, clock, gateway } = fixture;
    for (let index = 0; index < 450; index += 1) {
      const id = `order-${index}`;
      airwallex.createIntent({ request_id: id, merchant_order_id: id, amount: 2, currency: 'MYR' });
    }

    expect(await gateway.listIntents({ from: clock.now(), to: clock.now() })).toHaveLength(450);
  });
});

describe('refunds', () => {
  function createRefund(intentId: string, { requestId = 'refund-1', amountSen = 1650 } = {}) {
    return fixture.gateway.createRefund({ requestId, intentId, amountSen });
  }

  test('a repeated requestId returns the original refund', async () => {
    const intentId = await fixture.createPaidIntent();
    const original = await createRefund(intentId);

    expect(await createRefund(intentId)).toEqual(original);
  });

  test('rejects more than the captured amount', async () => {
    const intentId = await fixture.createPaidIntent();

    await expect(createRefund(intentId, { amountSen: 1651 })).rejects.toMatchObject({
      code: 'amount_above_limit',
    });
  });

  test('rejects an unpaid intent', async () => {
    const { id } = await fixture.createIntent();

    await expect(createRefund(id)).rejects.toMatchObject({ code: 'invalid_status_for_operation' });
  });

  test('a failed refund can be repeated with a new requestId', async () => {
    const intentId = await fixture.createPaidIntent();
    fixture.airwallex.faults.inject('refundFailed');
    for (const requestId of ['refund-1', 'refund-2']) {
      await createRefund(intentId, { requestId });
      fixture.airwallex.processRefunds();
    }

    expect(await fixture.gateway.listRefunds({ intentId })).toMatchObject([
      { status: 'ACCEPTED' },
      { status: 'FAILED' },
    ]);
  });

  test('lists a refund made in the dashboard', async () => {
    const intentId = await fixture.createPaidIntent();
    fixture.airwallex.refundInDashboard(intentId, 500);

    expect(await fixture.gateway.listRefunds({ intentId })).toMatchObject([{ amountSen: 500 }]);
  });
});
