import { ORDERING_VARIANTS, SCREEN_VARIANTS, type Stage } from '@/test/screenshots/stage';
import { createCartLine, createMember } from '@/test/support/backend';
import { emptyFirestoreQueries } from '@/test/support/browser/emptyFirestoreQueries';
import { holdFirestoreRequests } from '@/test/support/browser/holdFirestoreRequests';
import { refuseFirestoreQueries } from '@/test/support/browser/refuseFirestoreQueries';

export async function captureNearestStores(stage: Stage) {
  const phone = await stage.openPhone({
    storeId: 'ipoh',
    cart: [await createCartLine('pontian-pineapple')],
  });
  await phone.press('Stores');
  await phone.waitForText('Nearest to you');
  await phone.capture('nearest', ORDERING_VARIANTS);
  await phone.press('Map pin: Petik KL Sentral');
  await phone.capture('pin-selected');
  await phone.press('Order here: Petik KL Sentral');
  await phone.capture('cart-conflict', ['malay', 'small']);
  await phone.press('Keep my cart');
  await phone.press('Expand the list');
  await phone.page.evaluate(() => {
    petik.clock.set('2027-03-01T21:40:00+08:00');
    petik.lifecycle.enterForeground();
  });
  await phone.capture('closing-time', ['malay']);
  await phone.setConnected(false);
  await phone.capture('offline', [], phone.page.getByText(/hours may be outdated/));
}

export async function captureLocationDenied(stage: Stage) {
  const phone = await stage.openPhone();
  await phone.page.evaluate(() => (petik.location.permission.answer = 'denied'));
  await phone.press('Stores');
  await phone.waitForText('Open Settings');
  await phone.capture('location-denied', SCREEN_VARIANTS);
  await phone.enterText('Search by state', 'Penang');
  await phone.capture('state-search');
  await phone.enterText('Search by state', 'Perlis');
  await phone.capture('no-match');
}

export async function captureLocationSwitchedOff(stage: Stage) {
  const phone = await stage.openPhone({ user: await createMember({ locationEnabled: false }) });
  await phone.press('Stores');
  await phone.waitForText('Change in Profile');
  await phone.capture('location-switched-off');
}

export async function captureStoresWithoutData(stage: Stage) {
  const phone = await stage.openPhone({ beforeLoad: holdFirestoreRequests });
  await phone.press('Stores');
  await phone.capture('loading', ['dark']);
  await phone.setConnected(false);
  await phone.capture('offline-first-launch', ['small']);
}

export async function captureNoStores(stage: Stage) {
  const phone = await stage.openPhone({
    beforeLoad: (page) => emptyFirestoreQueries(page, 'stores'),
  });
  await phone.press('Stores');
  await phone.waitForText('No stores to show');
  await phone.capture('empty');
}

export async function captureRefusedStores(stage: Stage) {
  const phone = await stage.openPhone({
    beforeLoad: (page) => refuseFirestoreQueries(page, 'stores'),
  });
  await phone.press('Stores');
  await phone.waitForText('Try again');
  await phone.capture('error');
}
