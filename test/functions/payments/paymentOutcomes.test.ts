import { createOrderServer, type OrderServer } from '@/test/support/orders/createOrderServer';

let server: OrderServer;
beforeEach(async () => {
  server = await createOrderServer();
});
afterEach(() => server.stop());

const submitAttempt = (paymentId: string, outcome: 'succeeded' | 'declined' | 'pending') =>
  server.airwallex.submitAttempt(server.getIntent(paymentId).id, outcome);

async function checkPaymentsAfter(minutes: number) {
  server.advanceMinutes(minutes);
  await server.runJob('checkPayments');
}

/** An FPX order whose bank has not answered by the timeout. */
async function placeTimedOutOrder() {
  const orderId = await server.placeOrder({ paymentMethod: 'fpx' });
  submitAttempt(orderId, 'pending');
  await checkPaymentsAfter(15);
  return orderId;
}

describe('a success without a webhook', () => {
  it('pays the order at the next check', async () => {
    const orderId = await server.placeOrder();
    submitAttempt(orderId, 'succeeded');

    await checkPaymentsAfter(1);

    expect(await server.readStatus(orderId)).toBe('paid');
  });

  it('pays the order at once when the app returns', async () => {
    const paymentId = await server.placeOrder();
    submitAttempt(paymentId, 'succeeded');

    const response = await server.call('syncPayment', server.member.id, { paymentId });

    expect(response).toEqual({ status: 'succeeded' });
    expect(await server.readStatus(paymentId)).toBe('paid');
  });

  it('pays the order when the first check comes after the timeout', async () => {
    const orderId = await server.placeOrder();
    submitAttempt(orderId, 'succeeded');

    await checkPaymentsAfter(20);

    expect(await server.readStatus(orderId)).toBe('paid');
  });
});

describe('a decline', () => {
  it.each(['declined', 'expired'] as const)(
    '%s fails the order and cancels the intent',
    async (outcome) => {
      const orderId = await server.placeOrder();

      await server.completePayment(orderId, outcome);

      expect(await server.readOrder(orderId)).toMatchObject({
        status: 'failed',
        failureReason: 'declined',
      });
      expect(server.getIntent(orderId).status).toBe('CANCELLED');
    },
  );

  it('frees the voucher for a retry, which is charged RM11', async () => {
    const request = { voucherCode: (await server.createVoucher()).code, expectedPaidSen: 1100 };
    await server.completePayment(await server.placeOrder(request), 'declined');

    const orderId = await server.placePaidOrder(request);

    expect(server.getIntent(orderId).captured_amount).toBe(11);
  });

  it('consumes no points or gift balance', async () => {
    await server.updateMember({ points: 120, giftBalanceSen: 100 });
    const reward = await server.createReward(server.item.id);
    const orderId = await server.placeOrder({ rewardId: reward.id, expectedPaidSen: 300 });

    await server.completePayment(orderId, 'declined');

    expect(await server.readMember()).toMatchObject({ points: 120, giftBalanceSen: 100 });
  });

  it('keeps the reservations until the intent is cancelled', async () => {
    const orderId = await server.placeOrder();
    server.airwallex.faults.inject('serverError', { target: 'cancelIntent', count: Infinity });

    await server.completePayment(orderId, 'declined');

    expect(await server.readStatus(orderId)).toBe('pendingPayment');
  });

  it('changes nothing when its event arrives while the order is preparing', async () => {
    await server.updateMember({ giftBalanceSen: 1000 });
    const orderId = await server.placeOrder({ expectedPaidSen: 600 });
    server.airwallex.faults.inject('webhookLate', { count: 2 });
    submitAttempt(orderId, 'declined');
    await server.completePayment(orderId);
    await server.advanceOrder(orderId, 'paid');
    server.advanceMinutes(20);

    expect(await server.deliverWebhooks()).toHaveLength(2);

    expect(await server.readStatus(orderId)).toBe('preparing');
    expect(await server.readMember()).toMatchObject({ giftBalanceSen: 0 });
  });
});

