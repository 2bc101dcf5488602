import type { Page } from 'playwright-core';

import { PORTS } from '@/dev/common/addresses';

/** Leaves every Firestore request unanswered, which keeps the app in its loading state. */
export function holdFirestoreRequests(page: Page) {
  return page.route(
    ({ port }) => port === String(PORTS.firestore),
    () => {},
  );
}
