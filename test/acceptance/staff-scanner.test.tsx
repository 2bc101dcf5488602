import { screen } from '@testing-library/react-native';

import { addMilliseconds } from '@/domain/common/time';
import { createQrPayload } from '@/domain/orders/qrPayload';
import { OUT_OF_VIEW_MS } from '@/hooks/staff/usePickupScan';
import { playHaptic } from '@/services/haptics';
import { press } from '@/test/support/app/actions';
import { createDevice, type Device } from '@/test/support/app/launchApp';
import {
  createCounter,
  interceptCallable,
  launchQueue,
  openScanner,
  scanOrder,
} from '@/test/support/app/staffCounter';
import { createStaff, createStore, moveOrderTo, readDocument } from '@/test/support/backend';

jest.mock('@/services/haptics', () => ({ playHaptic: jest.fn() }));

beforeEach(() => jest.mocked(playHaptic).mockClear());

function withdrawCode({ clock }: Device) {
  clock.set(addMilliseconds(clock.now(), OUT_OF_VIEW_MS));
}

async function launchWithCameraDenied() {
  const { staff } = await createCounter();
  const device = createDevice();
  device.camera.permission.answer = 'denied';
  await launchQueue(staff, { device });
  await press('Scan pickup');
  await screen.findByText('Camera access is off');
  return device;
}

test('five reports of one code send one request, credit points once and keep the success on screen', async () => {
  const {
    staff,
    member,
    orders: [order],
  } = await createCounter('ready');
  const { requests, wrapBackend } = interceptCallable('collectOrder');
  const { device } = await launchQueue(staff, { wrapBackend });
  const reportCode = () => device.camera.scan(createQrPayload(order));
  await openScanner(device);

  reportCode();
  reportCode();
  reportCode();
  await screen.findByText('Collected');
  reportCode();
  withdrawCode(device);
  reportCode();

  expect(await readDocument('users', member.id)).toMatchObject({ points: order.pointsEarned });
  expect(requests).toHaveLength(1);
  expect(screen.getByText('Collected')).toBeOnTheScreen();
});

test('the next customer’s code is scanned without a tap', async () => {
  const {
    staff,
    orders: [firstOrder, secondOrder],
  } = await createCounter('ready', 'paid');
  const { device } = await launchQueue(staff);
  await scanOrder(device, firstOrder);
  await screen.findByText('Collected');

  device.camera.scan(createQrPayload(secondOrder));

  expect(
    await screen.findByText(`Order ${secondOrder.pickupNumber} hasn’t been started yet.`),
  ).toBeOnTheScreen();
});

test('a code that was not ready is collected when it is presented again', async () => {
  const {
    staff,
    orders: [order],
  } = await createCounter('preparing');
  const { device } = await launchQueue(staff);
  await scanOrder(device, order);
  await screen.findByText('Not ready');
  await moveOrderTo(order.id, 'ready');

  withdrawCode(device);
  device.camera.scan(createQrPayload(order));

  expect(await screen.findByText('Collected')).toBeOnTheScreen();
  expect(jest.mocked(playHaptic).mock.calls).toEqual([['error'], ['success']]);
});

test('another store’s order shows "Wrong store" and stays ready', async () => {
  const {
    orders: [order],
  } = await createCounter('ready');
  const otherStore = await createStore({ name: 'Petik Mont Kiara' });
  const { device } = await launchQueue(await createStaff(otherStore.id));

  await scanOrder(device, order);

  expect(await screen.findByText('Wrong store')).toBeOnTheScreen();
  expect(screen.getByText('This order is for Petik Bangsar.')).toBeOnTheScreen();
  expect(await readDocument('orders', order.id)).toMatchObject({ status: 'ready' });
});

test.each([
  ['collected', /^Already collected$/],
  ['cancelled', /was cancelled\. Don’t hand anything over/],
] as const)('the code of a %s order is refused', async (status, expectedText) => {
  const {
    staff,
    orders: [order],
  } = await createCounter(status);
  const { device } = await launchQueue(staff);

  await scanOrder(device, order);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a code from elsewhere is refused', async () => {
  const { staff } = await createCounter();
  const { device } = await launchQueue(staff);
  await openScanner(device);

  device.camera.scan('https://example.com/menu');

  expect(await screen.findByText('Not a Petik pickup code')).toBeOnTheScreen();
});

test('an offline scan reports the lost connection and sends no request', async () => {
  const {
    staff,
    orders: [order],
  } = await createCounter('ready');
  const { requests, wrapBackend } = interceptCallable('collectOrder');
  const { device } = await launchQueue(staff, { wrapBackend });
  device.connectivity.setConnected(false);

  await scanOrder(device, order);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('camera permission is requested only when the scanner opens', async () => {
  const { staff } = await createCounter();
  const { device } = await launchQueue(staff);
  expect(device.camera.permission.requestCount).toBe(0);

  await openScanner(device);

  expect(device.camera.permission.requestCount).toBe(1);
});

test('a denied camera leads to Settings, and starts once it is allowed there', async () => {
  const device = await launchWithCameraDenied();

  await press('Open Settings');
  device.camera.permission.state = 'granted';
  device.lifecycle.enterForeground();

  expect(device.links.settingsOpenCount).toBe(1);
  expect(await screen.findByText(/^Point the camera/)).toBeOnTheScreen();
});

test('a denied camera leads to the manual handover', async () => {
  await launchWithCameraDenied();

  await press('Hand over by number');

  expect(await screen.findByLabelText('Pickup number or name')).toBeOnTheScreen();
});
