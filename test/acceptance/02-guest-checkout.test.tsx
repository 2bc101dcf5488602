import { screen } from '@testing-library/react-native';

import { enterText, openTab, press } from '@/test/support/app/actions';
import { launchApp } from '@/test/support/app/launchApp';
import { createDeviceWithNewAccounts, verifyPhone } from '@/test/support/app/signInActions';
import {
  createCartLine,
  createMember,
  createStore,
  generatePhoneNumber,
} from '@/test/support/backend';

/** Taps Checkout as a guest whose cart holds two Cameron Greens and a Watermelon Cooler. */
async function checkOutAsGuest() {
  const cart = [
    await createCartLine('cameron-greens', { qty: 2 }),
    await createCartLine('watermelon-cooler'),
  ];
  const store = await createStore();
  await launchApp({ cart, storeId: store.id, device: createDeviceWithNewAccounts() });
  await openTab('Menu');
  await press(/^View cart/);
  await press('Checkout');
}

async function expectCartOnCheckout() {
  expect(await screen.findByRole('button', { name: 'Place order, RM29.00' })).toBeEnabled();
  expect(screen.getByRole('button', { name: /^Edit Cameron Greens/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Edit Watermelon Cooler/ })).toBeOnTheScreen();
}

describe('check 2: a guest with items in the cart taps Checkout', () => {
  test('the Sign-in screen opens', async () => {
    await checkOutAsGuest();

    expect(await screen.findByRole('heading', { name: 'Sign in to order' })).toBeOnTheScreen();
  });

  test('the cart is kept after a member signs in', async () => {
    const phone = generatePhoneNumber();
    await createMember({ phone });
    await checkOutAsGuest();

    await verifyPhone(phone);

    await expectCartOnCheckout();
  });

  test('the cart is kept after a first sign-in by phone', async () => {
    await checkOutAsGuest();

    await verifyPhone(generatePhoneNumber());
    await enterText('Your name', 'Mei Ling');
    await press('Create account');

    await expectCartOnCheckout();
  });

  test('the cart is kept after a first sign-in with Google', async () => {
    await checkOutAsGuest();

    await press('Continue with Google');
    await press('Create account');

    await expectCartOnCheckout();
  });
});
