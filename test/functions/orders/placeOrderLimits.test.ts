import { MAX_LINE_COUNT, MAX_LINE_QUANTITY, MAX_PENDING_ORDER_COUNT } from '@/domain/orders/api';
import { consumeRateLimit } from '@/functions/src/common/rateLimit';
import { PLACE_ORDER_LIMIT } from '@/functions/src/orders/placeOrder';
import { createOrderServer, type OrderServer } from '@/test/support/orders/createOrderServer';

let server: OrderServer;
beforeEach(async () => {
  server = await createOrderServer();
});
afterEach(() => server.stop());

describe('a malformed request', () => {
  it.each<[string, object]>([
    ['requestId', { requestId: '' }],
    ['storeId', { storeId: 'stores/other' }],
    ['lines', { lines: [] }],
    ['paymentMethod', { paymentMethod: 'cash' }],
    ['expectedPaidSen', { expectedPaidSen: '1600' }],
    ['expectedPaidSen', { expectedPaidSen: -1 }],
    ['pickupAt', { pickupAt: 'tomorrow' }],
  ])('names %s in %j', async (field, overrides) => {
    await expect(server.placeOrder(overrides)).rejects.toMatchObject({
      reason: 'invalidRequest',
      params: { field },
    });
  });

  it.each([
    { qty: 0 },
    { qty: -1 },
    { qty: 1.5 },
    { qty: MAX_LINE_QUANTITY + 1 },
    { addOns: [{ choiceId: 'chia', qty: 4 }] },
    { addOns: [{ choiceId: 'chia', qty: -1 }] },
  ])('is refused for a line with %j', async (fields) => {
    const lines = [{ ...server.line, ...fields }];

    await expect(server.placeOrder({ lines })).rejects.toMatchObject({ reason: 'invalidRequest' });
  });

  it('is refused for too many lines', async () => {
    const lines = Array.from({ length: MAX_LINE_COUNT + 1 }, () => server.line);

    await expect(server.placeOrder({ lines })).rejects.toMatchObject({ reason: 'invalidRequest' });
  });

  it('is refused for a pickup time that does not exist', async () => {
    await expect(server.placeOrder({ pickupAt: '2027-13-01T12:00:00Z' })).rejects.toMatchObject({
      reason: 'invalidPickupTime',
    });
  });
});

describe('the caller', () => {
  it('must be signed in', async () => {
    await expect(server.call('placeOrder', undefined, server.buildRequest())).rejects.toMatchObject(
      {
        reason: 'signInRequired',
      },
    );
  });

  it('must not have asked for deletion', async () => {
    await server.updateMember({ deletionRequestedAt: server.clock.now() });

    await expect(server.placeOrder()).rejects.toMatchObject({ reason: 'accountDisabled' });
  });

  it('has a limited number of unpaid orders', async () => {
    for (let count = 0; count < MAX_PENDING_ORDER_COUNT; count += 1) await server.placeOrder();

    await expect(server.placeOrder()).rejects.toMatchObject({ reason: 'tooManyPendingOrders' });
  });

  it('has a limited request rate', async () => {
    for (let count = 1; count < PLACE_ORDER_LIMIT.maxCount; count += 1) {
      await consumeRateLimit(server.services, PLACE_ORDER_LIMIT, server.member.id);
    }
    await server.placeOrder();

    await expect(server.placeOrder()).rejects.toMatchObject({ reason: 'rateLimited' });
  });
});
