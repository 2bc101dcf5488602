import { addMilliseconds, MINUTE_MS } from '@/domain/common/time';
import { listPickupSlots } from '@/domain/orders/pickupTime';
import { createQrPayload } from '@/domain/orders/qrPayload';
import type { CartLine, OrderStatus } from '@/domain/orders/types';
import { SCREEN_VARIANTS, type Stage } from '@/test/screenshots/stage';
import {
  createCartLine,
  createMember,
  createOrder,
  createStaff,
  createStore,
  updateDocument,
} from '@/test/support/backend';
import type { Phone } from '@/test/support/browser/phone';

interface CounterOrder {
  name: string;
  status: OrderStatus;
  lines: CartLine[];
  ageMinutes?: number;
  pickupAt?: string;
}

async function createCounterOrder(storeId: string, { name, ageMinutes, ...options }: CounterOrder) {
  const order = await createOrder({ member: await createMember({ name }), storeId, ...options });
  if (ageMinutes) {
    await updateDocument('orders', order.id, {
      dueAt: addMilliseconds(new Date(), -ageMinutes * MINUTE_MS),
    });
  }
  return order;
}

async function createDrinkLines() {
  return {
    greens: await createCartLine('cameron-greens', {
      qty: 2,
      sizeCode: 'M',
      choiceIds: ['less-ice'],
      addOns: [{ choiceId: 'chia', qty: 2 }],
    }),
    watermelon: await createCartLine('watermelon-cooler', { choiceIds: ['no-ice'] }),
    carrot: await createCartLine('sunrise-carrot', { sizeCode: 'L' }),
    avocado: await createCartLine('avocado-gula-melaka'),
  };
}

async function createBusyStore() {
  const store = await createStore({ prepMinutes: 8 });
  const { greens, watermelon, carrot, avocado } = await createDrinkLines();
  const pickupAt = listPickupSlots(store, new Date())[3]?.toISOString();
  const orders: CounterOrder[] = [
    { name: 'Hafiz', status: 'paid', lines: [greens, watermelon], ageMinutes: 9 },
    { name: 'Mei Ling', status: 'paid', lines: [avocado], ageMinutes: 4 },
    { name: 'Priya', status: 'paid', lines: [carrot], pickupAt },
    {
      name: 'Nurul Syafiqah binti Mohd Kamaruddin',
      status: 'preparing',
      lines: [carrot, avocado],
      ageMinutes: 3,
    },
    { name: 'Daniel Wong', status: 'ready', lines: [greens] },
    { name: 'Aina Rahman', status: 'ready', lines: [watermelon] },
  ];
  await Promise.all(orders.map((order) => createCounterOrder(store.id, order)));
  return store;
}

async function openScanner(phone: Phone) {
  await phone.page.evaluate(() => (petik.camera.viewfinder.hasCodeList = false));
  await phone.press('Scan pickup');
}

export async function captureQueue(stage: Stage) {
  const store = await createBusyStore();
  const phone = await stage.openPhone({ user: await createStaff(store.id) });
  await phone.waitForText('Mei Ling');
  await phone.capture('queue', [...SCREEN_VARIANTS, 'tablet', 'largeText']);

  await phone.press(/^Cancel order/);
  await phone.capture('cancel', SCREEN_VARIANTS);
  await phone.press('Another reason', 'radio');
  await phone.press('Cancel and refund');
  await phone.waitForText('Write a reason for the customer.');
  await phone.capture('cancel-other-reason');
  await phone.press('Close');

  await phone.press(/^Preparing/, 'tab');
  await phone.capture('queue-preparing');
  await phone.press(/^Ready/, 'tab');
  await phone.capture('queue-ready');

  await phone.press('Pause new orders');
  await phone.capture('pause', ['malay']);
  await phone.press('Pause for 20 min');
  await phone.waitForText(/^Paused until/);
  await phone.press(/^Paid/, 'tab');
  await phone.capture('queue-paused', SCREEN_VARIANTS);

  await phone.press('Hand over by number');
  await phone.capture('handover', SCREEN_VARIANTS);
  await phone.enterText('Pickup number or name', 'ri');
  await phone.capture('handover-not-ready');
  await phone.enterText('Pickup number or name', 'Zul');
  await phone.capture('handover-no-match');
  await phone.enterText('Pickup number or name', 'Daniel');
  await phone.press(/^Hand over, order/);
  await phone.capture('handover-confirm', SCREEN_VARIANTS);
  await phone.press('Cancel');
  await phone.press('Back');

  await phone.setConnected(false);
  await phone.waitForText('Connection lost');
  await phone.capture('queue-offline', ['small', 'tablet']);
  await phone.setConnected(true);

  await phone.page.route('**/advanceOrder', (route) => route.abort());
  await phone.press(/^Start preparing/);
  await phone.waitForText(/wasn’t updated/);
  await phone.capture('queue-tap-refused');
}

