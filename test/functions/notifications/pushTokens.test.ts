import { getPushTokens, MAX_DEVICES_PER_MEMBER } from '@/domain/notifications/pushToken';
import { createTestServer, type TestServer } from '@/test/support/server';

let server: TestServer;

beforeEach(async () => {
  server = await createTestServer();
});
afterEach(() => server.stop());

async function readTokens(userId: string): Promise<string[]> {
  return getPushTokens(await server.readDocument('users', userId));
}

describe('registerPushToken', () => {
  it('adds the device and makes it the pushToken', async () => {
    const { id } = await server.createMember({ pushTokens: ['ios:tablet'] });

    await server.call('registerPushToken', id, { token: 'android:phone' });

    expect(await server.readDocument('users', id)).toMatchObject({
      pushTokens: ['ios:tablet', 'android:phone'],
      pushToken: 'android:phone',
    });
  });

  it('stores a repeated token once', async () => {
    const { id } = await server.createMember({ pushTokens: ['ios:phone'] });

    await server.call('registerPushToken', id, { token: 'ios:phone' });

    expect(await readTokens(id)).toEqual(['ios:phone']);
  });

  it.each([
    { pushTokens: ['android:phone'] },
    { pushToken: 'android:phone' },
    { pushToken: 'phone' },
  ])('removes the token from another member with %j', async (tokenFields) => {
    const previousOwner = await server.createMember(tokenFields);
    const { id } = await server.createMember();

    await server.call('registerPushToken', id, { token: 'android:phone' });

    expect(await readTokens(previousOwner.id)).toEqual([]);
  });

  it('drops the oldest device at the limit', async () => {
    const pushTokens = Array.from({ length: MAX_DEVICES_PER_MEMBER }, (_, index) => `ios:${index}`);
    const { id } = await server.createMember({ pushTokens });

    await server.call('registerPushToken', id, { token: 'ios:new' });

    expect(await readTokens(id)).toEqual([...pushTokens.slice(1), 'ios:new']);
  });

  it.each(['', 'phone', 'web:phone', 'ios:a/b', `ios:${'a'.repeat(513)}`])(
    'rejects malformed token %#',
    async (token) => {
      const { id } = await server.createMember();

      const result = server.call('registerPushToken', id, { token });

      await expect(result).rejects.toMatchObject({ reason: 'invalidRequest' });
    },
  );

  it('rejects a member who asked for deletion', async () => {
    const { id } = await server.createMember({ deletionRequestedAt: server.clock.now() });

    const result = server.call('registerPushToken', id, { token: 'ios:phone' });

    await expect(result).rejects.toMatchObject({ reason: 'accountDisabled' });
  });

  it('rejects the 31st registration in an hour', async () => {
    const { id } = await server.createMember();
    const register = () => server.call('registerPushToken', id, { token: 'ios:phone' });
    for (let count = 0; count < 30; count += 1) await register();

    await expect(register()).rejects.toMatchObject({ reason: 'rateLimited' });
  });
});

describe('unregisterPushToken', () => {
  it('removes only that device', async () => {
    const { id } = await server.createMember({
      pushTokens: ['ios:tablet', 'ios:phone'],
      pushToken: 'ios:phone',
    });

    await server.call('unregisterPushToken', id, { token: 'ios:phone' });

    expect(await readTokens(id)).toEqual(['ios:tablet']);
  });

  it('leaves another member’s device registered', async () => {
    const owner = await server.createMember({ pushTokens: ['ios:phone'] });
    const { id } = await server.createMember();

    await server.call('unregisterPushToken', id, { token: 'ios:phone' });

    expect(await readTokens(owner.id)).toEqual(['ios:phone']);
  });
});
