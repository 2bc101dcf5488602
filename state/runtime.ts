import { DEFAULT_LANGUAGE } from '@/domain/common/language';
import { createTranslator } from '@/locales/createTranslator';
import { en } from '@/locales/en';
import { ms } from '@/locales/ms';
import { createLiveQueries } from '@/services/cache/liveQueries';
import { createQueryClient, createQueryPersistence } from '@/services/cache/queryCache';
import type { AppServices } from '@/services/types';

import { createCartStore } from './cartStore';
import { createCheckoutStore } from './checkoutStore';
import { createConnectionStore } from './connectionStore';
import { createGiftPurchaseStore } from './giftPurchaseStore';
import { createPreferencesStore } from './preferencesStore';
import { createSessionStore } from './sessionStore';

/** Creates everything that lives as long as the app does. */
export function createRuntime(services: AppServices) {
  const queryClient = createQueryClient();
  const connection = createConnectionStore();
  return {
    services,
    queryClient,
    connection,
    queryPersistence: createQueryPersistence(queryClient, services.storage),
    liveQueries: createLiveQueries(
      queryClient,
      services.backend.database,
      connection.getState().reportReachability,
    ),
    translator: createTranslator(
      { en: { translation: en }, ms: { translation: ms } },
      DEFAULT_LANGUAGE,
    ),
    stores: {
      cart: createCartStore(services.storage),
      checkout: createCheckoutStore(services.storage),
      giftPurchase: createGiftPurchaseStore(services.secureStorage),
      preferences: createPreferencesStore(services.storage),
      session: createSessionStore(services.secureStorage),
    },
  };
}

export type Runtime = ReturnType<typeof createRuntime>;

/** Loads what the previous launch saved. Anything unreadable starts empty. */
export async function restoreRuntime({ stores, queryPersistence }: Runtime): Promise<void> {
  await Promise.allSettled([
    queryPersistence.restore(),
    ...Object.values(stores).map((store) => store.persist.rehydrate()),
  ]);
}

export function clearMemberData({ stores, queryClient }: Runtime): void {
  // Someone who abandons sign-up keeps the cart that they filled as a guest.
  if (stores.session.getState().member) stores.cart.getState().clear();
  stores.session.setState({}, true);
  stores.checkout.setState(stores.checkout.getInitialState(), true);
  stores.giftPurchase.setState(stores.giftPurchase.getInitialState(), true);
  queryClient.removeQueries({ predicate: ({ meta }) => !meta?.isPublic });
}
