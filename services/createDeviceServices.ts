import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { Linking, Share } from 'react-native';

import { camera } from './camera/camera';
import { DatePicker } from './datePicker/DatePicker';
import { display } from './device/display';
import { lifecycle } from './device/lifecycle';
import { secureStorage } from './device/secureStorage';
import { location } from './location/location';
import { createSoundService } from './sound/createSoundService';
import type { DeviceServices } from './types';
import { PaymentWebView } from './webView/PaymentWebView';

export function createDeviceServices(): DeviceServices {
  return {
    clock: { now: () => new Date() },
    createUniqueId: randomUUID,
    storage: AsyncStorage,
    secureStorage,
    connectivity: {
      onChange: (listener) =>
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
    lifecycle,
    links: {
      openUrl: (url) => Linking.openURL(url),
      openSettings: () => Linking.openSettings(),
      onUrl(listener) {
        const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
        return () => subscription.remove();
      },
    },
    sharing: {
      shareText: async (message) => void (await Share.share({ message })),
      copyText: async (text) => void (await Clipboard.setStringAsync(text)),
    },
    display,
    sound: createSoundService(),
    location,
    camera,
    DatePicker,
    PaymentWebView,
  };
}
