import { HOUR_MS } from '@/domain/common/time';
import { ORDERING_VARIANTS, type Stage } from '@/test/screenshots/stage';
import {
  createCartLine,
  createMember,
  createOrder,
  createStore,
  moveOrderTo,
  submitPayment,
} from '@/test/support/backend';
import { copyOrderToEarlierDays } from '@/test/support/backend/orderHistory';
import { holdFirestoreRequests } from '@/test/support/browser/holdFirestoreRequests';
import { refuseFirestoreQueries } from '@/test/support/browser/refuseFirestoreQueries';

/** A store of its own, whose queue no other scenario changes. */
async function createStoreId() {
  return (
    await createStore({ name: 'Petik Mont Kiara', address: '1 Jalan Kiara, 50480 Kuala Lumpur' })
  ).id;
}

export async function captureTracking(stage: Stage) {
  const [member, otherMember, storeId] = await Promise.all([
    createMember(),
    createMember(),
    createStoreId(),
  ]);
  await Promise.all([
    createOrder({ member: otherMember, storeId }),
    createOrder({ member: await createMember(), storeId }),
  ]);
  const order = await createOrder({
    member,
    storeId,
    lines: [await createCartLine('mango-swirl', { sizeCode: 'M' })],
  });
  const phone = await stage.openPhone({ user: member, storeId });
  await phone.press(/^Order received/);
  await phone.capture('tracking-paid', ['malay', 'small']);

  await moveOrderTo(order.id, 'preparing');
  await phone.waitForText('Blending your order');
  await phone.capture('tracking-preparing');
  await moveOrderTo(order.id, 'ready');
  await phone.waitForText('Ready for you!');
  await phone.capture('tracking-ready', ORDERING_VARIANTS);
  await phone.setConnected(false);
  await phone.capture('tracking-offline');
  await phone.setConnected(true);
  await moveOrderTo(order.id, 'collected');
  await phone.waitForText('Enjoy every sip');
  await phone.capture('tracking-collected');
}

export async function captureUnfinishedOrders(stage: Stage) {
  const [member, storeId] = await Promise.all([
    createMember({ giftBalanceSen: 400 }),
    createStoreId(),
  ]);
  const pickupAt = new Date((Math.ceil(Date.now() / HOUR_MS) + 1) * HOUR_MS).toISOString();
  const scheduledOrder = await createOrder({ member, storeId, pickupAt });
  const pendingOrder = await createOrder({ member, storeId, status: 'pendingPayment' });
  const phone = await stage.openPhone({ user: member, storeId });
  await phone.waitForText('Waiting for payment');
  await phone.capture('home-active-orders', ['small']);

  await phone.press(/^Waiting for payment/);
  await phone.capture('tracking-pending', ['dark']);
  await submitPayment(pendingOrder.id, 'declined');
  await phone.waitForText('You weren’t charged');
  await phone.capture('tracking-failed');
  await phone.press('Close');

  await phone.press(/^You’re booked in/);
  await phone.capture('tracking-scheduled');
  await phone.press(/^Cancel order/);
  await phone.capture('tracking-cancel');
  await phone.press('Keep my order');
  await moveOrderTo(scheduledOrder.id, 'cancelled');
  await phone.waitForText('Order cancelled');
  await phone.capture('tracking-cancelled', ['dark', 'malay']);
  await phone.press('View receipt');
  await phone.waitForText('RM6.00 refunded');
  await phone.capture('receipt-refunded');
}

export async function captureHistory(stage: Stage) {
  const [member, storeId] = await Promise.all([
    createMember({ giftBalanceSen: 500 }),
    createStoreId(),
  ]);
  const lines = [
    await createCartLine('watermelon-cooler', { qty: 2 }),
    await createCartLine('pink-guava'),
  ];
  await copyOrderToEarlierDays(
    await createOrder({ member, storeId, status: 'collected', lines }),
    3,
  );
  await createOrder({ member, storeId, status: 'cancelled' });
  await createOrder({ member, storeId, status: 'ready' });
  const phone = await stage.openPhone({ user: member, storeId });
  await phone.openTab('Orders');
  await phone.waitForText('Yesterday');
  await phone.capture('orders', ORDERING_VARIANTS);
  await phone.press(/Collected/);
  await phone.capture('receipt', ORDERING_VARIANTS);
  await phone.setConnected(false);
  await phone.capture('receipt-offline', [], phone.page.getByText('Get help with this order'));
}

export async function captureEmptyHistory(stage: Stage) {
  const guestPhone = await stage.openPhone();
  await guestPhone.openTab('Orders');
  await guestPhone.capture('orders-guest');

  const phone = await stage.openPhone({ user: await createMember() });
  await phone.page.route(/Listen\/channel/, (route) => route.abort());
  await phone.openTab('Orders');
  await phone.capture('orders-loading');
  await phone.setConnected(false);
  await phone.capture('orders-offline');
  await phone.page.unroute(/Listen\/channel/);
  await phone.setConnected(true);
  await phone.waitForText('No orders yet');
  await phone.capture('orders-empty');
}

export async function captureRefusedHistory(stage: Stage) {
  const phone = await stage.openPhone({
    user: await createMember(),
    beforeLoad: (page) => refuseFirestoreQueries(page, 'orders'),
  });
  await phone.openTab('Orders');
  await phone.waitForText('Try again');
  await phone.capture('orders-error');
}

export async function captureUnreadableOrder(stage: Stage) {
  const phone = await stage.openPhone({ user: await createMember() });
  const openOrder = (orderId: string) =>
    phone.page.evaluate((data) => petik.push.tap({ title: '', body: '', data }), {
      target: 'order',
      orderId,
    });
  await openOrder('deleted');
  await phone.waitForText('Try again');
  await phone.capture('tracking-error');

  await phone.press('Back');
  await holdFirestoreRequests(phone.page);
  await openOrder('unanswered');
  await phone.capture('tracking-loading');
}
