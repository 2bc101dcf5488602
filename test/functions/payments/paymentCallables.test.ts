import { consumeRateLimit } from '@/functions/src/common/rateLimit';
import { hasOpenPayment } from '@/functions/src/payments/openPayments';
import { GATEWAY_REQUEST_LIMIT } from '@/functions/src/payments/reconcilePayment';
import { createOrderServer, type OrderServer } from '@/test/support/orders/createOrderServer';

let server: OrderServer;
beforeEach(async () => {
  server = await createOrderServer();
});
afterEach(() => server.stop());

const createPayment = (orderId: string) =>
  server.call('createPayment', server.member.id, { orderId });
const syncPayment = (paymentId: string) =>
  server.call('syncPayment', server.member.id, { paymentId });
const cancelPayment = (paymentId: string) =>
  server.call('cancelPayment', server.member.id, { paymentId });

describe('createPayment', () => {
  it('resumes the intent of a pending order', async () => {
    const { clientSecret } = await createPayment(await server.placeOrder());

    expect(server.airwallex.intents).toMatchObject([{ client_secret: clientSecret }]);
  });

  it('refuses an order that is paid, although no webhook said so', async () => {
    const orderId = await server.placeOrder();
    server.airwallex.submitAttempt(server.getIntent(orderId).id, 'succeeded');

    await expect(createPayment(orderId)).rejects.toMatchObject({ reason: 'paymentClosed' });
  });

  it('refuses while the bank is deciding', async () => {
    const orderId = await server.placeOrder();
    await server.completePayment(orderId, 'pending');

    await expect(createPayment(orderId)).rejects.toMatchObject({ reason: 'paymentInProgress' });
  });

  it('leaves the order pending when Airwallex is down', async () => {
    const orderId = await server.placeOrder();
    server.airwallex.faults.inject('serverError');

    await expect(createPayment(orderId)).rejects.toMatchObject({ reason: 'paymentUnavailable' });
    expect(await server.readStatus(orderId)).toBe('pendingPayment');
  });
});

describe('syncPayment', () => {
  it('does not cancel a payment that the member is approving in another app', async () => {
    const orderId = await server.placeOrder();
    await server.completePayment(orderId, 'redirected');

    expect(await syncPayment(orderId)).toEqual({ status: 'pending' });
    expect(server.getIntent(orderId).status).toBe('REQUIRES_CUSTOMER_ACTION');
  });

  it('has a limited request rate', async () => {
    const orderId = await server.placeOrder();
    for (let count = 1; count < GATEWAY_REQUEST_LIMIT.maxCount; count += 1) {
      await consumeRateLimit(server.services, GATEWAY_REQUEST_LIMIT, server.member.id);
    }
    await syncPayment(orderId);

    await expect(syncPayment(orderId)).rejects.toMatchObject({ reason: 'rateLimited' });
  });
});

describe('cancelPayment', () => {
  it('cancels the intent and fails the order', async () => {
    const orderId = await server.placeOrder();

    expect(await cancelPayment(orderId)).toEqual({ status: 'failed' });
    expect(server.getIntent(orderId).status).toBe('CANCELLED');
    expect(await server.readOrder(orderId)).toMatchObject({ failureReason: 'cancelled' });
  });

  it('pays the order if the payment succeeds between the retrieval and the cancellation', async () => {
    const orderId = await server.placeOrder();
    const { cancelIntent } = server.paymentGateway;
    jest.spyOn(server.paymentGateway, 'cancelIntent').mockImplementation((intentId) => {
      server.airwallex.submitAttempt(intentId, 'succeeded');
      return cancelIntent(intentId);
    });

    expect(await cancelPayment(orderId)).toEqual({ status: 'succeeded' });
  });

  it('leaves the order pending while the bank is deciding', async () => {
    const orderId = await server.placeOrder();
    await server.completePayment(orderId, 'pending');

    await expect(cancelPayment(orderId)).rejects.toMatchObject({ reason: 'paymentInProgress' });
    expect(await server.readStatus(orderId)).toBe('pendingPayment');
  });
});

it.each(Object.entries({ createPayment, syncPayment, cancelPayment }))(
  '%s does not reveal the payment of another member',
  async (_name, callWithPaymentId) => {
    const orderId = await server.placeOrder({}, server.staff.id);

    await expect(callWithPaymentId(orderId)).rejects.toMatchObject({ reason: 'notFound' });
  },
);

describe('hasOpenPayment', () => {
  it('is true for a pending payment', async () => {
    await server.placeOrder();

    expect(await hasOpenPayment(server.services, server.member.id)).toBe(true);
  });

  it('is true for a pending refund', async () => {
    await server.cancelAsStaff(await server.placePaidOrder());

    expect(await hasOpenPayment(server.services, server.member.id)).toBe(true);
  });

  it('is false once the refund has completed', async () => {
    await server.cancelAsStaff(await server.placePaidOrder());
    await server.settleRefunds();

    expect(await hasOpenPayment(server.services, server.member.id)).toBe(false);
  });
});
