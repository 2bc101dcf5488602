import { TEST_LOGINS } from '@/dev/seed/testLogins';
import { addMilliseconds, DAY_MS } from '@/domain/common/time';
import { ORDERING_VARIANTS, SCREEN_VARIANTS, type Stage } from '@/test/screenshots/stage';
import { createCartLine, createMember, createStore, createVoucher } from '@/test/support/backend';
import { holdFirestoreRequests } from '@/test/support/browser/holdFirestoreRequests';
import { refuseFirestoreQueries } from '@/test/support/browser/refuseFirestoreQueries';

const addDaysToNow = (dayCount: number) => addMilliseconds(new Date(), dayCount * DAY_MS);

async function createMemberWithVouchers() {
  const member = await createMember({ points: 86 });
  const userId = member.id;
  await Promise.all([
    createVoucher({ userId, source: 'birthday', kind: 'freeItem', validTo: addDaysToNow(5) }),
    createVoucher({ userId, source: 'referral' }),
    createVoucher({ userId, kind: 'percent', value: 20, minSpendSen: 4000 }),
    createVoucher({ userId, value: 300, usedOrderId: 'order' }),
    createVoucher({ userId, kind: 'percent', value: 15, validTo: addDaysToNow(-0.5) }),
  ]);
  return member;
}

export async function captureRewards(stage: Stage) {
  const phone = await stage.openPhone({ user: await createMemberWithVouchers() });
  await phone.openTab('Rewards');
  await phone.waitForText('Birthday treat');
  await phone.capture('rewards', ORDERING_VARIANTS);
  await phone.page.getByText('You both get RM5').scrollIntoViewIfNeeded();
  await phone.capture('rewards-end');
  await phone.press('Used');
  await phone.waitForText('15% off');
  await phone.capture('used-vouchers', SCREEN_VARIANTS);
  await phone.press('Back');
  await phone.setConnected(false);
  await phone.capture('rewards-offline');
}

export async function captureNewMember(stage: Stage) {
  const phone = await stage.openPhone({ user: await createMember() });
  await phone.openTab('Rewards');
  await phone.waitForText('No vouchers right now');
  await phone.capture('rewards-empty');
  await phone.press('Used');
  await phone.waitForText('Nothing used yet');
  await phone.capture('used-vouchers-empty');
  await phone.press('Back');
  await phone.press('History');
  await phone.waitForText('No points history yet');
  await phone.capture('history-empty');
  await phone.press('Back');
  await phone.press(/^Refer a friend/);
  await phone.waitForText('How it works');
  await phone.capture('refer-empty');
}

export async function captureLoadingAndOffline(stage: Stage) {
  const phone = await stage.openPhone({ user: await createMember({ points: 86 }) });
  await phone.waitForText('34 more for');
  await holdFirestoreRequests(phone.page);
  await phone.openTab('Rewards');
  await phone.capture('rewards-loading');
  await phone.press(/^Refer a friend/);
  await phone.capture('refer-loading');
  await phone.press('Back');
  await phone.press('History');
  await phone.capture('history-loading');
  await phone.setConnected(false);
  await phone.capture('history-offline');
  await phone.press('Back');
  await phone.page.getByText('Your points', { exact: true }).scrollIntoViewIfNeeded();
  await phone.capture('rewards-offline-uncached');
}

export async function captureLoadErrors(stage: Stage) {
  const phone = await stage.openPhone({ user: await createMember({ points: 12840 }) });
  for (const collectionId of ['vouchers', 'ledgerEntries', 'referrals']) {
    await refuseFirestoreQueries(phone.page, collectionId);
  }
  await phone.openTab('Rewards');
  await phone.waitForText('Something went wrong');
  await phone.capture('rewards-error', ['small']);

  for (const [link, name] of [
    [/^Used/, 'used-vouchers-error'],
    [/^History/, 'history-error'],
    [/^Refer a friend/, 'refer-error'],
  ] as const) {
    await phone.press(link);
    await phone.page.getByRole('button', { name: 'Back' }).waitFor();
    await phone.page.getByRole('button', { name: 'Try again' }).waitFor();
    await phone.capture(name);
    await phone.press('Back');
  }
}

export async function captureGuest(stage: Stage) {
  const phone = await stage.openPhone();
  await phone.capture('home-sign-in-banner', ['small', 'largeText']);
  await phone.openTab('Rewards');
  await phone.waitForText('Petik Tumbler');
  await phone.capture('rewards-guest', SCREEN_VARIANTS);
  await phone.press(/^Refer a friend/);
  await phone.capture('refer-guest');
}

export async function captureHistoryAndReferrals(stage: Stage) {
  const phone = await stage.openPhone({ user: TEST_LOGINS.member });
  await phone.openTab('Rewards');
  await phone.press('History');
  await phone.waitForText('Earned on an order');
  await phone.capture('history-points', ORDERING_VARIANTS);
  await phone.press('Gift balance', 'tab');
  await phone.waitForText('Gift card added');
  await phone.capture('history-gift-balance', SCREEN_VARIANTS);
  await phone.press('Back');
  await phone.press(/^Refer a friend/);
  await phone.waitForText('Daniel');
  await phone.capture('refer', SCREEN_VARIANTS);
}

export async function capturePicker(stage: Stage) {
  const phone = await stage.openPhone({
    user: await createMemberWithVouchers(),
    storeId: (await createStore()).id,
    cart: [await createCartLine()],
  });
  await phone.press(/View cart/);
  await phone.waitForText('Save up to');
  await phone.capture('picker-prompt');
  await phone.press(/^Add a voucher or reward/);
  await phone.waitForText('Best saving');
  await phone.capture('picker', ORDERING_VARIANTS);
  await phone.enterText('Voucher code', 'JUICY99');
  await phone.press('Apply');
  await phone.waitForText('We don’t recognise that voucher code');
  await phone.capture('picker-wrong-code');
  await phone.enterText('Voucher code', 'petik-5');
  await phone.press('Apply');
  await phone.waitForText('Not applied');
  await phone.capture('picker-minimum-spend');
  await phone.press(/^RM5 off/);
  await phone.page.getByRole('radio', { name: /^Mango Swirl/ }).scrollIntoViewIfNeeded();
  await phone.capture('picker-rewards');
  await phone.press(/^Calamansi Fizz/, 'radio');
  await phone.waitForText('for 80 points');
  await phone.capture('picker-reward-applied');
}
