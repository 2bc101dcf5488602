import type { Page } from 'playwright-core';

const UNMATCHED_FILTER = {
  fieldFilter: { field: { fieldPath: 'absent' }, op: 'EQUAL', value: { booleanValue: true } },
};

/**
 * Adds a filter that matches nothing to each new unfiltered query of `collectionId`, so one page
 * reaches its empty state while the shared collection keeps its documents.
 */
export function emptyFirestoreQueries(page: Page, collectionId: string) {
  const fromClause = `"from":${JSON.stringify([{ collectionId }])}`;
  const filteredClause = `${fromClause},"where":${JSON.stringify(UNMATCHED_FILTER)}`;
  return page.route('**/Listen/channel*', (route) =>
    route.fallback({
      postData: route
        .request()
        .postData()
        ?.replaceAll(encodeURIComponent(fromClause), encodeURIComponent(filteredClause)),
    }),
  );
}
