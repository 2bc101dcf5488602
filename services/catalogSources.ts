import { parseMenuItem } from '@/domain/menu/parseMenuItem';
import type { MenuItem } from '@/domain/menu/types';
import { parseStore } from '@/domain/stores/parseStore';
import type { Store } from '@/domain/stores/types';

import type { DocumentSource, QuerySource } from './backend/sources';

export const MENU_SOURCE: QuerySource<MenuItem> = {
  path: 'menuItems',
  parse: parseMenuItem,
  isConnectionProbe: true,
  isPublic: true,
  isPersisted: true,
};

export const STORES_SOURCE: QuerySource<Store> = {
  path: 'stores',
  parse: parseStore,
  isPublic: true,
  isPersisted: true,
};

export function getStoreSource(storeId: string): DocumentSource<Store> {
  return { ...STORES_SOURCE, path: `${STORES_SOURCE.path}/${storeId}` };
}
