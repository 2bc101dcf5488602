import { screen } from '@testing-library/react-native';

import type { CartLine } from '@/domain/orders/types';
import { createPreferencesStore } from '@/state/preferencesStore';
import { press } from '@/test/support/app/actions';
import { createDevice, launchApp } from '@/test/support/app/launchApp';
import { createRm16Line } from '@/test/support/app/ordering';
import {
  createCartLine,
  createMember,
  createMenuItem,
  createOrder,
  createStore,
  listDocuments,
  updateDocument,
} from '@/test/support/backend';
import { waitUntil } from '@/test/support/waitUntil';

/** A member with one collected order, by default of one RM10 drink. */
async function createRegular(lines?: CartLine[]) {
  const [member, store] = await Promise.all([createMember(), createStore({ name: 'Petik Usual' })]);
  const order = await createOrder({
    member,
    storeId: store.id,
    status: 'collected',
    lines: lines ?? [await createCartLine()],
  });
  return { member, store, order };
}

test('a repeat order takes two taps from launch, with the store and payment method remembered', async () => {
  const { member, store, order } = await createRegular();
  const device = createDevice();
  createPreferencesStore(device.storage).getState().update({ paymentMethod: 'fpx' });
  await launchApp({ user: member, device });

  await press('Reorder');
  await press(/^Place order/);

  await waitUntil(() => device.webView.props);
  const orders = await listDocuments('orders', 'userId', member.id);
  expect(orders.filter(({ id }) => id !== order.id)).toMatchObject([
    { storeId: store.id, paymentMethod: 'fpx', lines: order.lines },
  ]);
});

test('a price rise and a drink out of season are both explained', async () => {
  const [dearerItem, seasonalItem] = await Promise.all([
    createMenuItem({ name: 'Kale Kick' }),
    createMenuItem({ name: 'Durian Dream' }),
  ]);
  const { member } = await createRegular([
    await createCartLine(dearerItem.id, { sizeCode: 'M' }),
    await createCartLine(seasonalItem.id),
  ]);
  await updateDocument('menuItems', dearerItem.id, {
    sizes: [{ ...dearerItem.sizes[1], priceSen: 1300 }],
  });
  await updateDocument('menuItems', seasonalItem.id, { seasonalTo: '2020-01-31' });
  await launchApp({ user: member });

  await press('Reorder');

  expect(await screen.findByText(/Kale Kick is now RM13.00 \(was RM12.00\)/)).toBeOnTheScreen();
  expect(screen.getByText(/Durian Dream is out of season/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Place order, RM13.00' })).toBeOnTheScreen();
});

test.each([
  ['Add to my cart', 'RM26.00'],
  ['Replace my cart', 'RM10.00'],
])(
  'with a RM16 cart, a reorder asks first, and "%s" makes it %s',
  async (choice, expectedTotal) => {
    const { member } = await createRegular();
    await launchApp({ user: member, cart: [await createRm16Line()] });

    await press('Reorder');
    await press(choice);

    expect(
      await screen.findByRole('button', { name: `Place order, ${expectedTotal}` }),
    ).toBeOnTheScreen();
  },
);

test('a reorder with nothing available explains why and opens no Checkout', async () => {
  const item = await createMenuItem({ name: 'Kale Kick' });
  const { member, store } = await createRegular([await createCartLine(item.id)]);
  await updateDocument('menuItems', item.id, { unavailableStoreIds: [store.id] });
  await launchApp({ user: member });

  await press('Reorder');

  expect(await screen.findByText(/Kale Kick is sold out at this store/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Place order/ })).toBeNull();
});

test('Checkout warns of a store that is not the usual one, and switches back', async () => {
  const { member } = await createRegular();
  await launchApp({ user: member, storeId: (await createStore()).id });
  await press('Reorder');
  await screen.findByText('This isn’t your usual store.');

  await press('Switch to Petik Usual');

  expect(await screen.findByRole('button', { name: /^Petik Usual.*Change$/ })).toBeOnTheScreen();
});
