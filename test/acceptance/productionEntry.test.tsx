import { render, screen, waitFor, within } from '@testing-library/react-native';
import { deleteApp, getApp } from 'firebase/app';
import { getFirestore, terminate } from 'firebase/firestore';
import { AppRegistry } from 'react-native';

import { DEV_PROJECT_ID, LOOPBACK_HOST, PORTS } from '@/dev/common/addresses';
import { press } from '@/test/support/app/actions';
import { readDocument } from '@/test/support/backend';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn() },
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => {
  const addListener = () => ({ remove() {} });
  return {
    AndroidImportance: {},
    getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
    getLastNotificationResponse: () => null,
    setNotificationChannelAsync: async () => {},
    addNotificationReceivedListener: addListener,
    addNotificationResponseReceivedListener: addListener,
    addPushTokenListener: addListener,
  };
});
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  setItemAsync: async () => {},
  deleteItemAsync: async () => {},
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 3.13, longitude: 101.68 } }),
}));
jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapView',
  Camera: 'Camera',
  MarkerView: 'MarkerView',
  StyleURL: {},
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
}));

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: DEV_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: 'mapbox-token',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web-client',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
};

let RootComponent;

beforeAll(() => {
  Object.assign(process.env, ENVIRONMENT);
  // The Firebase SDK's own setting, so that the unchanged production code stays on this machine.
  globalThis.__FIREBASE_DEFAULTS__ = {
    emulatorHosts: {
      firestore: `${LOOPBACK_HOST}:${PORTS.firestore}`,
      functions: `${LOOPBACK_HOST}:${PORTS.functions}`,
    },
  };
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@/index');
  RootComponent = registerComponent.mock.calls.at(-1)[1]();
});

afterEach(() => screen.unmount());

afterAll(async () => {
  await terminate(getFirestore());
  await deleteApp(getApp());
});

async function openMap() {
  render(<RootComponent />);
  await press('Stores');
  await screen.findByRole('button', { name: 'Map pin: Petik TTDI' });
}

function findMarker(storeName: string) {
  return screen
    .UNSAFE_getAllByType('MarkerView')
    .find((marker) => within(marker).queryByLabelText(`Map pin: ${storeName}`));
}

test('a store’s pin is at its longitude and latitude', async () => {
  await openMap();
  const { lat, lng } = await readDocument('stores', 'ttdi');

  expect(findMarker('Petik TTDI').props.coordinate).toEqual([lng, lat]);
});

test('pressing a pin selects its store', async () => {
  await openMap();

  await press('Map pin: Petik TTDI');

  await waitFor(() => expect(findMarker('Petik TTDI').props.isSelected).toBe(true));
});

test('Mapbox telemetry is off', async () => {
  await openMap();

  expect(jest.requireMock('@rnmapbox/maps').setTelemetryEnabled).toHaveBeenLastCalledWith(false);
});

test('the Mapbox attribution and logo are shown', async () => {
  await openMap();

  expect(screen.UNSAFE_getByType('MapView').props).toMatchObject({
    attributionEnabled: true,
    logoEnabled: true,
  });
});
