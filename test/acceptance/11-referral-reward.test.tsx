import { screen } from '@testing-library/react-native';

import { openTab, press } from '@/test/support/app/actions';
import { launchApp } from '@/test/support/app/launchApp';
import {
  callAs,
  createAuthUser,
  createMember,
  createOrder,
  createStore,
} from '@/test/support/backend';

async function createReferredMember(referralCode: string) {
  const member = { id: await createAuthUser() };
  await callAs(member, 'createProfile', { name: 'Priya Nair', referralCode });
  return member;
}

async function collectOrder(member: { id: string }) {
  await createOrder({ member, storeId: (await createStore()).id, status: 'collected' });
}

test('both members see a RM5 voucher after the first collected order', async () => {
  const referrer = await createMember();
  const newMember = await createReferredMember(referrer.referralCode);
  await collectOrder(newMember);

  for (const user of [referrer, newMember]) {
    const { close } = await launchApp({ user });
    await openTab('Rewards');
    expect(await screen.findByText('RM5 referral voucher')).toBeOnTheScreen();
    await close();
  }
});

test("Refer follows a friend's progress from joining to the reward", async () => {
  const referrer = await createMember();
  const newMember = await createReferredMember(referrer.referralCode);
  await launchApp({ user: referrer });
  await press('Refer');
  await screen.findByText('First order to come');

  await collectOrder(newMember);

  expect(await screen.findByText('RM5 earned')).toBeOnTheScreen();
});

test("Refer shares the member's code", async () => {
  const member = await createMember();
  const { device } = await launchApp({ user: member });
  await press('Refer');

  await press('Share my code');

  expect(device.sharing.sharedTexts).toEqual([expect.stringContaining(member.referralCode)]);
});
