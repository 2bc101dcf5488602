import { screen } from '@testing-library/react-native';

import { enterText, press } from '@/test/support/app/actions';
import { launchApp, type LaunchOptions } from '@/test/support/app/launchApp';
import { chooseBirthday, openSignIn, verifyPhone } from '@/test/support/app/signInActions';
import {
  auth,
  createCartLine,
  createMember,
  generatePhoneNumber,
  listDocuments,
} from '@/test/support/backend';

let phone: string;

async function reachSignUp(options?: LaunchOptions) {
  phone = generatePhoneNumber();
  const app = await launchApp(options);
  await openSignIn();
  await verifyPhone(phone);
  await screen.findByText('Welcome to Petik');
  return app;
}

async function createAccount(name: string) {
  await enterText('Your name', name);
  await press('Create account');
  await screen.findByRole('heading', { name });
  const [member] = await listDocuments('users', 'phone', phone);
  return member;
}

async function cancelSignUp() {
  await press('Close');
  await press('Stop signing up');
  await screen.findByText('You’re browsing as a guest');
}

test('a name is enough to create an account', async () => {
  await reachSignUp();

  expect(await createAccount('Mei Ling')).not.toHaveProperty('birthday');
});

test('the chosen birthday is saved', async () => {
  await reachSignUp();

  await chooseBirthday('29', 'February', '1996');

  expect(await createAccount('Mei Ling')).toMatchObject({ birthday: '1996-02-29' });
});

test('a referral code records its owner', async () => {
  const referrer = await createMember();
  await reachSignUp();

  await enterText('Referral code (optional)', referrer.referralCode.toLowerCase());

  expect(await createAccount('Mei Ling')).toMatchObject({ referredBy: referrer.id });
});

test('an unknown referral code is explained, and the name is kept', async () => {
  await reachSignUp();
  await enterText('Your name', 'Mei Ling');
  await enterText('Referral code (optional)', 'NOBODY');

  await press('Create account');

  expect(await screen.findByRole('alert')).toHaveTextContent(/referral code/i);
  expect(screen.getByDisplayValue('Mei Ling')).toBeOnTheScreen();
});

test('a blank name is explained', async () => {
  await reachSignUp();
  await enterText('Your name', '   ');

  await press('Create account');

  expect(await screen.findByText(/Enter your name/)).toBeOnTheScreen();
});

test('an interrupted sign-up resumes after a restart, without a new code', async () => {
  const app = await reachSignUp();

  await app.restart();
  await openSignIn();

  expect(await screen.findByText('Welcome to Petik')).toBeOnTheScreen();
});

test('cancelling deletes the Auth user', async () => {
  await reachSignUp();

  await cancelSignUp();

  expect(await auth.getUsers([{ phoneNumber: phone }])).toMatchObject({ users: [] });
});

test('cancelling keeps the cart', async () => {
  await reachSignUp({ cart: [await createCartLine()] });

  await cancelSignUp();
  await press('Sign in');

  expect(await screen.findByText(/Your cart is saved/)).toBeOnTheScreen();
});
