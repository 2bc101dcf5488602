import { screen, waitFor } from '@testing-library/react-native';

import { openTab, press } from '@/test/support/app/actions';
import { launchApp } from '@/test/support/app/launchApp';
import {
  createDeviceWithNewAccounts,
  openSignIn,
  signOut,
  verifyPhone,
} from '@/test/support/app/signInActions';
import { createMember, generatePhoneNumber } from '@/test/support/backend';

async function signUpWith(provider: string) {
  await launchApp({ device: createDeviceWithNewAccounts() });
  await openSignIn();
  await press(`Continue with ${provider}`);
  await press('Create account');
}

const findHeading = (name: string) => screen.findByRole('heading', { name });

function waitForLinkedCount(methodCount: number) {
  return waitFor(() => expect(screen.getAllByText('Linked')).toHaveLength(methodCount));
}

describe.each(['Apple', 'Google'])('%s', (provider) => {
  test('a first sign-in suggests the name from the account', async () => {
    await signUpWith(provider);

    expect(await findHeading('Priya Nair')).toBeOnTheScreen();
  });

  test('signs in to the phone member who linked it', async () => {
    const user = await createMember({ name: 'Aina Rahman', phone: generatePhoneNumber() });
    await launchApp({ user, device: createDeviceWithNewAccounts() });
    await openTab('Profile');
    await press(`${provider}, Link`);
    await waitForLinkedCount(2);
    await signOut();

    await openSignIn();
    await press(`Continue with ${provider}`);

    expect(await findHeading('Aina Rahman')).toBeOnTheScreen();
  });
});

test('a dismissed sheet shows no error', async () => {
  const { device } = await launchApp();
  const requestCredential = jest.spyOn(device.socialSignIn, 'requestCredential');
  device.socialSignIn.outcome = 'dismissed';
  await openSignIn();

  await press('Continue with Google');

  await screen.findByRole('button', { name: 'Continue with Google', disabled: false });
  expect(requestCredential).toHaveBeenCalledWith('google');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failed sheet is explained', async () => {
  const { device } = await launchApp();
  device.socialSignIn.outcome = 'failed';
  await openSignIn();

  await press('Continue with Google');

  expect(await screen.findByText(/sign-in didn’t go through/)).toBeOnTheScreen();
});

test('an account that belongs to another member cannot be linked', async () => {
  const phone = generatePhoneNumber();
  await createMember({ phone });
  await signUpWith('Google');
  await signOut();
  await openSignIn();
  await verifyPhone(phone);

  await press('Google, Link');

  expect(await screen.findByText(/belongs to another Petik account/)).toBeOnTheScreen();
});

test('a Google member verifies a number in Profile and then signs in with it', async () => {
  const phone = generatePhoneNumber();
  await signUpWith('Google');
  await press('Mobile number, Link');
  await verifyPhone(phone);
  await waitForLinkedCount(2);
  await signOut();

  await openSignIn();
  await verifyPhone(phone);

  expect(await findHeading('Priya Nair')).toBeOnTheScreen();
});

test('a number that belongs to another member cannot be verified', async () => {
  const phone = generatePhoneNumber();
  await createMember({ phone });
  await signUpWith('Google');
  await press('Mobile number, Link');

  await verifyPhone(phone);

  expect(await screen.findByText(/number belongs to another Petik account/)).toBeOnTheScreen();
});
