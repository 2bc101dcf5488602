import { parseMenuItem } from '@/domain/menu/parseMenuItem';
import type { MenuItem } from '@/domain/menu/types';
import { parseStore } from '@/domain/stores/parseStore';
import type { Store } from '@/domain/stores/types';

import type { QuerySource } from './backend/sources';

export const MENU_SOURCE: QuerySource<MenuItem> = {
  path: 'menuItems',
  parse: parseMenuItem,
  isPublic: true,
  isPersisted: true,
};

export const STORES_SOURCE: QuerySource<Store> = {
  path: 'stores',
  parse: parseStore,
  isPublic: true,
  isPersisted: true,
};
