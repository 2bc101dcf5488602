import { ROLES, type Role } from '@/test/support/access/roles';

import { FAVOURITE, PROFILES, STORE_ID } from './rulesEnvironment';

/** `list` is filtered on `ownerField`, and `listAll` is not filtered. */
export const OPERATIONS = ['get', 'list', 'listAll', 'create', 'update', 'delete'] as const;

export type Operation = (typeof OPERATIONS)[number];

export interface CollectionAccess {
  path: string;
  fields: Record<string, unknown>;
  ownerField?: string;
  /** The update to attempt: a permitted one, where there is one. */
  changes?: object;
  /** Every other pair of operation and role must be refused. */
  allowedRoles: Partial<Record<Operation, readonly Role[]>>;
}

const PUBLIC_COLLECTIONS = ['stores', 'storeQueues', 'menuItems', 'rewards'];

const OWNER_READ_COLLECTIONS = [
  ['payments', 'userId'],
  ['vouchers', 'userId'],
  ['ledgerEntries', 'userId'],
  ['supportTickets', 'userId'],
  ['referrals', 'referrerId'],
  ['giftCards', 'buyerId'],
  ['giftCards', 'recipientId'],
  ['giftCards', 'redeemedBy'],
] as const;

const SERVER_ONLY_COLLECTIONS = [
  'adjustments',
  'campaigns',
  'disputes',
  'loyaltyHistory',
  'rateLimits',
  'reconciliations',
  'refundEvents',
  'refundFailures',
  'refunds',
  'signInCodes',
  'validationErrors',
  'voucherRedemptions',
];

const OWNER = ['owner'] as const;
const ORDER = { userId: 'owner', storeId: STORE_ID, status: 'paid' };

export const COLLECTION_ACCESS: CollectionAccess[] = [
  ...PUBLIC_COLLECTIONS.map((name) => ({
    path: `${name}/${STORE_ID}`,
    fields: { name: 'Petik' },
    allowedRoles: { get: ROLES, list: ROLES, listAll: ROLES },
  })),
  ...OWNER_READ_COLLECTIONS.map(([name, ownerField]) => ({
    path: `${name}/by-${ownerField}`,
    fields: { [ownerField]: 'owner', storeId: STORE_ID },
    ownerField,
    allowedRoles: { get: OWNER, list: OWNER },
  })),
  ...SERVER_ONLY_COLLECTIONS.map((name) => ({
    path: `${name}/owner`,
    fields: { userId: 'owner', storeId: STORE_ID },
    ownerField: 'userId',
    allowedRoles: {},
  })),
  { path: 'vouchers/public', fields: { userId: null }, ownerField: 'userId', allowedRoles: {} },
  {
    path: 'orders/by-userId',
    fields: ORDER,
    ownerField: 'userId',
    allowedRoles: { get: ['owner', 'staff'], list: OWNER },
  },
  {
    path: 'orders/by-storeId',
    fields: ORDER,
    ownerField: 'storeId',
    allowedRoles: { get: ['owner', 'staff'], list: ['staff'] },
  },
  {
    path: 'notifications/first',
    fields: { userId: 'owner', isRead: false },
    ownerField: 'userId',
    changes: { isRead: true },
    allowedRoles: { get: OWNER, list: OWNER, update: OWNER },
  },
  {
    path: 'users/owner/favourites/first',
    fields: FAVOURITE,
    changes: { sizeCode: 'L' },
    allowedRoles: Object.fromEntries(OPERATIONS.map((operation) => [operation, OWNER])),
  },
  {
    path: 'users/owner',
    fields: PROFILES.owner,
    changes: { name: 'Aina Rahman' },
    allowedRoles: { get: OWNER, update: OWNER },
  },
];
