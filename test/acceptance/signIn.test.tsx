import { screen } from '@testing-library/react-native';

import { ApiFailure } from '@/domain/api';
import { MINUTE_MS, SECOND_MS } from '@/domain/common/time';
import type { Backend } from '@/services/backend/createBackend';
import { enterText, press } from '@/test/support/app/actions';
import { launchApp, type Device } from '@/test/support/app/launchApp';
import { openSignIn, requestCode, verifyPhone } from '@/test/support/app/signInActions';
import { createMember, generatePhoneNumber, readSignInCode } from '@/test/support/backend';
import { createWrongCode } from '@/test/functions/accounts/signInCodes';

let phone: string;

beforeEach(async () => {
  phone = generatePhoneNumber();
  await createMember({ name: 'Aina Rahman', phone });
});

function advanceClock({ clock }: Device, durationMs: number) {
  clock.set(new Date(clock.now().getTime() + durationMs));
}

/** Makes the first call of `name` fail with `failure`. */
function failFirstCall(name: string, failure: ApiFailure) {
  let hasFailed = false;
  return (backend: Backend): Backend => ({
    ...backend,
    call(calledName, request) {
      if (calledName !== name || hasFailed) return backend.call(calledName, request);
      hasFailed = true;
      return Promise.reject(failure);
    },
  });
}

const findProfileHeading = () => screen.findByRole('heading', { name: 'Aina Rahman' });

describe('the phone step', () => {
  test('accepts a number typed without +60, and the complete code submits itself', async () => {
    await launchApp();
    await openSignIn();

    await enterText('Six-digit code', await requestCode(phone, phone.replace('+60', '0')));

    expect(await findProfileHeading()).toBeOnTheScreen();
  });

  test('explains an invalid number and keeps it', async () => {
    await launchApp();
    await openSignIn();

    await enterText('Mobile number', '03-2345 6789');
    await press('Send code');

    expect(await screen.findByText(/Enter a Malaysian mobile number/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('03-2345 6789')).toBeOnTheScreen();
  });

  test('reports a failed SMS', async () => {
    await launchApp({ wrapBackend: failFirstCall('requestCode', new ApiFailure('smsFailed')) });
    await openSignIn();

    await enterText('Mobile number', phone);
    await press('Send code');

    expect(await screen.findByText(/couldn’t send the text message/)).toBeOnTheScreen();
  });

  test('is disabled offline, with the reason', async () => {
    const { device } = await launchApp();
    await openSignIn();

    device.connectivity.setConnected(false);

    expect(await screen.findByText('Connect to the internet to continue.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
  });

  test('opens the privacy notice, which switches to Malay', async () => {
    await launchApp();
    await openSignIn();

    await press('Privacy notice');
    await press('Bahasa Melayu', 'tab');

    expect(await screen.findByText(/selewat-lewatnya dalam 30 hari/)).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  test('accepts a pasted code with a space', async () => {
    await launchApp();
    await openSignIn();
    const code = await requestCode(phone);

    await enterText('Six-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await findProfileHeading()).toBeOnTheScreen();
  });

  test('starts a new code when digits follow a wrong one', async () => {
    await launchApp();
    await openSignIn();
    const code = await requestCode(phone);
    await enterText('Six-digit code', createWrongCode(code));
    await screen.findByText('That code isn’t right. Tries left: 4.');

    await enterText('Six-digit code', createWrongCode(code) + code);

    expect(await findProfileHeading()).toBeOnTheScreen();
  });

  test('locks after five wrong codes', async () => {
    await launchApp();
    await openSignIn();
    const wrongCode = createWrongCode(await requestCode(phone));

    for (const expected of [/left: 4/, /left: 3/, /left: 2/, /left: 1/, /locked for 15 min/]) {
      await enterText('Six-digit code', '');
      await enterText('Six-digit code', wrongCode);
      await screen.findByText(expected);
    }

    expect(screen.getByLabelText('Six-digit code')).toHaveProp('readOnly', true);
  });

  test('offers a new code only after 30 seconds', async () => {
    const { device } = await launchApp();
    await openSignIn();
    await requestCode(phone);
    expect(screen.getByText(/Get a new code in \d+s/)).toBeOnTheScreen();

    advanceClock(device, 30 * SECOND_MS);

    expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  test('replaces a code that has expired', async () => {
    const { device } = await launchApp();
    await openSignIn();
    await requestCode(phone);
    advanceClock(device, 5 * MINUTE_MS);
    await screen.findByText(/That code has expired/);

    await press('Send a new code');
    await screen.findByText('We’ve sent you a new code.');
    await enterText('Six-digit code', await readSignInCode(phone));

    expect(await findProfileHeading()).toBeOnTheScreen();
  });

  test('submits the same code again after a lost request', async () => {
    await launchApp({ wrapBackend: failFirstCall('verifyCode', new ApiFailure('unreachable')) });
    await openSignIn();
    await verifyPhone(phone);

    await press('Try again');

    expect(await findProfileHeading()).toBeOnTheScreen();
  });

  test('returns to the typed number', async () => {
    await launchApp();
    await openSignIn();
    await requestCode(phone);

    await press('Change number');

    expect(await screen.findByDisplayValue(new RegExp(`${phone.slice(-4)}$`))).toBeOnTheScreen();
  });
});
