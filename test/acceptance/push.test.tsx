import { screen } from '@testing-library/react-native';

import { ApiFailure } from '@/domain/api';
import { createPreferencesStore } from '@/state/preferencesStore';
import { openTab, press } from '@/test/support/app/actions';
import { createDevice, launchApp } from '@/test/support/app/launchApp';
import {
  createMember,
  createOrder,
  createStore,
  listDocuments,
  listPushes,
  readDocument,
  submitPayment,
} from '@/test/support/backend';
import { createNotification, createTicket, replyToTicket } from '@/test/support/backend/messaging';
import { waitUntil } from '@/test/support/waitUntil';

const REPLY = 'Yes, for 20 drinks or more.';
const COMPOSER_PLACEHOLDER = 'Write a message';

function waitUntilRegistered(memberId: string, token: string) {
  return waitUntil(async () =>
    (await readDocument('users', memberId))?.pushTokens?.includes(token),
  );
}

function waitUntilPushed(token: string) {
  return waitUntil(async () => (await listPushes(token)).at(-1));
}

/** Launches the app as a member whose phone allows pushes, and waits until it is registered. */
async function launchRegisteredApp(device = createDevice()) {
  const member = await createMember();
  device.push.permission.state = 'granted';
  const app = await launchApp({ user: member, device });
  await waitUntilRegistered(member.id, device.push.token);
  return { ...app, member, push: device.push };
}

/** Has the operator answer a new ticket, and returns the push that the server sends. */
async function receiveSupportReply(member: { id: string }, token: string) {
  await replyToTicket(await createTicket(member), REPLY);
  return waitUntilPushed(token);
}

test('tapping a push closes the sheet that would cover its screen', async () => {
  const { member, push } = await launchRegisteredApp();
  await openTab('Profile');
  await press(/^Language/);
  await screen.findByText('Same as my phone');

  push.tap(await receiveSupportReply(member, push.token));

  await screen.findByText(REPLY);
  expect(screen.queryByText('Same as my phone', { includeHiddenElements: true })).toBeNull();
});

describe('permission', () => {
  async function launchWithPendingOrder(device = createDevice()) {
    const [member, store] = await Promise.all([createMember(), createStore()]);
    const order = await createOrder({ member, storeId: store.id, status: 'pendingPayment' });
    const app = await launchApp({ user: member, device });
    await waitUntil(() => device.storage.entries.get('petik.queryCache')?.includes(order.id));
    return { ...app, member, order };
  }

  it('is not requested before an order is paid', async () => {
    const { device } = await launchWithPendingOrder();

    expect(device.push.permission.requestCount).toBe(0);
  });

  it('is requested when the first order is paid, and the device is registered', async () => {
    const { device, member, order } = await launchWithPendingOrder();

    await submitPayment(order.id);

    await waitUntilRegistered(member.id, device.push.token);
    expect(device.push.permission.requestCount).toBe(1);
  });

  it('is not requested again after the member dismissed the prompt', async () => {
    const { device, order, restart } = await launchWithPendingOrder();
    device.push.permission.answer = 'undetermined';
    await submitPayment(order.id);
    await waitUntil(() => device.push.permission.requestCount > 0);

    await restart();
    await press(/^Notifications/);

    expect(device.push.permission.requestCount).toBe(1);
  });
});

describe('registration', () => {
  it('follows a permission granted in Settings', async () => {
    const member = await createMember();
    const { device } = await launchApp({ user: member });

    device.push.permission.state = 'granted';
    device.lifecycle.enterForeground();

    await waitUntilRegistered(member.id, device.push.token);
  });

  it('follows a replaced token', async () => {
    const { member, push } = await launchRegisteredApp();

    push.replaceToken();

    await waitUntilRegistered(member.id, push.token);
    expect((await readDocument('users', member.id))?.pushTokens).toHaveLength(2);
  });

  it('makes pushes arrive in the language of the app', async () => {
    const device = createDevice();
    createPreferencesStore(device.storage).getState().update({ language: 'ms' });
    const { member, push } = await launchRegisteredApp(device);
    await waitUntil(async () => (await readDocument('users', member.id))?.language === 'ms');

    await createNotification(member, {
      kind: 'voucherIssued',
      voucherId: 'voucher-1',
      source: 'birthday',
    });

    expect(await waitUntilPushed(push.token)).toMatchObject({ title: 'Selamat hari lahir!' });
  });
});

describe('sign-out', () => {
  async function signOut() {
    await openTab('Profile');
    await press('Sign out');
    await press('Yes, sign out');
    await screen.findByRole('button', { name: 'Sign in' });
  }

  it('removes the token of this device', async () => {
    const { member } = await launchRegisteredApp();

    await signOut();

    expect(await readDocument('users', member.id)).toMatchObject({ pushTokens: [] });
  });

  it('revokes the token on the device when the server is unreachable', async () => {
    const { push, restart } = await launchRegisteredApp();
    const registeredToken = push.token;
    const call = () => Promise.reject(new ApiFailure('unreachable'));
    await restart({ wrapBackend: (backend) => ({ ...backend, call }) });

    await signOut();

    expect(push.token).not.toBe(registeredToken);
  });
});

describe('a push in the foreground', () => {
  it('appears as a toast', async () => {
    const { member, push } = await launchRegisteredApp();

    push.deliver(await receiveSupportReply(member, push.token));

    expect(await screen.findByText(/Petik Support replied/)).toBeOnTheScreen();
  });

  it('is marked as read, with no toast, when its screen is open', async () => {
    const { member, push } = await launchRegisteredApp();
    const message = await receiveSupportReply(member, push.token);
    push.tap({ ...message, data: { ...message.data, notificationId: undefined } });
    await screen.findByText(REPLY);

    push.deliver({ ...message, title: 'Unexpected toast' });

    await waitUntil(
      async () => (await listDocuments('notifications', 'userId', member.id))[0]?.isRead,
    );
    expect(screen.queryByText(/Unexpected toast/)).toBeNull();
  });
});

describe('a tapped push', () => {
  it('opens its support thread', async () => {
    const { member, push } = await launchRegisteredApp();

    push.tap(await receiveSupportReply(member, push.token));

    expect(await screen.findByPlaceholderText(COMPOSER_PLACEHOLDER)).toBeOnTheScreen();
  });

  it('opens its order', async () => {
    const { member, push } = await launchRegisteredApp();
    await createOrder({ member, storeId: (await createStore()).id, status: 'ready' });

    push.tap(await waitUntilPushed(push.token));

    expect(await screen.findByText('Pickup number')).toBeOnTheScreen();
  });

  it('opens its screen from a cold start', async () => {
    const { member, push, close, restart } = await launchRegisteredApp();
    await close();

    push.tap(await receiveSupportReply(member, push.token));
    await restart();

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  });

  it('offers sign-in to a guest', async () => {
    const { device } = await launchApp();

    device.push.tap({ title: '', body: '', data: { target: 'order', orderId: 'order-1' } });

    expect(await screen.findByText('Stay in the loop')).toBeOnTheScreen();
  });
});
