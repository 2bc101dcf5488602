import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { readSignInCode } from '@/test/support/backend';

import { enterText, openTab, press } from './actions';
import { createDevice } from './launchApp';

/** A device whose Apple and Google accounts no other test has used. */
export function createDeviceWithNewAccounts() {
  const device = createDevice();
  device.socialSignIn.account.id = randomUUID();
  return device;
}

export async function openSignIn(): Promise<void> {
  await openTab('Profile');
  await press('Sign in');
}

/** Submits the phone form and returns the code in the SMS. */
export async function requestCode(phone: string, typedPhone = phone): Promise<string> {
  await enterText('Mobile number', typedPhone);
  await press('Send code');
  await screen.findByText('Enter your code');
  return readSignInCode(phone);
}

export async function verifyPhone(phone: string): Promise<void> {
  await enterText('Six-digit code', await requestCode(phone));
}

export async function signOut(): Promise<void> {
  await openTab('Profile');
  await press('Sign out');
  await press('Yes, sign out');
  await screen.findByText('You’re browsing as a guest');
}

export async function chooseBirthday(day: string, month: string, year: string): Promise<void> {
  await press(/^Birthday/);
  for (const name of [year, month, day]) await press(name, 'radio');
}
