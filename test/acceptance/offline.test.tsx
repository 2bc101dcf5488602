import { screen, waitFor } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';

import { QUERY_CACHE_KEY } from '@/services/cache/queryCache';
import { openTab, press } from '@/test/support/app/actions';
import { startFirestoreProxy } from '@/test/support/app/firestoreProxy';
import { createDevice, launchApp } from '@/test/support/app/launchApp';
import { listStoreNames } from '@/test/support/app/storeList';
import { waitUntil } from '@/test/support/waitUntil';

const OFFLINE_TITLE = "You're offline";
const MENU_ROW = /\d kcal$/;

// Firestore logs each failed connection as an error.
beforeAll(() => setLogLevel('silent'));

/** Returns a device whose previous launch saved the menu and the stores. */
async function createDeviceWithCache() {
  const { device, close } = await launchApp();
  await waitUntil(() => {
    const cache = device.storage.entries.get(QUERY_CACHE_KEY) ?? '';
    return cache.includes('Cameron Greens') && cache.includes('Petik Ipoh Old Town');
  });
  await close();
  return device;
}

async function launchWithFirestore(mode, device) {
  const proxy = await startFirestoreProxy(mode);
  await launchApp({ device, ports: proxy.ports });
  return proxy;
}

test('the saved menu remains when an offline launch gets an empty snapshot', async () => {
  await launchWithFirestore('refuse', await createDeviceWithCache());
  await screen.findByText(OFFLINE_TITLE);

  await openTab('Menu');

  expect(await screen.findAllByText(MENU_ROW)).not.toHaveLength(0);
});

test('saved stores open offline, with a warning about their hours', async () => {
  await launchWithFirestore('refuse', await createDeviceWithCache());

  await press('Stores');

  await screen.findByText(/hours may be outdated/);
  expect(listStoreNames()).not.toHaveLength(0);
});

test('a slow backend shows the saved menu without the banner', async () => {
  await launchWithFirestore('stall', await createDeviceWithCache());

  await openTab('Menu');

  expect(screen.getAllByText(MENU_ROW)).not.toHaveLength(0);
  expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
});

test('a first launch without Firestore recovers when it returns', async () => {
  const proxy = await launchWithFirestore('refuse', createDevice());
  await screen.findByText(OFFLINE_TITLE);
  await openTab('Menu');

  proxy.setMode('forward');

  await screen.findAllByText(MENU_ROW);
  await waitFor(() => expect(screen.queryByText(OFFLINE_TITLE)).toBeNull());
});

test('Firestore refusing public data counts as offline', async () => {
  const watchQuery = (source, listener) => {
    const timer = setTimeout(() => listener.onError(new Error('resource-exhausted')));
    return () => clearTimeout(timer);
  };

  await launchApp({
    wrapBackend: (backend) => ({ ...backend, database: { ...backend.database, watchQuery } }),
  });

  expect(await screen.findByText(OFFLINE_TITLE)).toBeOnTheScreen();
});

test('the banner follows the network', async () => {
  const { device } = await launchApp();

  device.connectivity.setConnected(false);
  await screen.findByText(OFFLINE_TITLE);
  device.connectivity.setConnected(true);

  await waitFor(() => expect(screen.queryByText(OFFLINE_TITLE)).toBeNull());
});

test('a cache of another version is discarded', async () => {
  const device = await createDeviceWithCache();
  const cache = JSON.parse(await device.storage.getItem(QUERY_CACHE_KEY));
  await device.storage.setItem(QUERY_CACHE_KEY, JSON.stringify({ ...cache, buster: '0' }));
  await launchWithFirestore('refuse', device);

  await openTab('Menu');

  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText(MENU_ROW)).toBeNull();
});

test('corrupt stored data is discarded, and the menu loads', async () => {
  const device = createDevice();
  for (const key of [QUERY_CACHE_KEY, 'petik.preferences'])
    await device.storage.setItem(key, '{"cut');
  await device.storage.setItem('petik.cart', '{"state":{"lines":[7]},"version":1}');
  // React Query logs the cache that it discards.
  jest.mocked(console.error).mockImplementation(() => {});
  await launchApp({ device });
  jest.mocked(console.error).mockClear();

  await openTab('Menu');

  expect(await screen.findAllByText(MENU_ROW)).not.toHaveLength(0);
});
