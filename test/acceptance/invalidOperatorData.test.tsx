import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '@/test/support/app/launchApp';
import { searchMenu } from '@/test/support/app/menuActions';
import { createMenuItem, firestore, updateDocument } from '@/test/support/backend';

const queryRow = (name: string) => screen.queryByRole('button', { name: new RegExp(`^${name},`) });

test.each([
  [
    'a price written as a string',
    { sizes: [{ code: 'M', label: 'M', priceSen: '12.00', kcal: 1 }] },
  ],
  ['a field of type reference', { category: firestore.doc('categories/juices') }],
])('%s removes only that item from the menu', async (_fault, fields) => {
  const ingredient = crypto.randomUUID();
  await createMenuItem({ name: 'Valid Drink', ingredients: [ingredient] });
  const { id } = await createMenuItem({ name: 'Edited Drink', ingredients: [ingredient] });
  await launchApp();
  await searchMenu(ingredient);
  await waitFor(() => expect(queryRow('Edited Drink')).toBeOnTheScreen());

  await updateDocument('menuItems', id, fields);

  await waitFor(() => expect(queryRow('Edited Drink')).toBeNull());
  expect(queryRow('Valid Drink')).toBeOnTheScreen();
});
