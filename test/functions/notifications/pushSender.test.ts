import { jwtVerify } from 'jose';

import { createPushSender } from '@/functions/src/services/push/createPushSender';
import type { PushMessage, PushSender } from '@/functions/src/services/push/types';

import { startFakeApnsServer, type FakeApnsServer } from './fakeApnsServer';

const mockSendMulticast = jest.fn();
jest.mock('firebase-admin/messaging', () => ({
  getMessaging: () => ({ sendEachForMulticast: mockSendMulticast }),
}));
jest.mock('firebase-functions/logger');

const MESSAGE: PushMessage = {
  title: 'Order 042 is ready',
  body: 'Show your QR code.',
  data: { target: 'order', orderId: 'order-1' },
  category: 'orders',
  timeToLiveMs: 60_000,
};

let apns: FakeApnsServer;
let sender: PushSender;

beforeEach(async () => {
  apns = await startFakeApnsServer();
  sender = createPushSender(() => apns.config);
  mockSendMulticast.mockReset().mockResolvedValue({ responses: [{ success: true }] });
});
afterEach(() => apns.stop());

describe('APNs', () => {
  it('sends an alert with the data under the key that expo-notifications reads', async () => {
    await sender.send(['ios:a1'], MESSAGE);

    expect(apns.requests).toMatchObject([
      {
        deviceToken: 'a1',
        headers: { 'apns-topic': 'my.petik.app', 'apns-push-type': 'alert' },
        payload: {
          aps: { alert: { title: MESSAGE.title, body: MESSAGE.body } },
          body: MESSAGE.data,
        },
      },
    ]);
  });

  it('authenticates with a provider token signed by the configured key', async () => {
    await sender.send(['ios:a1'], MESSAGE);

    const providerToken = apns.requests[0]?.headers.authorization?.replace('bearer ', '') ?? '';
    expect(await jwtVerify(providerToken, apns.publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
      payload: { iss: 'TEAM123456' },
    });
  });

  it('reuses its connection', async () => {
    await sender.send(['ios:a1'], MESSAGE);
    await sender.send(['ios:a1'], MESSAGE);

    expect(apns.getConnectionCount()).toBe(1);
  });

  it.each([
    [410, 'Unregistered'],
    [400, 'BadDeviceToken'],
    [400, 'DeviceTokenNotForTopic'],
  ])('reports a token as invalid after %i %s', async (status, reason) => {
    apns.reject('b2', status, reason);

    const result = await sender.send(['ios:a1', 'ios:b2'], MESSAGE);

    expect(result).toEqual({ invalidTokens: ['ios:b2'], failedTokens: [] });
  });

  it.each([
    [503, 'ServiceUnavailable'],
    [403, 'InvalidProviderToken'],
  ])('reports a token as retryable after %i %s', async (status, reason) => {
    apns.reject('a1', status, reason);

    const result = await sender.send(['ios:a1'], MESSAGE);

    expect(result).toEqual({ invalidTokens: [], failedTokens: ['ios:a1'] });
  });
});

describe('FCM', () => {
  it('sends on the channel of the category, with the time to live', async () => {
    await sender.send(['android:f1:x'], MESSAGE);

    expect(mockSendMulticast).toHaveBeenCalledWith({
      tokens: ['f1:x'],
      notification: { title: MESSAGE.title, body: MESSAGE.body },
      data: MESSAGE.data,
      android: { priority: 'high', ttl: 60_000, notification: { channelId: 'orders' } },
    });
  });

  it('receives a token that has no platform prefix', async () => {
    await sender.send(['f1'], MESSAGE);

    expect(mockSendMulticast).toHaveBeenCalledWith(expect.objectContaining({ tokens: ['f1'] }));
  });

  it('separates invalid tokens from retryable ones', async () => {
    mockSendMulticast.mockResolvedValue({
      responses: [
        { error: { code: 'messaging/registration-token-not-registered' } },
        { error: { code: 'messaging/server-unavailable' } },
      ],
    });

    const result = await sender.send(['f1', 'android:f2'], MESSAGE);

    expect(result).toEqual({ invalidTokens: ['f1'], failedTokens: ['android:f2'] });
  });

  it('fails only Android tokens during an outage', async () => {
    mockSendMulticast.mockRejectedValue(new Error('FCM is unavailable'));

    const result = await sender.send(['ios:a1', 'android:f1'], MESSAGE);

    expect(result).toEqual({ invalidTokens: [], failedTokens: ['android:f1'] });
  });
});
