import * as Notifications from 'expo-notifications';

import {
  NOTIFICATION_CATEGORIES,
  type NotificationCategory,
} from '@/domain/notifications/category';
import { createPermissionService } from '@/services/device/permissions';

import type { PushService, ReceivedPush } from './types';

const CHANNEL_IMPORTANCE: Record<NotificationCategory, Notifications.AndroidImportance> = {
  orders: Notifications.AndroidImportance.HIGH,
  offers: Notifications.AndroidImportance.DEFAULT,
  account: Notifications.AndroidImportance.DEFAULT,
};

function formatToken({ type, data }: Notifications.DevicePushToken): string {
  return `${type}:${data}`;
}

function readPush({ request: { content } }: Notifications.Notification): ReceivedPush {
  return { title: content.title ?? '', body: content.body ?? '', data: content.data ?? {} };
}

/** Sets no notification handler, so the system shows nothing while the app is in the foreground. */
export function createPushService(): PushService {
  let currentToken: string | undefined;

  return {
    ...createPermissionService(
      Notifications.getPermissionsAsync,
      Notifications.requestPermissionsAsync,
    ),

    async register() {
      currentToken = formatToken(await Notifications.getDevicePushTokenAsync());
      return currentToken;
    },

    async unregister() {
      currentToken = undefined;
      await Notifications.unregisterForNotificationsAsync();
    },

    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener((deviceToken) => {
        const token = formatToken(deviceToken);
        // The event also fires for every call of `register`.
        if (currentToken === undefined || token === currentToken) return;
        currentToken = token;
        handler(token);
      });
      return () => subscription.remove();
    },

    onMessage(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        handler(readPush(notification)),
      );
      return () => subscription.remove();
    },

    onOpen(handler) {
      function handleResponse({ notification }: Notifications.NotificationResponse) {
        // Otherwise the next subscriber would receive this tap again.
        Notifications.clearLastNotificationResponse();
        handler(readPush(notification));
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    async setChannelNames(names) {
      for (const category of NOTIFICATION_CATEGORIES) {
        await Notifications.setNotificationChannelAsync(category, {
          name: names[category],
          importance: CHANNEL_IMPORTANCE[category],
        });
      }
    },
  };
}
