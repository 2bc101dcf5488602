import { screen } from '@testing-library/react-native';

import type { Backend } from '@/services/backend/createBackend';
import { openTab, press } from '@/test/support/app/actions';
import { launchApp } from '@/test/support/app/launchApp';
import {
  createDeviceWithNewAccounts,
  openSignIn,
  verifyPhone,
} from '@/test/support/app/signInActions';
import {
  auth,
  callAs,
  createMember,
  createOrder,
  createStore,
  generatePhoneNumber,
  readDocument,
  updateDocument,
} from '@/test/support/backend';

async function openDeletion() {
  await openTab('Profile');
  await press('Delete account');
}

async function confirmDeletion() {
  await press('Delete my account');
  await press('Yes, delete it');
  await screen.findByText(/Your account is closed/);
}

/** Signs up with Apple, and returns the device and the spy on the app's callables. */
async function signUpWithApple() {
  const device = createDeviceWithNewAccounts();
  const call = jest.fn();
  const wrapBackend = (backend: Backend) => ({
    ...backend,
    call: call.mockImplementation(backend.call),
  });
  await launchApp({ device, wrapBackend });
  await openSignIn();
  await press('Continue with Apple');
  await press('Create account');
  return { device, call };
}

test('shows the balances and active orders that are affected', async () => {
  const member = await createMember({ points: 86 });
  const order = await createOrder({ member, storeId: (await createStore()).id });
  await updateDocument('users', member.id, { giftBalanceSen: 1050 });
  await launchApp({ user: member });

  await openDeletion();

  expect(await screen.findByText(`Order ${order.pickupNumber}`)).toBeOnTheScreen();
  expect(screen.getByText('86')).toBeOnTheScreen();
  expect(screen.getByText('RM10.50')).toBeOnTheScreen();
});

test('changes nothing when the confirmation is declined', async () => {
  const user = await createMember();
  await launchApp({ user });
  await openDeletion();

  await press('Delete my account');
  await press('Keep my account');

  expect(await readDocument('users', user.id)).not.toHaveProperty('deletionRequestedAt');
});

test('signs the member out', async () => {
  await launchApp({ user: await createMember() });
  await openDeletion();

  await confirmDeletion();

  expect(await screen.findByText('You’re browsing as a guest')).toBeOnTheScreen();
});

test('signs out when another device makes the request', async () => {
  const user = await createMember();
  await launchApp({ user });
  await openTab('Profile');

  await callAs(user, 'requestDeletion', {});

  expect(await screen.findByText('You’re browsing as a guest')).toBeOnTheScreen();
});

test('explains a later sign-in', async () => {
  const phone = generatePhoneNumber();
  const user = await createMember({ phone });
  await auth.updateUser(user.id, { disabled: true });
  await launchApp();
  await openSignIn();

  await verifyPhone(phone);

  expect(await screen.findByText(/This account is being deleted/)).toBeOnTheScreen();
});

test('sends a new authorization code for an Apple member', async () => {
  const { device, call } = await signUpWithApple();
  await openDeletion();

  await confirmDeletion();

  const appleAuthorizationCode = `code-${device.socialSignIn.account.id}`;
  expect(call).toHaveBeenCalledWith('requestDeletion', { appleAuthorizationCode });
});

test('proceeds without a code when the Apple sheet fails', async () => {
  const { device, call } = await signUpWithApple();
  await openDeletion();
  device.socialSignIn.outcome = 'failed';

  await confirmDeletion();

  expect(call).toHaveBeenCalledWith('requestDeletion', {});
});
