import { screen, waitFor, within } from '@testing-library/react-native';

import { enterText, press } from '@/test/support/app/actions';
import { createDevice, launchApp } from '@/test/support/app/launchApp';
import { findStoreCard, listStoreNames } from '@/test/support/app/storeList';
import { createCartLine, createMember, readDocument } from '@/test/support/backend';

async function openStoresWithLocationDenied(options = {}) {
  const device = createDevice();
  device.location.permission.answer = 'denied';
  await launchApp({ device, ...options });
  await press('Stores');
  await screen.findByText('Allow location to see the nearest stores first.');
  return device;
}

test('location is asked for only when Stores opens', async () => {
  const { device } = await launchApp();
  await screen.findByRole('button', { name: 'Stores' });
  expect(device.location.permission.requestCount).toBe(0);

  await press('Stores');

  await screen.findByText('Nearest to you');
  expect(device.location.permission.requestCount).toBe(1);
});

test('with location denied, the list is alphabetical and has no distances', async () => {
  await openStoresWithLocationDenied();

  await waitFor(() => expect(listStoreNames().length).toBeGreaterThan(3));
  const sortKeys = listStoreNames().map((name) => name.toLowerCase());
  expect(sortKeys).toEqual([...sortKeys].sort());
  expect(screen.queryByText(/ km$/)).toBeNull();
});

test('with location denied, the notice leads to Settings', async () => {
  const device = await openStoresWithLocationDenied();

  await press('Open Settings');

  expect(device.links.settingsOpenCount).toBe(1);
});

test('location that is granted in Settings is used on return', async () => {
  const device = await openStoresWithLocationDenied();

  device.location.permission.state = 'granted';
  device.lifecycle.enterForeground();

  expect(await screen.findByText('Nearest to you')).toBeOnTheScreen();
});

test('the state search accepts Penang for Pulau Pinang', async () => {
  await openStoresWithLocationDenied();

  await enterText('Search by state', 'penang');

  await waitFor(() => expect(listStoreNames()).toEqual(['Petik George Town']));
});

test('a member who switched location off is not asked for it', async () => {
  const { device } = await launchApp({ user: await createMember({ locationEnabled: false }) });

  await press('Stores');

  await screen.findByText('Location use is off for your account.');
  expect(device.location.permission.requestCount).toBe(0);
});

test('a position that never arrives times out to the alphabetical list', async () => {
  const device = createDevice();
  device.location.position = 'neverArrives';
  await launchApp({ device });

  await press('Stores');

  await screen.findByText(/We couldn’t find you/);
  expect(screen.getByText('Our stores')).toBeOnTheScreen();
});

test('the opening status changes as time passes', async () => {
  const device = await openStoresWithLocationDenied();
  await enterText('Search by state', 'Perak');
  const { hours } = await readDocument('stores', 'ipoh');
  const closesAt = Date.parse(
    `2027-03-01T${hours.find(({ dayOfWeek }) => dayOfWeek === 1).close}+08:00`,
  );

  device.clock.set(new Date(closesAt - 3000));
  device.lifecycle.enterForeground();

  const card = await findStoreCard('Petik Ipoh Old Town');
  await within(card).findByText('Closes soon');
  expect(await within(card).findByText('Closed')).toBeOnTheScreen();
});

test('"Order here" selects the store', async () => {
  await openStoresWithLocationDenied();
  await enterText('Search by state', 'Perak');

  await press('Order here: Petik Ipoh Old Town');

  await waitFor(() => expect(screen.queryByText('Our stores')).toBeNull());
  expect(screen.getByText('Petik Ipoh Old Town')).toBeOnTheScreen();
});

test('changing store says which cart items are sold out there', async () => {
  const cart = [await createCartLine('pontian-pineapple'), await createCartLine('cameron-greens')];
  await openStoresWithLocationDenied({ storeId: 'ipoh', cart });
  await enterText('Search by state', 'Sentral');

  await press('Order here: Petik KL Sentral');

  expect(await screen.findByText(/can’t make Pontian Pineapple right now/)).toBeOnTheScreen();
});
