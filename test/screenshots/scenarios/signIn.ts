import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@/domain/common/time';
import { createWrongCode } from '@/test/functions/accounts/signInCodes';
import { ORDERING_VARIANTS, SCREEN_VARIANTS, type Stage } from '@/test/screenshots/stage';
import { createCartLine, generatePhoneNumber, readSignInCode } from '@/test/support/backend';
import { holdFirestoreRequests } from '@/test/support/browser/holdFirestoreRequests';
import type { Phone, PhoneOptions } from '@/test/support/browser/phone';

async function openSignIn(stage: Stage, options?: PhoneOptions) {
  const phone = await stage.openPhone(options);
  await phone.openTab('Profile');
  await phone.press('Sign in');
  await phone.waitForText('Sign in to order');
  return phone;
}

async function requestCode(phone: Phone): Promise<string> {
  const phoneNumber = generatePhoneNumber();
  await phone.enterText('Mobile number', phoneNumber.replace('+60', ''));
  await phone.press('Send code');
  await phone.waitForText('Enter your code');
  return readSignInCode(phoneNumber);
}

export async function capturePhoneStep(stage: Stage) {
  const phone = await openSignIn(stage, { cart: [await createCartLine()] });
  await phone.capture('phone', ORDERING_VARIANTS);

  await phone.enterText('Mobile number', '3-2345 6789');
  await phone.press('Send code');
  await phone.waitForText(/Enter a Malaysian mobile number/);
  await phone.capture('phone-invalid');

  await phone.enterText('Mobile number', '12-345 6789');
  await phone.page.evaluate(() => void (petik.socialSignIn.outcome = 'failed'));
  await phone.press('Continue with Google');
  await phone.waitForText(/didn’t go through/);
  await phone.capture('provider-failed');

  await phone.setConnected(false);
  await phone.waitForText("You're offline");
  await phone.capture('phone-offline');

  // The session starts, but its profile never arrives.
  stage.expectConsoleError(/Could not reach Cloud Firestore backend/);
  await phone.setConnected(true);
  await holdFirestoreRequests(phone.page);
  await phone.page.evaluate(() => void (petik.socialSignIn.outcome = 'approved'));
  await phone.press('Continue with Google');
  await phone.waitForText('Signing you in');
  await phone.capture('signing-in');
}

export async function captureCodeStep(stage: Stage) {
  const phone = await openSignIn(stage);
  await requestCode(phone);
  await phone.enterText('Six-digit code', '482');
  await phone.capture('code', ORDERING_VARIANTS);

  await phone.page.route('**/verifyCode', () => {});
  await phone.enterText('Six-digit code', '482913');
  await phone.waitForText(/Checking your code/);
  await phone.capture('code-checking');
}

export async function captureCodeFailures(stage: Stage) {
  const phone = await openSignIn(stage);
  await requestCode(phone);
  await phone.page.evaluate(
    (delayMs) => petik.clock.set(new Date(Date.now() + delayMs)),
    5 * MINUTE_MS,
  );
  await phone.waitForText(/That code has expired/);
  await phone.capture('code-expired');

  await phone.press('Send a new code');
  await phone.waitForText(/sent you a new code/);
  await phone.capture('code-resent');

  await phone.press('Change number');
  const wrongCode = createWrongCode(await requestCode(phone));
  for (const expected of [/left: 4/, /left: 3/, /left: 2/, /left: 1/]) {
    await phone.enterText('Six-digit code', '');
    await phone.enterText('Six-digit code', wrongCode);
    await phone.waitForText(expected);
  }
  await phone.capture('code-wrong', ['dark']);

  await phone.enterText('Six-digit code', '');
  await phone.enterText('Six-digit code', wrongCode);
  await phone.waitForText(/locked for 15 min/);
  await phone.capture('code-locked');
}

export async function captureSignUp(stage: Stage) {
  const phone = await openSignIn(stage);
  await phone.page.evaluate((id) => void (petik.socialSignIn.account.id = id), randomUUID());
  await phone.press('Continue with Apple');
  await phone.waitForText('Welcome to Petik');
  await phone.capture('sign-up', ORDERING_VARIANTS);

  await phone.press(/^Birthday/);
  await phone.press('March', 'radio');
  await phone.capture('sign-up-birthday', ['dark']);
  await phone.press('Done');

  await phone.enterText(/^Referral code/, 'NOBODY42');
  await phone.press('Create account');
  await phone.page.getByRole('alert').filter({ hasText: /code/ }).first().waitFor();
  await phone.capture('sign-up-referral-unknown');

  await phone.press('Close');
  await phone.waitForText('Stop signing up?');
  await phone.capture('sign-up-exit');
}

export async function capturePrivacyNotice(stage: Stage) {
  const phone = await openSignIn(stage);
  await phone.press('Privacy notice');
  await phone.waitForText('What we store');
  await phone.capture('privacy-notice', SCREEN_VARIANTS);

  await phone.press('Bahasa Melayu', 'tab');
  await phone.capture('privacy-notice-switched');
}
