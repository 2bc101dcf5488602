import { MAX_ADD_ON_QUANTITY } from '@/domain/cart/selection';

import {
  createRulesEnvironment,
  FAVOURITE,
  isAllowed,
  PROFILES,
  STORE_ID,
  type RulesEnvironment,
} from './rulesEnvironment';

const DELETION_REQUEST = { deletionRequestedAt: new Date('2027-03-01T04:00:00Z') };

let environment: RulesEnvironment;
beforeAll(async () => {
  environment = await createRulesEnvironment();
});
afterEach(() => environment.resetProfiles());
afterAll(() => environment.stop());

const canUpdate = (path: string, changes: object) =>
  isAllowed(environment.clients.owner.doc(path).update(changes));

const closeOwnerAccount = () =>
  environment.writeDocuments({ 'users/owner': { ...PROFILES.owner, ...DELETION_REQUEST } });

describe('a profile', () => {
  test.each([
    { name: 'a'.repeat(60) },
    { dietaryPrefs: ['vegan', 'dairy-free', 'no-added-sugar'] },
    { locationEnabled: false, pushOrders: false, pushPromos: true },
    { language: 'ms' },
  ])('accepts %j', async (changes) => {
    expect(await canUpdate('users/owner', changes)).toBe(true);
  });

  test.each([
    { points: 1 },
    { giftBalanceSen: 1 },
    { role: 'staff' },
    { staffStoreId: STORE_ID },
    { phone: '+60123456789' },
    { birthday: '1996-01-01' },
    { birthdayMonthDay: '01-01' },
    { referralCode: 'ARAHMAN7' },
    { referredBy: 'otherMember' },
    { pushTokens: ['ios:token'] },
    { name: 'Aina Rahman', points: 1 },
    { nickname: 'Aina' },
    DELETION_REQUEST,
  ])('refuses the unlisted field in %j', async (changes) => {
    expect(await canUpdate('users/owner', changes)).toBe(false);
  });

  test.each([
    { name: 'a'.repeat(61) },
    { name: ' ' },
    { name: 7 },
    { dietaryPrefs: ['halal'] },
    { dietaryPrefs: 'vegan' },
    { dietaryPrefs: Array(4).fill('vegan') },
    { locationEnabled: 'true' },
    { pushOrders: 1 },
    { pushPromos: null },
    { language: 'fr' },
  ])('refuses the type or size of %j', async (changes) => {
    expect(await canUpdate('users/owner', changes)).toBe(false);
  });

  test('refuses a change after a deletion request', async () => {
    await closeOwnerAccount();

    expect(await canUpdate('users/owner', { language: 'ms' })).toBe(false);
  });
});

describe('a favourite', () => {
  const ADD_ON = { choiceId: 'chia', qty: MAX_ADD_ON_QUANTITY };
  const canSave = (overrides: object) =>
    isAllowed(
      environment.clients.owner.doc('users/owner/favourites/a').set({ ...FAVOURITE, ...overrides }),
    );

  test.each([
    ['smallest', { choiceIds: [], addOns: [] }],
    ['largest', { choiceIds: Array(30).fill('a'.repeat(128)), addOns: Array(15).fill(ADD_ON) }],
  ])('accepts the %s selection', async (_size, overrides) => {
    expect(await canSave(overrides)).toBe(true);
  });

  test.each([
    ['an unlisted field', { priceSen: 1 }],
    ['a long item ID', { itemId: 'a'.repeat(129) }],
    ['a numeric size code', { sizeCode: 1 }],
    ['31 choices', { choiceIds: Array(31).fill('a') }],
    ['a long choice ID', { choiceIds: ['a'.repeat(4000)] }],
    ['a map as a choice ID', { choiceIds: [{ text: 'a'.repeat(4000) }] }],
    ['16 add-ons', { addOns: Array(16).fill(ADD_ON) }],
    [
      'an unlisted field in the last add-on',
      { addOns: [...Array(14).fill(ADD_ON), { ...ADD_ON, a: 1 }] },
    ],
    ['a long add-on ID', { addOns: [{ ...ADD_ON, choiceId: 'a'.repeat(129) }] }],
    ['an add-on quantity above the limit', { addOns: [{ ...ADD_ON, qty: ADD_ON.qty + 1 }] }],
    ['a string as its time', { createdAt: '2027-03-01' }],
  ])('refuses %s', async (_description, overrides) => {
    expect(await canSave(overrides)).toBe(false);
  });

  test('is refused after a deletion request', async () => {
    await closeOwnerAccount();

    expect(await canSave({})).toBe(false);
  });
});

test.each([{ isRead: 'true' }, { userId: 'otherMember' }, { isRead: true, pushStatus: 'pending' }])(
  'a notification refuses %j',
  async (changes) => {
    await environment.writeDocuments({ 'notifications/a': { userId: 'owner', isRead: false } });

    expect(await canUpdate('notifications/a', changes)).toBe(false);
  },
);

test.each([
  ['moved to another store', { ...PROFILES.staff, staffStoreId: 'ipoh' }],
  ['asked for deletion', { ...PROFILES.staff, ...DELETION_REQUEST }],
  ['been deleted', null],
])('staff who have %s cannot read an order with their old claims', async (_change, profile) => {
  await environment.writeDocuments({
    'users/staff': profile,
    'orders/a': { userId: 'owner', storeId: STORE_ID },
  });

  expect(await isAllowed(environment.clients.staff.doc('orders/a').get())).toBe(false);
});
