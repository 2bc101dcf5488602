import { parseTimestamp, type Page } from '@/functions/src/services/airwallex/resources';

import { listQuerySchema } from './requestSchemas';

const MAX_PAGE_SIZE = 1000;
const FILTER_FIELDS = ['merchant_order_id', 'payment_intent_id', 'status'] as const;

type Listable = { created_at: string } & Partial<Record<(typeof FILTER_FIELDS)[number], string>>;

/** Filters and pages `resources`, newest first. List items carry no `client_secret`. */
export function getPage<T extends Listable>(resources: T[], rawQuery: unknown): Page<T> {
  const query = listQuerySchema.validateSync(rawQuery);
  const matches = resources.filter((resource) => {
    const createdAt = parseTimestamp(resource.created_at);
    return (
      FILTER_FIELDS.every((field) => !query[field] || query[field] === resource[field]) &&
      createdAt >= (query.from_created_at ?? createdAt) &&
      createdAt <= (query.to_created_at ?? createdAt)
    );
  });
  const pageSize = Math.min(query.page_size, MAX_PAGE_SIZE);
  const startIndex = query.page_num * pageSize;
  const items = matches.reverse().slice(startIndex, startIndex + pageSize);
  return {
    has_more: startIndex + pageSize < matches.length,
    items: items.map((item) => ({ ...item, client_secret: undefined })),
  };
}