describe('the timeout', () => {
  it.each([
    [14, 'pendingPayment', 'REQUIRES_PAYMENT_METHOD'],
    [15, 'failed', 'CANCELLED'],
  ])(
    'after %d minutes, leaves the order %s and the intent %s',
    async (minutes, status, intentStatus) => {
      const orderId = await server.placeOrder();

      await checkPaymentsAfter(minutes);

      expect(await server.readStatus(orderId)).toBe(status);
      expect(server.getIntent(orderId).status).toBe(intentStatus);
    },
  );

  it('fails an order whose intent cannot be cancelled', async () => {
    expect(await server.readOrder(await placeTimedOutOrder())).toMatchObject({
      status: 'failed',
      failureReason: 'timeout',
    });
  });

  it('fails an order while Airwallex is down', async () => {
    const orderId = await server.placeOrder();
    server.airwallex.faults.inject('serverError', { count: Infinity });

    await checkPaymentsAfter(15);

    expect(await server.readStatus(orderId)).toBe('failed');
  });

  it('stops checking a cancelled intent after an hour', async () => {
    const orderId = await server.placeOrder();
    await checkPaymentsAfter(15);

    await checkPaymentsAfter(60);

    expect(await server.readDocument('payments', orderId)).not.toHaveProperty('nextCheckAt');
  });
});

describe('a success after the order has failed', () => {
  it('is refunded once, the member is told, and nothing enters the queue', async () => {
    const orderId = await placeTimedOutOrder();
    server.advanceMinutes(1);

    await server.completePayment(orderId);
    await server.runJob('checkPayments');
    await server.settleRefunds();

    expect(server.airwallex.refunds).toMatchObject([{ amount: 16, status: 'ACCEPTED' }]);
    expect(await server.listNotificationKinds()).toContain('latePaymentRefunded');
    expect(await server.readOrder(orderId)).toMatchObject({ status: 'failed', isActive: false });
  });

  it('is found days later without a webhook', async () => {
    const orderId = await placeTimedOutOrder();
    await checkPaymentsAfter(3 * 24 * 60);
    submitAttempt(orderId, 'succeeded');

    await checkPaymentsAfter(60);

    expect(await server.readOrder(orderId)).toMatchObject({ refund: { amountSen: 1600 } });
  });

  it('is found although the intent was cancelled and the webhook is lost', async () => {
    const orderId = await server.placeOrder();
    await checkPaymentsAfter(15);
    server.airwallex.succeedAfterCancellation(server.getIntent(orderId).id);

    await checkPaymentsAfter(1);

    expect(await server.readOrder(orderId)).toMatchObject({ refund: { amountSen: 1600 } });
  });
});

describe('a capture that differs from the payment', () => {
  it.each<object>([{ amount: 15 }, { currency: 'SGD' }])(
    'with %j fails the order and is refunded',
    async (fields) => {
      const orderId = await server.placeOrder();
      const intent = Object.assign(server.getIntent(orderId), fields);

      await server.completePayment(orderId);
      await server.settleRefunds();

      expect(await server.readStatus(orderId)).toBe('failed');
      expect(server.airwallex.refunds).toMatchObject([{ amount: intent.amount }]);
    },
  );
});

describe('a gift card payment', () => {
  async function purchaseGiftCard() {
    const request = { requestId: 'one', amountSen: 2000, paymentMethod: 'fpx' } as const;
    return (await server.call('purchaseGiftCard', server.member.id, request)).giftCardId;
  }

  it('issues the card when it succeeds after the timeout', async () => {
    const giftCardId = await purchaseGiftCard();
    submitAttempt(giftCardId, 'pending');
    await checkPaymentsAfter(15);

    await server.completePayment(giftCardId);

    expect(await server.readMember()).toMatchObject({ giftBalanceSen: 2000 });
    expect(await server.readDocuments('refunds')).toEqual([]);
  });

  it('issues the card once when the webhook and the app report it together', async () => {
    const paymentId = await purchaseGiftCard();

    await Promise.all([
      server.completePayment(paymentId),
      server.call('syncPayment', server.member.id, { paymentId }),
    ]);

    expect(await server.readDocuments('ledgerEntries')).toMatchObject([{ amount: 2000 }]);
  });
});
