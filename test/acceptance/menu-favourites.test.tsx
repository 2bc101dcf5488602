import { act, screen } from '@testing-library/react-native';

import { ALWAYS_OPEN_STORE_ID as storeId } from '@/dev/seed/stores';
import { MAX_FAVOURITE_COUNT } from '@/domain/menu/favourites';
import type { CartLine } from '@/domain/orders/types';
import { press } from '@/test/support/app/actions';
import { launchApp } from '@/test/support/app/launchApp';
import { openMenuItem } from '@/test/support/app/menuActions';
import { createCartLine, createMember } from '@/test/support/backend';
import { createFavourite, listFavourites } from '@/test/support/backend/favourites';

async function launchWithFavourite(itemId: string, overrides?: Partial<CartLine>) {
  const user = await createMember();
  await createFavourite(user, await createCartLine(itemId, overrides));
  await launchApp({ user, storeId });
}

test('the heart saves the size, options and add-ons', async () => {
  const user = await createMember();
  await launchApp({ user, storeId });
  await openMenuItem('Cameron Greens');
  await press(/^M /, 'radio');
  await press('Less ice', 'radio');
  await press('Increase Chia seeds');

  await press('Save to favourites');

  await screen.findByText(/^Saved to favourites/);
  expect(await listFavourites(user)).toMatchObject([
    {
      itemId: 'cameron-greens',
      sizeCode: 'M',
      choiceIds: ['less-ice'],
      addOns: [{ choiceId: 'chia', qty: 1 }],
    },
  ]);
});

test('one tap on Home adds a favourite as it was saved', async () => {
  await launchWithFavourite('cameron-greens', {
    sizeCode: 'M',
    addOns: [{ choiceId: 'chia', qty: 2 }],
  });

  await press('Add favourite Cameron Greens to cart');

  expect(await screen.findByRole('button', { name: /View cart/ })).toHaveTextContent(/RM16\.00/);
});

test('a favourite opens with its saved size and a filled heart', async () => {
  await launchWithFavourite('cameron-greens', { sizeCode: 'L' });

  await press('L · 22 oz · Regular ice');

  expect(await screen.findByRole('radio', { name: /^L / })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
});

test('a sold-out favourite cannot be added', async () => {
  await launchWithFavourite('pontian-pineapple');

  expect(await screen.findByText('Sold out here')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add favourite/ })).toBeNull();
});

test('a favourite with a discontinued option says so', async () => {
  await launchWithFavourite('cameron-greens', { choiceIds: ['crushed-ice'] });

  expect(await screen.findByText('Options have changed')).toBeOnTheScreen();
});

test('removing the last favourite shows the empty state', async () => {
  await launchWithFavourite('cameron-greens');
  await press('See all');

  await press('Remove Cameron Greens from favourites');
  await press('Remove');

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});

test('saving beyond the limit explains the limit', async () => {
  const user = await createMember();
  const line = await createCartLine('mango-swirl');
  await Promise.all(Array.from({ length: MAX_FAVOURITE_COUNT }, () => createFavourite(user, line)));
  await launchApp({ user, storeId });
  await screen.findByText('Favourites');
  await openMenuItem('Cameron Greens');

  await press('Save to favourites');

  expect(await screen.findByText(/^You can save up to 30 favourites/)).toBeOnTheScreen();
});

test('saving offline asks for a connection', async () => {
  const { device } = await launchApp({ user: await createMember(), storeId });
  await openMenuItem('Cameron Greens');
  act(() => device.connectivity.setConnected(false));

  await press('Save to favourites');

  expect(await screen.findByText('Reconnect to change your favourites.')).toBeOnTheScreen();
});

test('the heart asks a guest to sign in', async () => {
  await launchApp({ storeId });
  await openMenuItem('Cameron Greens');

  await press('Save to favourites');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
