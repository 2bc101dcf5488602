import type { Member } from '@/domain/accounts/types';
import { addMilliseconds, DAY_MS } from '@/domain/common/time';
import type { Reward, Voucher } from '@/domain/loyalty/types';
import type { MenuItem } from '@/domain/menu/types';
import type { Store } from '@/domain/stores/types';
import { generateCode } from '@/functions/src/common/hashing';
import type { ServerServices } from '@/functions/src/services/types';

const DAYS_OF_WEEK = [0, 1, 2, 3, 4, 5, 6];

function generateId(prefix: string): string {
  return `${prefix}-${generateCode(10).toLowerCase()}`;
}

/** Each builder writes a valid document with `overrides` applied, and returns it. */
export function createBuilders({ firestore, auth, clock }: ServerServices) {
  async function saveDocument<T extends { id: string }>(collectionName: string, document: T) {
    await firestore.collection(collectionName).doc(document.id).set(document);
    return document;
  }

  /** An Auth user without a profile. Returns the uid. */
  async function createAuthUser({ id = generateId('user'), phone }: Partial<Member> = {}) {
    await auth.createUser({ uid: id, phoneNumber: phone });
    return id;
  }

  /** Writes no ledger entry for a starting balance. */
  async function createMember(overrides: Partial<Member> = {}) {
    const id = await createAuthUser(overrides);
    return saveDocument<Member>('users', {
      id,
      authId: id,
      name: 'Aina Rahman',
      dietaryPrefs: [],
      points: 0,
      giftBalanceSen: 0,
      referralCode: generateCode(8),
      role: 'member',
      locationEnabled: true,
      pushOrders: true,
      pushPromos: true,
      createdAt: clock.now(),
      ...overrides,
    });
  }

  return {
    createAuthUser,
    createMember,

    createStaff: (staffStoreId: string, overrides: Partial<Member> = {}) =>
      createMember({ name: 'Hafiz Ismail', role: 'staff', staffStoreId, ...overrides }),

    /** Open 24 hours, with `prepMinutes` 10. */
    createStore: (overrides: Partial<Store> = {}) =>
      saveDocument<Store>('stores', {
        id: generateId('store'),
        name: 'Petik Bangsar',
        address: '12 Jalan Telawi 3, 59100 Kuala Lumpur',
        lat: 3.1319,
        lng: 101.671,
        hours: DAYS_OF_WEEK.map((dayOfWeek) => ({ dayOfWeek, open: '00:00', close: '00:00' })),
        closedToday: false,
        timezone: 'Asia/Kuala_Lumpur',
        prepMinutes: 10,
        ...overrides,
      }),

    /** Sizes S RM10, M RM12 and L RM14.50, no option groups, and the add-on `chia` at RM2. */
    createMenuItem: (overrides: Partial<MenuItem> = {}) =>
      saveDocument<MenuItem>('menuItems', {
        id: generateId('item'),
        name: 'Cameron Greens',
        category: 'Juices',
        description: 'Spinach, green apple and cucumber.',
        ingredients: ['Spinach', 'Green apple', 'Cucumber'],
        tags: ['vegan'],
        imageUrl: 'https://example.com/cameron-greens.webp',
        sizes: [
          { code: 'S', label: 'Small', priceSen: 1000, kcal: 110 },
          { code: 'M', label: 'Medium', priceSen: 1200, kcal: 150 },
          { code: 'L', label: 'Large', priceSen: 1450, kcal: 190 },
        ],
        optionGroups: [],
        addOns: [{ id: 'chia', label: 'Chia seeds', priceSen: 200, kcal: 60 }],
        unavailableStoreIds: [],
        ...overrides,
      }),

    /** RM5 off, valid from yesterday for 30 days. Public unless `userId` is given. */
    async createVoucher(overrides: Partial<Voucher> = {}): Promise<Voucher> {
      const voucher: Voucher = {
        id: generateId('voucher'),
        code: generateCode(8),
        kind: 'fixedSen',
        value: 500,
        minSpendSen: 0,
        validFrom: addMilliseconds(clock.now(), -DAY_MS),
        validTo: addMilliseconds(clock.now(), 30 * DAY_MS),
        source: 'promo',
        ...overrides,
      };
      await saveDocument('vouchers', { ...voucher, userId: voucher.userId ?? null });
      return voucher;
    },

    /** Costs 100 points. */
    createReward: (grantsItemId: string, overrides: Partial<Reward> = {}) =>
      saveDocument<Reward>('rewards', {
        id: generateId('reward'),
        name: 'Free drink',
        pointsCost: 100,
        grantsItemId,
        active: true,
        ...overrides,
      }),
  };
}
