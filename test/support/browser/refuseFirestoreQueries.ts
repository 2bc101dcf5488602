import type { Page } from 'playwright-core';

/**
 * Points each new query of `collectionId` at a collection that the rules deny, so the emulator
 * refuses it and the app reaches its error state. Other queries are unaffected.
 */
export function refuseFirestoreQueries(page: Page, collectionId: string) {
  const encodeSelector = (id: string) => encodeURIComponent(`"collectionId":"${id}"`);
  return page.route('**/Listen/channel*', (route) =>
    route.fallback({
      postData: route
        .request()
        .postData()
        ?.replaceAll(encodeSelector(collectionId), encodeSelector('denied')),
    }),
  );
}
