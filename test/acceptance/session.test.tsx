import { screen } from '@testing-library/react-native';

import { openTab } from '@/test/support/app/actions';
import { launchApp, type Device } from '@/test/support/app/launchApp';
import { openSignIn, signOut, verifyPhone } from '@/test/support/app/signInActions';
import {
  createCartLine,
  createMember,
  createOrder,
  createStore,
  generatePhoneNumber,
} from '@/test/support/backend';
import { waitUntil } from '@/test/support/waitUntil';

const readStoredText = ({ entries }: Device['storage']) => JSON.stringify([...entries]);

/** Signs in by phone as a member with an active order, and waits until that order is cached. */
async function signInWithCachedOrder() {
  const phone = generatePhoneNumber();
  const member = await createMember({ name: 'Zulaikha Kamaruddin', phone, birthday: '1994-07-23' });
  const order = await createOrder({ member, storeId: (await createStore()).id });
  const app = await launchApp({ cart: [await createCartLine()] });
  await openSignIn();
  await verifyPhone(phone);
  await waitUntil(() => readStoredText(app.device.storage).includes(order.qrToken));
  return { ...app, member, order };
}

test('the member is still signed in after a restart', async () => {
  const { restart } = await signInWithCachedOrder();

  await restart();
  await openTab('Profile');

  expect(await screen.findByRole('heading', { name: 'Zulaikha Kamaruddin' })).toBeOnTheScreen();
});

test('the credentials are in secure storage only', async () => {
  const { device } = await signInWithCachedOrder();

  expect(readStoredText(device.secureStorage)).toContain('refreshToken');
  expect(readStoredText(device.storage)).not.toContain('refreshToken');
});

test('unencrypted storage holds no name, phone number or birthday', async () => {
  const { device, member } = await signInWithCachedOrder();

  expect(readStoredText(device.storage)).not.toMatch(
    new RegExp(`Zulaikha|Kamaruddin|${member.phone?.slice(3)}|1994-07-23`),
  );
});

test('signing out removes the member and their order from both storages', async () => {
  const { device, member, order } = await signInWithCachedOrder();

  await signOut();

  await waitUntil(() => !readStoredText(device.storage).includes(order.qrToken));
  expect(readStoredText(device.storage) + readStoredText(device.secureStorage)).not.toMatch(
    new RegExp(`${member.id}|Zulaikha|refreshToken`),
  );
});

test('signing out empties the cart', async () => {
  await signInWithCachedOrder();

  await signOut();
  await openSignIn();

  expect(await screen.findByText(/New here\?/)).toBeOnTheScreen();
});
