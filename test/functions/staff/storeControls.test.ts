import type { Member } from '@/domain/accounts/types';
import { addMilliseconds, MINUTE_MS } from '@/domain/common/time';
import type { MenuItem } from '@/domain/menu/types';
import { PAUSE_MINUTES } from '@/domain/staff/api';
import { getOpeningStatus } from '@/domain/stores/openingHours';
import type { Store } from '@/domain/stores/types';
import { STORE_CONTROL_LIMIT } from '@/functions/src/staff/storeControls';
import { createTestServer, type TestServer } from '@/test/support/server';

let server: TestServer;
let store: Store;
let staff: Member;
let item: MenuItem;

beforeEach(async () => {
  server = await createTestServer();
  store = await server.createStore();
  staff = await server.createStaff(store.id);
  item = await server.createMenuItem({ unavailableStoreIds: ['other-store'] });
});
afterEach(() => server.stop());

function setAvailability(isAvailable: boolean, itemId = item.id) {
  return server.call('setItemAvailability', staff.id, { itemId, isAvailable });
}

async function readUnavailableStoreIds() {
  return (await server.readDocument('menuItems', item.id)).unavailableStoreIds;
}

async function readCanOrder(storeId: string) {
  return getOpeningStatus(await server.readDocument('stores', storeId), server.clock.now())
    .canOrder;
}

describe('setItemAvailability', () => {
  test('adds the caller’s store once, however often it is repeated', async () => {
    await setAvailability(false);
    await setAvailability(false);

    expect(await readUnavailableStoreIds()).toEqual(['other-store', store.id]);
  });

  test('removes only the caller’s store', async () => {
    await setAvailability(false);
    await setAvailability(true);

    expect(await readUnavailableStoreIds()).toEqual(['other-store']);
  });

  test('refuses an unknown item', async () => {
    await expect(setAvailability(false, 'unknown-item')).rejects.toMatchObject({
      reason: 'notFound',
    });
  });

  test('refuses a request that names a store', async () => {
    const request = { itemId: item.id, isAvailable: true, storeId: 'other-store' };

    await expect(server.call('setItemAvailability', staff.id, request)).rejects.toMatchObject({
      reason: 'invalidRequest',
    });
  });

  test('refuses a request above the rate limit', async () => {
    for (let index = 0; index < STORE_CONTROL_LIMIT.maxCount; index += 1)
      await setAvailability(true);

    await expect(setAvailability(false)).rejects.toMatchObject({ reason: 'rateLimited' });
  });
});

describe('pauseOrders', () => {
  test.each(PAUSE_MINUTES)('pauses for %i minutes by the server’s clock', async (minutes) => {
    await server.call('pauseOrders', staff.id, { minutes });

    const { pausedUntil } = await server.readDocument('stores', store.id);
    expect(pausedUntil).toEqual(addMilliseconds(server.clock.now(), minutes * MINUTE_MS));
  });

  test('leaves other stores taking orders', async () => {
    const otherStore = await server.createStore();

    await server.call('pauseOrders', staff.id, { minutes: 10 });

    expect(await readCanOrder(store.id)).toBe(false);
    expect(await readCanOrder(otherStore.id)).toBe(true);
  });

  test.each([0, -10, 15, 600])('refuses %i minutes', async (minutes) => {
    await expect(server.call('pauseOrders', staff.id, { minutes })).rejects.toMatchObject({
      reason: 'invalidRequest',
    });
  });

  test('refuses staff whose store does not exist', async () => {
    const { id } = await server.createStaff('deleted-store');

    await expect(server.call('pauseOrders', id, { minutes: 10 })).rejects.toMatchObject({
      reason: 'notFound',
    });
  });
});

test('resumeOrders ends a pause', async () => {
  await server.call('pauseOrders', staff.id, { minutes: 30 });

  await server.call('resumeOrders', staff.id, {});

  expect(await readCanOrder(store.id)).toBe(true);
});

describe.each([
  [
    'setItemAvailability',
    (uid?: string) =>
      server.call('setItemAvailability', uid, { itemId: item.id, isAvailable: false }),
  ],
  ['pauseOrders', (uid?: string) => server.call('pauseOrders', uid, { minutes: 10 })],
  ['resumeOrders', (uid?: string) => server.call('resumeOrders', uid, {})],
])('%s access', (_name, callAs) => {
  test('refuses a guest', async () => {
    await expect(callAs(undefined)).rejects.toMatchObject({ reason: 'signInRequired' });
  });

  test('refuses a member whose staff role was revoked', async () => {
    const { id } = await server.createMember({ staffStoreId: store.id });

    await expect(callAs(id)).rejects.toMatchObject({ reason: 'staffOnly' });
  });
});
