import type { ComponentType } from 'react';

import type { Backend } from './backend/createBackend';
import type { CameraService } from './camera/types';
import type { DatePickerProps } from './datePicker/types';
import type {
  ConnectivityService,
  DisplayService,
  KeyValueStorage,
  LifecycleService,
  LinkService,
  SharingService,
} from './device/types';
import type { LocationService } from './location/types';
import type { StoreMapProps } from './map/types';
import type { PushService } from './push/types';
import type { SocialSignInService } from './socialSignIn/types';
import type { SoundService } from './sound/types';
import type { PaymentWebViewProps } from './webView/types';

/** What every phone provides, with no account or key. */
export interface DeviceServices {
  clock: { now(): Date };
  createUniqueId(): string;
  /** Unencrypted. It must hold no name, phone number or birthday. */
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  connectivity: ConnectivityService;
  lifecycle: LifecycleService;
  links: LinkService;
  sharing: SharingService;
  display: DisplayService;
  sound: SoundService;
  location: LocationService;
  camera: CameraService;
  DatePicker: ComponentType<DatePickerProps>;
  PaymentWebView: ComponentType<PaymentWebViewProps>;
}

/** Everything outside the app. An entry point creates these and passes them to `App`. */
export interface AppServices extends DeviceServices {
  backend: Backend;
  push: PushService;
  socialSignIn: SocialSignInService;
  StoreMap: ComponentType<StoreMapProps>;
}
