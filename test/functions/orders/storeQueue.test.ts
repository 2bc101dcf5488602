import { createOrderServer, type OrderServer } from '@/test/support/orders/createOrderServer';

let server: OrderServer;
beforeEach(async () => {
  server = await createOrderServer();
});
afterEach(() => server.stop());

const PICKUP_AT = '2027-03-01T13:00:00+08:00';

const parseTime = (time: string) => new Date(`2027-03-01T${time}:00+08:00`);

async function readOrderCount() {
  const [queue] = await server.readDocuments('storeQueues');
  return queue?.orderCount ?? 0;
}

/** Pays for an order now, and lets a minute pass so that the next one is behind it. */
async function enqueueOrder() {
  const orderId = await server.placePaidOrder();
  await server.runTriggers();
  server.advanceMinutes(1);
  return orderId;
}

describe('an order for now', () => {
  it('is ready in prepMinutes when the queue is empty', async () => {
    expect(await server.readOrder(await enqueueOrder())).toMatchObject({
      ordersAhead: 0,
      readyEta: parseTime('12:10'),
    });
  });

  it('waits two minutes longer for each order ahead', async () => {
    await enqueueOrder();
    await enqueueOrder();

    expect(await server.readOrder(await enqueueOrder())).toMatchObject({
      ordersAhead: 2,
      readyEta: parseTime('12:16'),
    });
  });

  it('moves up when an order ahead is cancelled', async () => {
    const firstOrderId = await enqueueOrder();
    const secondOrderId = await enqueueOrder();

    await server.cancelAsStaff(firstOrderId);
    await server.runTriggers();

    expect(await server.readOrder(secondOrderId)).toMatchObject({
      ordersAhead: 0,
      readyEta: parseTime('12:12'),
    });
  });

  it('is not rewritten when an order joins behind it', async () => {
    const reference = server.firestore.collection('orders').doc(await enqueueOrder());
    const { updateTime } = await reference.get();

    await enqueueOrder();

    expect((await reference.get()).updateTime).toEqual(updateTime);
  });

  it('gets a new estimate when the old one passes before staff start', async () => {
    const orderId = await enqueueOrder();
    server.clock.set(parseTime('12:11'));

    await server.runJob('refreshDueQueues');

    expect(await server.readOrder(orderId)).toMatchObject({ readyEta: parseTime('12:21') });
  });
});

describe('orderCount', () => {
  it('counts paid and preparing orders only', async () => {
    await server.placeOrder();
    await server.placeReadyOrder();
    await server.advanceOrder(await server.placePaidOrder(), 'paid');

    await enqueueOrder();

    expect(await readOrderCount()).toBe(2);
  });

  it('returns to 0 when the last order is ready', async () => {
    const orderId = await enqueueOrder();

    await server.advanceOrder(orderId, 'paid');
    await server.advanceOrder(orderId, 'preparing');
    await server.runTriggers();

    expect(await readOrderCount()).toBe(0);
  });
});

describe('a scheduled order', () => {
  it('is due prepMinutes before its pickup time', async () => {
    const orderId = await server.placePaidOrder({ pickupAt: PICKUP_AT });

    expect(await server.readOrder(orderId)).toMatchObject({
      dueAt: parseTime('12:50'),
      readyEta: parseTime('13:00'),
    });
  });

  it('delays nobody before it is due', async () => {
    await server.placePaidOrder({ pickupAt: PICKUP_AT });

    expect(await server.readOrder(await enqueueOrder())).toMatchObject({ ordersAhead: 0 });
  });

  it('joins the queue when it comes due', async () => {
    const orderId = await server.placePaidOrder({ pickupAt: PICKUP_AT });
    server.clock.set(parseTime('12:51'));

    await server.runJob('refreshDueQueues');

    expect(await readOrderCount()).toBe(1);
    expect(await server.readOrder(orderId)).toMatchObject({
      ordersAhead: 0,
      readyEta: parseTime('13:00'),
    });
  });

  it('is due at once if its slot became too close during the payment', async () => {
    const orderId = await server.placeOrder({ pickupAt: '2027-03-01T12:10:00+08:00' });
    server.advanceMinutes(5);

    await server.completePayment(orderId);

    expect(await server.readOrder(orderId)).toMatchObject({
      dueAt: parseTime('12:05'),
      readyEta: parseTime('12:15'),
    });
  });
});

describe('startOrderNow', () => {
  it('puts a scheduled order at the end of the queue', async () => {
    const orderId = await server.placePaidOrder({ pickupAt: PICKUP_AT });
    await enqueueOrder();

    await server.call('startOrderNow', server.member.id, { orderId });
    await server.runTriggers();

    const order = await server.readOrder(orderId);
    expect(order).toMatchObject({ ordersAhead: 1, readyEta: parseTime('12:13') });
    expect(order).not.toHaveProperty('pickupAt');
  });

  it('keeps the position of an order that is already due', async () => {
    const orderId = await enqueueOrder();

    await server.call('startOrderNow', server.member.id, { orderId });

    expect(await server.readOrder(orderId)).toMatchObject({ dueAt: parseTime('12:00') });
  });

  it('refuses an unpaid order', async () => {
    const orderId = await server.placeOrder({ pickupAt: PICKUP_AT });

    await expect(server.call('startOrderNow', server.member.id, { orderId })).rejects.toMatchObject(
      {
        reason: 'statusChanged',
      },
    );
  });

  it('refuses anyone but the owner', async () => {
    const orderId = await server.placePaidOrder({ pickupAt: PICKUP_AT });

    await expect(server.call('startOrderNow', server.staff.id, { orderId })).rejects.toMatchObject({
      reason: 'notFound',
    });
  });
});
