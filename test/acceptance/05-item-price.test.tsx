import { screen } from '@testing-library/react-native';

import { ALWAYS_OPEN_STORE_ID } from '@/dev/seed/stores';
import { press } from '@/test/support/app/actions';
import { launchApp } from '@/test/support/app/launchApp';
import { openMenuItem } from '@/test/support/app/menuActions';
import { createMember, createMenuItem } from '@/test/support/backend';

async function openMediumDrink() {
  const item = await createMenuItem({
    name: `Green Juice ${crypto.randomUUID()}`,
    sizes: [
      { code: 'S', label: 'S', priceSen: 1000, kcal: 100 },
      { code: 'M', label: 'M', priceSen: 1200, kcal: 135 },
    ],
    optionGroups: [],
    addOns: [{ id: 'chia', label: 'Chia seeds', priceSen: 200, kcal: 25 }],
  });
  await launchApp({ user: await createMember(), storeId: ALWAYS_OPEN_STORE_ID });
  await openMenuItem(item.name);
  await press('M, RM12.00', 'radio');
}

async function addTwoAddOns() {
  await press('Increase Chia seeds');
  await press('Increase Chia seeds');
}

test('size M at RM12.00 with two RM2.00 add-ons makes a RM16.00 line', async () => {
  await openMediumDrink();

  await addTwoAddOns();
  await press('Add to cart, RM16.00');
  await press(/View cart/);

  expect(await screen.findByText('M · Chia seeds × 2')).toBeOnTheScreen();
  expect(screen.getAllByText('RM16.00')[0]).toBeOnTheScreen();
});

test('the kcal count follows the size and the add-ons', async () => {
  await openMediumDrink();
  expect(screen.getByText('135 kcal')).toBeOnTheScreen();

  await addTwoAddOns();

  expect(screen.getByText('185 kcal')).toBeOnTheScreen();
});
