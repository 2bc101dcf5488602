import { ALWAYS_OPEN_STORE_ID as storeId } from '@/dev/seed/stores';
import { addMilliseconds, MINUTE_MS } from '@/domain/common/time';
import { ORDERING_VARIANTS, SCREEN_VARIANTS, type Stage } from '@/test/screenshots/stage';
import {
  createCartLine,
  createMember,
  createOrder,
  createStore,
  updateDocument,
} from '@/test/support/backend';
import { createFavourite } from '@/test/support/backend/favourites';
import { holdFirestoreRequests } from '@/test/support/browser/holdFirestoreRequests';
import { refuseFirestoreQueries } from '@/test/support/browser/refuseFirestoreQueries';

export async function captureGuest(stage: Stage) {
  const phone = await stage.openPhone();
  await phone.waitForText('In season');
  await phone.capture('home-guest', SCREEN_VARIANTS);
}

export async function captureMember(stage: Stage) {
  const member = await createMember({ name: 'Aina Rahman', points: 76 });
  await createOrder({ member, storeId, status: 'collected' });
  await createOrder({ member, storeId, status: 'preparing' });
  await createFavourite(member, await createCartLine('watermelon-cooler', { sizeCode: 'L' }));
  const phone = await stage.openPhone({ user: member, storeId });
  await phone.waitForText('Favourites');
  await phone.capture('home', ORDERING_VARIANTS);

  await phone.press('Add favourite Watermelon Cooler to cart');
  await phone.page.mouse.wheel(0, 200);
  await phone.capture('home-scrolled', ['small', 'largeText']);

  await updateDocument('users', member.id, {
    name: 'Nurfarahanisyazwani binti Abdul Rahman',
    points: 12_480,
    giftBalanceSen: 125_000,
  });
  await phone.page.getByRole('heading', { name: /Nurfarahanisyazwani/ }).scrollIntoViewIfNeeded();
  await phone.page.mouse.wheel(0, -2000);
  await phone.capture('home-long-name', ['small']);
  await phone.setConnected(false);
  await phone.capture('home-offline', ['dark']);
}

export async function captureBlockedStore(stage: Stage) {
  const store = await createStore({
    name: 'Petik Mont Kiara',
    pausedUntil: addMilliseconds(new Date(), 20 * MINUTE_MS),
  });
  const phone = await stage.openPhone({ storeId: store.id });
  await phone.waitForText('orders paused');
  await phone.capture('home-store-paused');

  await updateDocument('stores', store.id, { closedToday: true });
  await phone.openTab('Menu');
  await phone.waitForText('closed now');
  await phone.capture('menu-store-closed');
}

export async function captureHomeWithoutData(stage: Stage) {
  const phone = await stage.openPhone({ beforeLoad: holdFirestoreRequests });
  await phone.capture('home-loading', ['dark']);

  await phone.setConnected(false);
  await phone.capture('home-offline-first-launch');
}

export async function captureRefusedMenu(stage: Stage) {
  const phone = await stage.openPhone({
    beforeLoad: (page) => refuseFirestoreQueries(page, 'menuItems'),
  });
  await phone.waitForText('The menu didn’t load');
  await phone.capture('home-error');
  await phone.openTab('Menu');
  await phone.capture('menu-error');
}
