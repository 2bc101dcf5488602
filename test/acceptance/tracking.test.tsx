import { screen } from '@testing-library/react-native';
import { getApp } from 'firebase/app';
import { disableNetwork, getFirestore, setLogLevel } from 'firebase/firestore';
import { AccessibilityInfo } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { HOUR_MS } from '@/domain/common/time';
import { createQrPayload } from '@/domain/orders/qrPayload';
import { QUERY_CACHE_KEY } from '@/services/cache/queryCache';
import { press } from '@/test/support/app/actions';
import { startFirestoreProxy } from '@/test/support/app/firestoreProxy';
import { launchApp } from '@/test/support/app/launchApp';
import { findHeading, launchTracking } from '@/test/support/app/ordering';
import {
  createMember,
  createOrder,
  createStore,
  listRefunds,
  moveOrderTo,
  readDocument,
} from '@/test/support/backend';
import { waitUntil } from '@/test/support/waitUntil';

const RESUME_TIMEOUT_MS = 5000;

test('the QR code encodes orderId:qrToken', async () => {
  const { order } = await launchTracking();

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(createQrPayload(order));
});

test('the QR code and the last known status open after a restart without Firestore', async () => {
  const { device, order, restart } = await launchTracking({ status: 'ready' });
  await waitUntil(() => device.storage.entries.get(QUERY_CACHE_KEY)?.includes(order.qrToken));
  // Firestore logs each failed connection as an error.
  setLogLevel('silent');

  await restart({ ports: (await startFirestoreProxy('refuse')).ports });
  await press(/^Ready for you/);

  expect(await screen.findByText(/This is the last status we received/)).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(createQrPayload(order));
});

test('the number of orders ahead follows the queue', async () => {
  const [member, otherMember, { id: storeId }] = await Promise.all([
    createMember(),
    createMember(),
    createStore(),
  ]);
  const firstOrder = await createOrder({ member: otherMember, storeId });
  await createOrder({ member: otherMember, storeId });
  await createOrder({ member, storeId });
  await launchApp({ user: member });
  await press(/^Order received/);
  await screen.findByText('2 orders ahead of you');

  await moveOrderTo(firstOrder.id, 'ready');

  expect(await screen.findByText('1 order ahead of you')).toBeOnTheScreen();
});

test('"Start my drink now" puts a scheduled order in the queue', async () => {
  const pickupAt = new Date((Math.ceil(Date.now() / HOUR_MS) + 1) * HOUR_MS).toISOString();
  await launchTracking({ pickupAt });

  await press('Start my drink now');

  expect(await screen.findByText('You’re next')).toBeOnTheScreen();
});

test('an order that became ready in the background shows within 5 seconds of resuming', async () => {
  const { device, order } = await launchTracking();
  // The system closes a backgrounded app's connections.
  await disableNetwork(getFirestore(getApp(device.id)));
  await moveOrderTo(order.id, 'ready');
  await findHeading('Order received');

  device.lifecycle.enterForeground();

  expect(
    await screen.findByText('Show this code at the counter', {}, { timeout: RESUME_TIMEOUT_MS }),
  ).toBeOnTheScreen();
});

describe('a ready order', () => {
  it('is announced', async () => {
    const { order } = await launchTracking({ status: 'preparing' });

    await moveOrderTo(order.id, 'ready');

    await findHeading('Ready for you!');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Ready for you!');
  });

  it('brightens the screen, which an unfinished one does not', async () => {
    const { device, order } = await launchTracking({ status: 'preparing' });
    expect(device.display.state.isBrightened).toBe(false);

    await moveOrderTo(order.id, 'ready');

    await waitUntil(() => device.display.state.isBrightened);
  });

  it('restores the brightness when another screen covers its code', async () => {
    const { device } = await launchTracking({ status: 'ready' });
    await waitUntil(() => device.display.state.isBrightened);

    await press('Help');

    await waitUntil(() => !device.display.state.isBrightened);
  });
});

describe('cancelling', () => {
  it('a paid order refunds it in full', async () => {
    const { order } = await launchTracking();

    await press(/^Cancel order/);
    await press('Cancel and refund');

    expect(await screen.findByText('RM10.00 refunded')).toBeOnTheScreen();
    expect(await listRefunds(order.id)).toMatchObject([{ amount: 10 }]);
  });

  it('is refused, with the reason, if staff start first', async () => {
    const { order } = await launchTracking();
    await press(/^Cancel order/);
    await moveOrderTo(order.id, 'preparing');

    await press('Cancel and refund');

    expect(await screen.findByText(/has started making your order/)).toBeOnTheScreen();
    expect(await readDocument('orders', order.id)).toMatchObject({ status: 'preparing' });
  });

  it('is not offered once preparation has started', async () => {
    await launchTracking({ status: 'preparing' });

    expect(screen.queryByRole('button', { name: /^Cancel order/ })).toBeNull();
  });

  it('by staff shows their reason', async () => {
    const { order } = await launchTracking();

    await moveOrderTo(order.id, 'cancelled');

    expect(await screen.findByText(/an ingredient ran out/)).toBeOnTheScreen();
  });
});
