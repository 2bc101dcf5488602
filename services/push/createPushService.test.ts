import * as Notifications from 'expo-notifications';

import { createPushService } from './createPushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'first' })),
  addPushTokenListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const PUSH = { title: 'Order 042 is ready', body: 'Show your QR code.', data: { target: 'order' } };
const native = jest.mocked(Notifications);

beforeEach(() => jest.clearAllMocks());

describe('createPushService', () => {
  it('prefixes the token with its platform', async () => {
    expect(await createPushService().register()).toBe('ios:first');
  });

  it('reports a token only when it differs from the registered one', async () => {
    const service = createPushService();
    const handler = jest.fn();
    service.onTokenChange(handler);
    await service.register();
    const emitToken = native.addPushTokenListener.mock.calls[0]?.[0];

    emitToken?.({ type: 'ios', data: 'first' });
    emitToken?.({ type: 'ios', data: 'second' });

    expect(handler.mock.calls).toEqual([['ios:second']]);
  });

  it('reports the tap that launched the app, and clears it', () => {
    const response = { notification: { request: { content: PUSH } } } as unknown;
    native.getLastNotificationResponse.mockReturnValueOnce(
      response as Notifications.NotificationResponse,
    );
    const handler = jest.fn();

    createPushService().onOpen(handler);

    expect(handler).toHaveBeenCalledWith(PUSH);
    expect(native.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('creates an Android channel for each category that the server sends to', async () => {
    await createPushService().setChannelNames({
      orders: 'Orders',
      offers: 'Offers',
      account: 'Account',
    });

    const channelIds = native.setNotificationChannelAsync.mock.calls.map(
      ([channelId]) => channelId,
    );
    expect(channelIds).toEqual(['orders', 'offers', 'account']);
  });
});
