import { createFakeCamera } from './fakes/camera';
import { FakeDatePicker } from './fakes/FakeDatePicker';
import { createFakePush } from './fakes/push';
import { createFakeSocialSignIn } from './fakes/socialSignIn';
import { SvgStoreMap } from './fakes/SvgStoreMap';
import {
  createFakeClock,
  createFakeConnectivity,
  createFakeDisplay,
  createFakeLifecycle,
  createFakeLinks,
  createFakeLocation,
  createFakeSharing,
  createFakeSound,
} from './fakes/system';

/** The fakes that the browser preview and the tests share. Each also exposes its controls. */
export function createFakeDevice() {
  return {
    clock: createFakeClock(),
    createUniqueId: () => crypto.randomUUID(),
    connectivity: createFakeConnectivity(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    sharing: createFakeSharing(),
    display: createFakeDisplay(),
    sound: createFakeSound(),
    location: createFakeLocation(),
    camera: createFakeCamera(),
    push: createFakePush(),
    socialSignIn: createFakeSocialSignIn(),
    DatePicker: FakeDatePicker,
    StoreMap: SvgStoreMap,
  };
}
