import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { ApiFailure } from '@/domain/api';
import type { MenuItem } from '@/domain/menu/types';
import { formatDate } from '@/locales/dateFormats';
import { enterText, openTab, press } from '@/test/support/app/actions';
import { launchApp } from '@/test/support/app/launchApp';
import {
  createCounter,
  createGate,
  interceptCallable,
  launchQueue,
} from '@/test/support/app/staffCounter';
import { callAs, createMenuItem, readDocument } from '@/test/support/backend';
import { waitUntil } from '@/test/support/waitUntil';

function createUniqueDrink(overrides?: Partial<MenuItem>) {
  return createMenuItem({ name: `Juice ${randomUUID().slice(0, 8)}`, ...overrides });
}

function findSwitch({ name }: MenuItem) {
  return screen.findByRole('switch', { name: `${name} available` });
}

async function setAvailability(item: MenuItem, isAvailable: boolean) {
  await press('Sold-out drinks');
  await enterText('Search drinks or ingredients', item.name);
  fireEvent(await findSwitch(item), 'valueChange', isAvailable);
}

test('a member sees a drink that staff mark sold out', async () => {
  const { store, staff, member } = await createCounter();
  const item = await createUniqueDrink();
  const { view: memberView } = await launchApp({ user: member, storeId: store.id });
  await openTab('Menu');
  await enterText('Search drinks or ingredients', item.name);
  await launchQueue(staff);

  await setAvailability(item, false);

  await memberView.findByRole('button', { name: new RegExp(`^${item.name}, Sold out`) });
});

test('staff make a sold-out drink available again', async () => {
  const { store, staff } = await createCounter();
  const item = await createUniqueDrink({ unavailableStoreIds: [store.id] });
  await launchQueue(staff);

  await setAvailability(item, true);

  await waitUntil(
    async () => (await readDocument('menuItems', item.id))?.unavailableStoreIds.length === 0,
  );
});

test('a switch changes at once, and changes back with a message if the request fails', async () => {
  const { staff } = await createCounter();
  const item = await createUniqueDrink();
  const gate = createGate();
  await launchQueue(staff, {
    wrapBackend: interceptCallable('setItemAvailability', gate.promise).wrapBackend,
  });
  await setAvailability(item, false);
  await screen.findByText('Sold out');

  gate.fail(new ApiFailure('unreachable'));

  expect(await screen.findByText(new RegExp(`^${item.name} wasn’t changed`))).toBeOnTheScreen();
  expect(await screen.findByText('Available')).toBeOnTheScreen();
});

test('after staff pause orders, they and members see when ordering resumes', async () => {
  const { store, staff, member } = await createCounter();
  const { view: memberView } = await launchApp({ user: member, storeId: store.id });
  await openTab('Menu');
  await launchQueue(staff);

  await press('Pause new orders');
  await press('Pause for 20 min');

  const pausedUntil = await waitUntil(
    async () => (await readDocument('stores', store.id))?.pausedUntil,
  );
  const time = formatDate(pausedUntil, 'time', 'en');
  await screen.findByText(`Paused until ${time}`);
  await memberView.findByText(new RegExp(`Orders resume at ${time}`));
});

test('staff resume orders before the pause ends', async () => {
  const { staff } = await createCounter();
  await callAs(staff, 'pauseOrders', { minutes: 30 });
  await launchQueue(staff);

  await press('Resume');

  expect(await screen.findByText('Live · taking orders')).toBeOnTheScreen();
});
