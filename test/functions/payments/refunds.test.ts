import { createOrderServer, type OrderServer } from '@/test/support/orders/createOrderServer';

let server: OrderServer;
beforeEach(async () => {
  server = await createOrderServer();
});
afterEach(() => server.stop());

async function placeCancelledOrder() {
  const orderId = await server.placePaidOrder();
  await server.cancelAsStaff(orderId);
  return orderId;
}

async function retryRefundsAfter(minutes: number) {
  server.advanceMinutes(minutes);
  await server.runJob('retryRefunds');
}

const readRefundStatus = async (orderId: string) =>
  (await server.readOrder(orderId)).refund?.status;

it('is pending until Airwallex accepts it', async () => {
  const orderId = await placeCancelledOrder();

  await server.runTriggers();
  await server.deliverWebhooks();

  expect(server.airwallex.refunds).toMatchObject([{ status: 'RECEIVED' }]);
  expect(await readRefundStatus(orderId)).toBe('pending');
});

it('completes and tells the member once, although the webhook is duplicated', async () => {
  const orderId = await placeCancelledOrder();
  server.airwallex.faults.inject('webhookDuplicated', { count: Infinity });

  await server.settleRefunds();

  expect(await readRefundStatus(orderId)).toBe('completed');
  expect(await server.listNotificationKinds()).toEqual(['orderCancelled', 'refundCompleted']);
});

it('completes without a webhook', async () => {
  const orderId = await placeCancelledOrder();
  await server.runTriggers();
  server.airwallex.processRefunds();

  await retryRefundsAfter(1);

  expect(await readRefundStatus(orderId)).toBe('completed');
});

it('is requested once when the trigger and the job run together', async () => {
  await placeCancelledOrder();
  const createRefund = jest.spyOn(server.paymentGateway, 'createRefund');

  await Promise.all([server.runTriggers(), server.runJob('retryRefunds')]);

  expect(createRefund).toHaveBeenCalledTimes(1);
});

it('is not requested again after a lost response', async () => {
  await placeCancelledOrder();
  server.airwallex.faults.inject('timeoutAfterAction', { target: 'createRefund' });
  const createRefund = jest.spyOn(server.paymentGateway, 'createRefund');
  await retryRefundsAfter(0);

  await retryRefundsAfter(1);

  expect(createRefund).toHaveBeenCalledTimes(1);
});

it('doubles the delay between attempts', async () => {
  await placeCancelledOrder();
  server.airwallex.faults.inject('serverError', { target: 'createRefund', count: Infinity });
  const attemptCounts = [];

  for (let minute = 0; minute < 8; minute += 1) {
    await retryRefundsAfter(1);
    attemptCounts.push(server.airwallex.faults.counts.serverError);
  }

  expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 3, 3, 4]);
});

it('covers only what the operator has not refunded in the dashboard', async () => {
  const orderId = await placeCancelledOrder();
  server.airwallex.refundInDashboard(server.getIntent(orderId).id, 500);

  await server.settleRefunds();

  expect(server.airwallex.refunds).toMatchObject([{ amount: 5 }, { amount: 11 }]);
  expect(await readRefundStatus(orderId)).toBe('completed');
});

it('is reported to the operator when Airwallex refuses the request', async () => {
  const orderId = await placeCancelledOrder();
  server.airwallex.openDispute(server.getIntent(orderId).id);

  await retryRefundsAfter(0);

  expect(await server.readDocument('refundFailures', orderId)).toMatchObject({
    cause: expect.stringContaining('invalid_status_for_operation'),
  });
});

it('is requested again when it fails after being accepted', async () => {
  const orderId = await placeCancelledOrder();
  await server.settleRefunds();
  for (const refund of server.airwallex.refunds) refund.status = 'FAILED';

  await server.postWebhook('refund.failed', server.airwallex.refunds[0]);
  await retryRefundsAfter(1);

  expect(server.getRefundedSen(orderId)).toBe(1600);
});

describe('after the status FAILED', () => {
  let orderId: string;
  beforeEach(async () => {
    orderId = await placeCancelledOrder();
    server.airwallex.faults.inject('refundFailed');
    await server.settleRefunds();
  });

  it('is reported to the operator and stays pending for the member', async () => {
    expect(await server.readDocuments('refundFailures')).toMatchObject([
      { id: orderId, amountSen: 1600 },
    ]);
    expect(await readRefundStatus(orderId)).toBe('pending');
  });

  it('is retried with a new request_id', async () => {
    await retryRefundsAfter(1);

    expect(new Set(server.airwallex.refunds.map((refund) => refund.request_id)).size).toBe(2);
  });

  it('is removed from the report when a retry succeeds', async () => {
    server.advanceMinutes(1);

    await server.settleRefunds();

    expect(await server.readDocuments('refundFailures')).toEqual([]);
  });
});
