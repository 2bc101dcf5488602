import { screen, waitFor } from '@testing-library/react-native';

import { addMilliseconds, MINUTE_MS } from '@/domain/common/time';
import { listPickupSlots } from '@/domain/orders/pickupTime';
import { formatDate } from '@/locales/dateFormats';
import { playHaptic } from '@/services/haptics';
import { press } from '@/test/support/app/actions';
import type { Device } from '@/test/support/app/launchApp';
import { createCounter, launchQueue, waitForCounts } from '@/test/support/app/staffCounter';
import { callAs, createOrder } from '@/test/support/backend';

jest.mock('@/services/haptics', () => ({ playHaptic: jest.fn() }));

beforeEach(() => jest.mocked(playHaptic).mockClear());

/** Returning to the foreground makes the app read the clock without waiting for its next tick. */
function setTime(device: Device, instant: Date) {
  device.clock.set(instant);
  device.lifecycle.enterForeground();
}

async function launchWithScheduledOrder() {
  const { store, staff, member } = await createCounter();
  const pickupAt = listPickupSlots(store, new Date())[3] as Date;
  const order = await createOrder({ member, storeId: store.id, pickupAt: pickupAt.toISOString() });
  const { device } = await launchQueue(staff);
  return { device, member, order, pickupAt };
}

test('a new order plays one sound and haptic, and the orders at launch play none', async () => {
  const { store, staff, member } = await createCounter('paid');
  const { device } = await launchQueue(staff);

  await createOrder({ member, storeId: store.id });

  await waitForCounts({ Paid: 2 });
  await waitFor(() => expect(device.sound.playCount).toBe(1));
  expect(playHaptic).toHaveBeenCalledTimes(1);
});

test('a new order plays a sound while staff are in the customer tabs', async () => {
  const { store, staff, member } = await createCounter();
  const { device } = await launchQueue(staff);
  await press('Profile and customer app');

  await createOrder({ member, storeId: store.id });

  await waitFor(() => expect(device.sound.playCount).toBe(1));
});

test('a scheduled order shows its pickup time in the Paid column', async () => {
  const { pickupAt } = await launchWithScheduledOrder();

  await waitForCounts({ Paid: 1 });
  expect(screen.getByText(`Pickup at ${formatDate(pickupAt, 'time', 'en')}`)).toBeOnTheScreen();
  expect(screen.getByText(/^Due in \d+ min$/)).toBeOnTheScreen();
});

test('a scheduled order comes due with a sound, prepMinutes before its pickup time', async () => {
  const { device, pickupAt } = await launchWithScheduledOrder();

  setTime(device, addMilliseconds(pickupAt, -10 * MINUTE_MS));

  expect(await screen.findByRole('button', { name: /^Start preparing/ })).toBeOnTheScreen();
  await waitFor(() => expect(device.sound.playCount).toBe(1));
});

test('a scheduled order comes due with a sound when its member starts it', async () => {
  const { device, member, order } = await launchWithScheduledOrder();

  await callAs(member, 'startOrderNow', { orderId: order.id });

  expect(await screen.findByRole('button', { name: /^Start preparing/ })).toBeOnTheScreen();
  await waitFor(() => expect(device.sound.playCount).toBe(1));
});

test('a card shows the time since its order came due', async () => {
  const {
    staff,
    orders: [order],
  } = await createCounter('paid');
  const { device } = await launchQueue(staff);

  setTime(device, addMilliseconds(order.dueAt as Date, 12 * MINUTE_MS));

  expect(await screen.findByText('12 min')).toBeOnTheScreen();
});

test('the screen stays awake until staff leave the queue', async () => {
  const { staff } = await createCounter();
  const { device } = await launchQueue(staff);
  expect(device.display.state.isKeptAwake).toBe(true);

  await press('Profile and customer app');

  await waitFor(() => expect(device.display.state.isKeptAwake).toBe(false));
});

test('a warning shows while the connection is lost, and the orders remain', async () => {
  const { staff } = await createCounter('paid');
  const { device } = await launchQueue(staff);

  device.connectivity.setConnected(false);
  expect(await screen.findByRole('alert', { name: /Connection lost/ })).toBeOnTheScreen();
  await waitForCounts({ Paid: 1 });

  device.connectivity.setConnected(true);
  await screen.findByText('Live · taking orders');
  expect(screen.queryByText('Connection lost')).toBeNull();
});
