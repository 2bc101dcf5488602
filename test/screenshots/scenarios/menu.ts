import { ALWAYS_OPEN_STORE_ID as storeId } from '@/dev/seed/stores';
import { ORDERING_VARIANTS, type Stage } from '@/test/screenshots/stage';
import { createCartLine, createMember, createMenuItem, firestore } from '@/test/support/backend';
import { createFavourite } from '@/test/support/backend/favourites';
import { emptyFirestoreQueries } from '@/test/support/browser/emptyFirestoreQueries';
import { holdFirestoreRequests } from '@/test/support/browser/holdFirestoreRequests';
import { refuseFirestoreQueries } from '@/test/support/browser/refuseFirestoreQueries';

const SEARCH_LABEL = 'Search drinks or ingredients';

export async function captureBrowsing(stage: Stage) {
  const phone = await stage.openPhone({ storeId });
  await phone.openTab('Menu');
  await phone.press('Add Mango Swirl to cart');
  await phone.capture('menu', ORDERING_VARIANTS);

  await phone.press('Juices', 'tab');
  await phone.press('Vegan', 'checkbox');
  await phone.capture('menu-filtered', ['dark']);

  await phone.enterText(SEARCH_LABEL, 'pineapple');
  await phone.capture('menu-search-sold-out', ['dark']);

  await phone.enterText(SEARCH_LABEL, 'durian');
  await phone.capture('menu-no-match');

  await phone.press('Show all drinks');
  await phone.setConnected(false);
  await phone.capture('menu-offline');
  await phone.press(/^Mango Swirl,/);
  await phone.capture('item-offline');
}

export async function captureMenuWithoutData(stage: Stage) {
  const phone = await stage.openPhone({ beforeLoad: holdFirestoreRequests });
  await phone.openTab('Menu');
  await phone.capture('menu-loading');

  await phone.setConnected(false);
  await phone.capture('menu-offline-first-launch');
}

export async function captureItemDetail(stage: Stage) {
  const phone = await stage.openPhone({ storeId });
  await phone.openTab('Menu');
  await phone.enterText(SEARCH_LABEL, 'cameron greens');
  await phone.press(/^Cameron Greens,/);
  await phone.press(/^M /, 'radio');
  await phone.capture('item', ORDERING_VARIANTS);

  await phone.press('Increase Chia seeds');
  await phone.press('Increase Chia seeds');
  await phone.capture(
    'item-add-ons',
    ['small', 'largeText'],
    phone.page.getByText('Chia seeds', { exact: true }),
  );

  await phone.press('Back');
  await phone.enterText(SEARCH_LABEL, 'pontian');
  await phone.press(/^Pontian Pineapple,/);
  await phone.capture('item-sold-out');
}

export async function captureLongNameWithoutImage(stage: Stage) {
  const choices = ['Ciku', 'Kedondong', 'Jambu air'].map((label) => ({
    id: label,
    label,
    priceSen: 0,
    kcal: 20,
  }));
  const item = await createMenuItem({
    name: 'Kampung Orchard Harvest Cooler with Asam Boi and Kelulut Honey',
    ingredients: ['Ciku', 'kedondong', 'jambu air', 'asam boi', 'kelulut honey', 'pandan'],
    imageUrl: undefined,
    optionGroups: [{ id: 'fruit', name: 'Fruit', min: 1, max: 2, choices }],
  });
  const phone = await stage.openPhone({ storeId });
  await phone.openTab('Menu');
  await phone.enterText(SEARCH_LABEL, 'kampung orchard');
  await phone.waitForText(/^Kampung Orchard/);
  await phone.capture('menu-long-name', ['small']);

  await phone.press(/^Kampung Orchard/);
  await phone.press('Ciku', 'checkbox');
  await phone.capture('item-choice-required', ['small']);

  await firestore.collection('menuItems').doc(item.id).delete();
  await phone.waitForText('No longer on the menu');
  await phone.capture('item-removed');
}

export async function captureFavourites(stage: Stage) {
  const user = await createMember();
  const favouritePaths = [
    await createFavourite(user, await createCartLine('pontian-pineapple')),
    await createFavourite(user, await createCartLine('mango-swirl', { sizeCode: 'L' })),
    await createFavourite(
      user,
      await createCartLine('cameron-greens', {
        sizeCode: 'M',
        choiceIds: ['less-ice'],
        addOns: [{ choiceId: 'chia', qty: 2 }],
      }),
    ),
  ];
  const phone = await stage.openPhone({ user, storeId });
  await phone.press('See all');
  await phone.waitForText('Sold out here');
  await phone.capture('favourites', ORDERING_VARIANTS);

  await phone.press('Remove Mango Swirl from favourites');
  await phone.capture('favourites-remove', ['dark']);
  await phone.press('Remove');
  await phone.waitForText('Removed from favourites');

  await Promise.all(favouritePaths.map((path) => firestore.doc(path).delete()));
  await phone.waitForText('No favourites yet');
  await phone.capture('favourites-empty');
}

export async function captureEmptyMenu(stage: Stage) {
  const phone = await stage.openPhone({
    beforeLoad: (page) => emptyFirestoreQueries(page, 'menuItems'),
  });
  await phone.openTab('Menu');
  await phone.waitForText('Nothing on the menu right now');
  await phone.capture('menu-empty');
}

export async function captureUnloadedFavourites(stage: Stage) {
  const phone = await stage.openPhone({
    user: await createMember(),
    beforeLoad: (page) => refuseFirestoreQueries(page, 'favourites'),
  });
  await phone.openTab('Profile');
  await phone.press(/^Favourites/);
  await phone.waitForText('Try again');
  await phone.capture('favourites-error');

  await holdFirestoreRequests(phone.page);
  await phone.press('Try again');
  await phone.capture('favourites-loading');
  await phone.setConnected(false);
  await phone.capture('favourites-offline');
}
