import { act, screen } from '@testing-library/react-native';

import { openTab, press } from '@/test/support/app/actions';
import { launchApp } from '@/test/support/app/launchApp';
import { createMember, createStore, createVoucher, readDocument } from '@/test/support/backend';
import { waitUntil } from '@/test/support/waitUntil';

// The seed's two cheapest rewards: Calamansi Fizz for 80 points and Watermelon Cooler for 120.
async function openRewards() {
  const member = await createMember({ points: 86 });
  const app = await launchApp({ user: member, storeId: (await createStore()).id });
  await openTab('Rewards');
  return { ...app, member };
}

test('Home shows the points and the distance to the next reward', async () => {
  await launchApp({ user: await createMember({ points: 119 }) });
  expect(await screen.findByText('1 more for Watermelon Cooler')).toBeOnTheScreen();
});

test('Redeem adds the item, and placing the order deducts the points', async () => {
  const { member } = await openRewards();

  await press('Redeem Calamansi Fizz');
  await press(/^Place order, RM0\.00/);

  await waitUntil(async () => (await readDocument('users', member.id))?.points === 6);
});

test('redeeming a reward twice adds its item once', async () => {
  await openRewards();
  await press('Redeem Calamansi Fizz');
  await press('Back');

  await press('Calamansi Fizz is in your cart');

  expect(await screen.findByRole('button', { name: /^Place order, RM0\.00/ })).toBeOnTheScreen();
});

test('a reward that costs more shows the missing points instead of a button', async () => {
  await openRewards();
  await screen.findByText('34 to go');
  expect(screen.queryByRole('button', { name: 'Redeem Watermelon Cooler' })).toBeNull();
});

test('Redeem is disabled offline, with the reason', async () => {
  const { device } = await openRewards();
  await screen.findByText('34 to go');
  act(() => device.connectivity.setConnected(false));

  await screen.findByText(/Reconnect to use vouchers and rewards/);
  expect(screen.getByRole('button', { name: 'Redeem Calamansi Fizz' })).toBeDisabled();
});

test('a used voucher is listed under Used and not among the active ones', async () => {
  const { member } = await openRewards();
  await createVoucher({ userId: member.id, value: 300, usedOrderId: 'order' });
  await createVoucher({ userId: member.id, value: 700 });
  await screen.findByText('RM7 off');
  expect(screen.queryByText('RM3 off')).toBeNull();

  await press('Used');

  expect(await screen.findByText('RM3 off')).toBeOnTheScreen();
});

test('a guest sees the rewards without their buttons', async () => {
  await launchApp();
  await openTab('Rewards');
  await screen.findByText('Calamansi Fizz');
  expect(screen.queryByRole('button', { name: /^Redeem/ })).toBeNull();
});
