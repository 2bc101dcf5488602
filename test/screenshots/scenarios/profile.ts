import { ALWAYS_OPEN_STORE_ID } from '@/dev/seed/stores';
import type { Member } from '@/domain/accounts/types';
import { ORDERING_VARIANTS, SCREEN_VARIANTS, type Stage } from '@/test/screenshots/stage';
import {
  createMember,
  createOrder,
  createStaff,
  generatePhoneNumber,
  updateDocument,
} from '@/test/support/backend';
import { holdFirestoreRequests } from '@/test/support/browser/holdFirestoreRequests';
import type { Phone } from '@/test/support/browser/phone';
import { refuseFirestoreQueries } from '@/test/support/browser/refuseFirestoreQueries';

function createRegular(overrides?: Partial<Member>) {
  return createMember({
    phone: generatePhoneNumber(),
    birthday: '1996-03-12',
    dietaryPrefs: ['dairy-free'],
    points: 86,
    giftBalanceSen: 1000,
    pushPromos: false,
    ...overrides,
  });
}

async function openProfile(stage: Stage, user?: Member) {
  const phone = await stage.openPhone({ user });
  await phone.openTab('Profile');
  return phone;
}

function scrollToText({ page }: Phone, text: string) {
  const element = page.getByText(text, { exact: true }).filter({ visible: true }).first();
  return element.evaluate((node) => {
    node.style.scrollMarginTop = '16px';
    node.scrollIntoView({ block: 'start' });
  });
}

export async function captureGuestProfile(stage: Stage) {
  const phone = await openProfile(stage);
  await phone.capture('guest', SCREEN_VARIANTS);

  await phone.press(/^Language/);
  await phone.capture('language');
}

export async function captureMemberProfile(stage: Stage) {
  const phone = await openProfile(stage, await createRegular());
  await phone.capture('member', ORDERING_VARIANTS);

  await scrollToText(phone, 'Notifications');
  await phone.capture('member-settings', SCREEN_VARIANTS);

  await phone.page.evaluate(() => {
    petik.location.permission.state = 'denied';
    petik.push.permission.state = 'denied';
    petik.lifecycle.enterForeground();
  });
  await phone.waitForText(/doesn’t let Petik send notifications/);
  await scrollToText(phone, 'Settings');
  await phone.capture('permissions-denied');

  await phone.press('Sign out');
  await phone.capture('sign-out');
  await phone.press('Cancel');

  await phone.setConnected(false);
  await phone.waitForText('Connect to change this');
  await scrollToText(phone, 'Settings');
  await phone.capture('member-offline');
}

export async function captureLongName(stage: Stage) {
  const name = 'Tengku Nur Zulaikha Batrisyia binti Tengku Kamaruddin Shah';
  const member = await createMember({ name, points: 12840, giftBalanceSen: 123450 });
  const phone = await openProfile(stage, member);
  await phone.capture('long-name', ['small']);

  await phone.press('Mobile number, Link');
  await phone.waitForText('Add your number');
  await phone.capture('link-phone', SCREEN_VARIANTS);
}

export async function captureStaffProfile(stage: Stage) {
  const user = await createStaff('bangsar', { phone: generatePhoneNumber() });
  const phone = await stage.openPhone({ user });
  await phone.press('Profile and customer app');
  await phone.capture('staff');
}

export async function capturePersonalDetails(stage: Stage) {
  const member = await createRegular();
  const phone = await openProfile(stage, member);
  await phone.press('Edit profile');
  await phone.capture('details', SCREEN_VARIANTS);

  await updateDocument('users', member.id, { birthdayEditedAt: new Date() });
  await phone.waitForText(/change your birthday again/);
  await phone.enterText('Your name', '');
  await phone.press('Save');
  await phone.capture('details-locked-and-invalid');

  await phone.press('Back');
  await phone.capture('details-discard');
}

export async function captureDeletion(stage: Stage) {
  const member = await createRegular({ giftBalanceSen: 5000 });
  const phone = await openProfile(stage, member);
  await phone.press('Delete account');
  await phone.waitForText('What you’ll lose');
  await phone.capture('deletion', SCREEN_VARIANTS);

  await createOrder({ member, storeId: ALWAYS_OPEN_STORE_ID });
  await phone.waitForText('Your active orders');
  await phone.capture('deletion-active-order');

  await phone.press('Delete my account');
  await phone.capture('deletion-confirmation');

  await phone.page.route('**/requestDeletion', (route) => route.abort(), { times: 1 });
  await phone.press('Yes, delete it');
  await phone.waitForText(/reach Petik/);
  await phone.capture('deletion-failed', ['small']);

  await phone.press('Yes, delete it');
  await phone.waitForText(/Your account is closed/);
  await phone.capture('deletion-requested');
}

export async function captureUnloadedDeletion(stage: Stage) {
  const phone = await stage.openPhone({
    user: await createRegular(),
    beforeLoad: (page) => refuseFirestoreQueries(page, 'orders'),
  });
  await phone.openTab('Profile');
  await phone.press('Delete account');
  await phone.waitForText('Something went wrong');
  await phone.capture('deletion-error');

  await holdFirestoreRequests(phone.page);
  await phone.press('Try again');
  await phone.capture('deletion-loading');
  await phone.setConnected(false);
  await phone.waitForText('Try again');
  await phone.capture('deletion-offline');
}
