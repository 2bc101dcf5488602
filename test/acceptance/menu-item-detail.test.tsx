import { screen } from '@testing-library/react-native';

import { ALWAYS_OPEN_STORE_ID as storeId } from '@/dev/seed/stores';
import { MAX_LINE_QUANTITY } from '@/domain/orders/api';
import { press } from '@/test/support/app/actions';
import { launchApp } from '@/test/support/app/launchApp';
import { openMenuItem } from '@/test/support/app/menuActions';
import {
  createCartLine,
  createMember,
  createMenuItem,
  updateDocument,
} from '@/test/support/backend';
import { buildOptionGroup } from '@/test/support/menuValues';

const getAddButton = () => screen.getByRole('button', { name: /^Add to cart/ });

/** Opens an item that takes one or two fruits, of which Ciku is preselected. */
async function openMixedDrink() {
  const item = await createMenuItem({
    name: `Mixed Drink ${crypto.randomUUID()}`,
    optionGroups: [buildOptionGroup(1, 2, ['Ciku', 'Lime', 'Guava'])],
  });
  await launchApp({ storeId });
  await openMenuItem(item.name);
  return item;
}

test('an item cannot be added while a group is below its minimum', async () => {
  await openMixedDrink();

  await press('Ciku', 'checkbox');

  expect(getAddButton()).toBeDisabled();
  expect(screen.getByText('Fruit: Choose 1 to 2')).toBeOnTheScreen();
});

test('a group at its maximum disables its other choices', async () => {
  await openMixedDrink();

  await press('Lime', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Guava' })).toBeDisabled();
});

test('an add-on stops at a quantity of 3', async () => {
  await openMixedDrink();

  await press('Increase Chia seeds');
  await press('Increase Chia seeds');
  await press('Increase Chia seeds');

  expect(screen.getByRole('button', { name: 'Increase Chia seeds' })).toBeDisabled();
});

test('an item that sells out while it is open cannot be added', async () => {
  const item = await openMixedDrink();

  await updateDocument('menuItems', item.id, { unavailableStoreIds: [storeId] });

  expect(await screen.findByText('Sold out at Petik KL Sentral')).toBeOnTheScreen();
  expect(getAddButton()).toBeDisabled();
});

test('adding beyond the quantity limit explains the limit', async () => {
  await launchApp({
    storeId,
    cart: [await createCartLine('cameron-greens', { qty: MAX_LINE_QUANTITY })],
  });
  await openMenuItem('Cameron Greens');

  await press(/^Add to cart/);

  expect(await screen.findByText(/^One order holds up to/)).toBeOnTheScreen();
});

test('editing a cart line replaces it and keeps its quantity', async () => {
  const cart = [await createCartLine('cameron-greens', { qty: 2 })];
  await launchApp({ user: await createMember(), storeId, cart });
  await press(/View cart/);
  await press(/^Edit Cameron Greens/);

  await press(/^L /, 'radio');
  await press('Update cart, RM29.00');

  expect(await screen.findByRole('button', { name: 'Place order, RM29.00' })).toBeOnTheScreen();
});