export async function captureEmptyQueue(stage: Stage) {
  const store = await createStore();
  const phone = await stage.openPhone({ user: await createStaff(store.id) });
  await phone.waitForText('All caught up');
  await phone.capture('queue-empty', ['tablet']);

  await phone.press('Hand over by number');
  await phone.capture('handover-empty');
  await phone.press('Back to the queue');

  await phone.page.evaluate(() => (petik.camera.permission.answer = 'denied'));
  await openScanner(phone);
  await phone.waitForText('Camera access is off');
  await phone.capture('scanner-denied', ['small']);
}

export async function captureUnloadedQueue(stage: Stage) {
  stage.expectConsoleError(/Could not reach Cloud Firestore backend/);
  const member = await createMember();
  const phone = await stage.openPhone({ user: member });
  // Holds the request that adds the queue's listener; the open response stream still delivers the role.
  await phone.page.route('**/Listen/channel*', (route) =>
    route.request().method() === 'POST' ? undefined : route.continue(),
  );
  await updateDocument('users', member.id, { role: 'staff', staffStoreId: 'ttdi' });
  await phone.waitForText('Connecting…');
  await phone.capture('queue-loading');

  await phone.setConnected(false);
  await phone.waitForText('Connection lost');
  await phone.capture('queue-error');
}

export async function captureSoldOutList(stage: Stage) {
  const phone = await stage.openPhone({ user: await createStaff('bangsar') });
  await phone.press('Sold-out drinks');
  await phone.waitForText('Available');
  await phone.capture('sold-out', SCREEN_VARIANTS);
  await phone.press(/^Sold out/, 'tab');
  await phone.capture('sold-out-filtered');
  await phone.enterText('Search drinks or ingredients', 'durian');
  await phone.capture('sold-out-no-match');
}

export async function captureScanResults(stage: Stage) {
  const [store, otherStore] = await Promise.all([
    createStore(),
    createStore({ name: 'Petik Mont Kiara' }),
  ]);
  const { greens, watermelon } = await createDrinkLines();
  const order = { name: 'Aina Rahman', lines: [greens, watermelon] };
  const [readyOrder, preparingOrder, otherStoreOrder] = await Promise.all([
    createCounterOrder(store.id, { ...order, status: 'ready' }),
    createCounterOrder(store.id, { ...order, status: 'preparing' }),
    createCounterOrder(otherStore.id, { ...order, status: 'paid' }),
  ]);
  const phone = await stage.openPhone({ user: await createStaff(store.id) });

  async function scanCode(payload: string, expectedText: string) {
    await phone.page.evaluate((value) => petik.camera.scan(value), payload);
    await phone.waitForText(expectedText);
  }

  await openScanner(phone);
  await phone.waitForText(/^Point the camera/);
  await phone.capture('scanner', [...SCREEN_VARIANTS, 'tablet']);
  await scanCode(createQrPayload(readyOrder), 'Scan next');
  await phone.capture('scan-collected', SCREEN_VARIANTS);
  await scanCode(createQrPayload(preparingOrder), 'Not ready');
  await phone.capture('scan-not-ready');
  await scanCode(createQrPayload(otherStoreOrder), 'Wrong store');
  await phone.capture('scan-wrong-store');
  await scanCode(createQrPayload(readyOrder), 'Already collected');
  await phone.capture('scan-already-collected');
  await scanCode('https://example.com/menu', 'Not a Petik pickup code');
  await phone.capture('scan-invalid');
  await phone.setConnected(false);
  await phone.waitForText(/^You.re offline/);
  await scanCode(createQrPayload(preparingOrder), 'No connection');
  await phone.capture('scan-offline');
  await phone.setConnected(true);

  await phone.page.route('**/collectOrder', () => {});
  await scanCode(createQrPayload(otherStoreOrder), 'Checking the code…');
  await phone.capture('scan-checking');
}
