import { screen } from '@testing-library/react-native';

import { ALWAYS_OPEN_STORE_ID } from '@/dev/seed/stores';
import type { MenuItem } from '@/domain/menu/types';
import { openTab, press } from '@/test/support/app/actions';
import { launchApp } from '@/test/support/app/launchApp';
import { searchMenu } from '@/test/support/app/menuActions';
import { createMember, createMenuItem, createOrder, createStore } from '@/test/support/backend';

const findRow = (name: string) => screen.findByRole('button', { name: new RegExp(`^${name},`) });
const queryRow = (name: string) => screen.queryByRole('button', { name: new RegExp(`^${name},`) });

/** Returns an ingredient that only these two items contain. */
async function createItemPair(
  firstOverrides: Partial<MenuItem>,
  secondOverrides: Partial<MenuItem>,
) {
  const ingredient = crypto.randomUUID();
  await createMenuItem({ name: 'First Drink', ingredients: [ingredient], ...firstOverrides });
  await createMenuItem({ name: 'Second Drink', ingredients: [ingredient], ...secondOverrides });
  return ingredient;
}

test('a search finds a drink by an ingredient', async () => {
  await launchApp();

  await searchMenu('spinach');

  expect(await findRow('Cameron Greens')).toBeOnTheScreen();
  expect(queryRow('Mango Swirl')).toBeNull();
});

test('a search without a match offers the whole menu', async () => {
  await launchApp();
  await searchMenu('no such drink');

  await press('Show all drinks');

  expect(await findRow('Mango Swirl')).toBeOnTheScreen();
});

test('a category tab lists only its items', async () => {
  await launchApp();
  await openTab('Menu');

  await press('Merchandise', 'tab');

  expect(await findRow('Petik Tumbler')).toBeOnTheScreen();
  expect(queryRow('Mango Swirl')).toBeNull();
});

test('a tag filter hides items without the tag', async () => {
  const ingredient = await createItemPair({ tags: ['Dairy Free'] }, { tags: [] });
  await launchApp();
  await searchMenu(ingredient);

  await press('Dairy-free', 'checkbox');

  expect(await findRow('First Drink')).toBeOnTheScreen();
  expect(queryRow('Second Drink')).toBeNull();
});

test('dietary preferences preselect the tag filters', async () => {
  await launchApp({ user: await createMember({ dietaryPrefs: ['vegan'] }) });

  await openTab('Menu');

  expect(await screen.findByRole('checkbox', { name: 'Vegan' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Dairy-free' })).not.toBeChecked();
});

test('a preselected tag filter can be turned off', async () => {
  await launchApp({ user: await createMember({ dietaryPrefs: ['vegan'] }) });
  await openTab('Menu');

  await press('Vegan', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Vegan' })).not.toBeChecked();
});

test('an item past its season is not listed', async () => {
  const ingredient = await createItemPair({}, { seasonalTo: '2020-01-31' });
  await launchApp();

  await searchMenu(ingredient);

  expect(await findRow('First Drink')).toBeOnTheScreen();
  expect(queryRow('Second Drink')).toBeNull();
});

test('an item that is sold out at the selected store has no add button', async () => {
  await launchApp({ storeId: ALWAYS_OPEN_STORE_ID });

  await searchMenu('pontian');

  expect(await findRow('Pontian Pineapple, Sold out')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add Pontian Pineapple to cart' })).toBeNull();
});

test('the add button puts the default drink in the cart', async () => {
  await launchApp({ storeId: ALWAYS_OPEN_STORE_ID });
  await searchMenu('cameron greens');

  await press('Add Cameron Greens to cart');

  expect(await screen.findByRole('button', { name: /View cart/ })).toHaveTextContent(/RM10\.00/);
});

test('the store selector shows a longer wait when an order is queued', async () => {
  const store = await createStore({ prepMinutes: 8 });
  await launchApp({ storeId: store.id });
  await screen.findByText('Pick up · ready in 8 min');

  await createOrder({ member: await createMember(), storeId: store.id });

  expect(await screen.findByText('Pick up · ready in 10 min')).toBeOnTheScreen();
});

test('Home says that the selected store is closed', async () => {
  const store = await createStore({ closedToday: true });

  await launchApp({ storeId: store.id });

  expect(await screen.findByRole('alert')).toHaveTextContent(/closed/);
});
