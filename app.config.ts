import type { ExpoConfig } from 'expo/config';

import packageManifest from './package.json';

const APP_IDENTIFIER = 'my.petik.app';
const BRAND_COLOR = '#D24400';

// iOS shows these in its permission prompts. Android's prompts have no app text.
const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Petik staff use the camera to scan a customer’s pickup code.',
    NSLocationWhenInUseUsageDescription:
      'Petik uses your location to show the nearest stores. It never leaves your phone.',
  },
  ms: {
    NSCameraUsageDescription:
      'Kakitangan Petik menggunakan kamera untuk mengimbas kod pengambilan pelanggan.',
    NSLocationWhenInUseUsageDescription:
      'Petik menggunakan lokasi anda untuk menunjukkan kedai terdekat. Lokasi kekal dalam telefon anda.',
  },
};

// Libraries and the project template declare these, but Petik does not use them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
  'WRITE_SETTINGS',
].map((name) => `android.permission.${name}`);

type Plugins = NonNullable<ExpoConfig['plugins']>;

/** Without the client ID the project still prebuilds, and the app names the variable at startup. */
function getGoogleSignInPlugins(iosClientId?: string): Plugins {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

const plugins: Plugins = [
  ...getGoogleSignInPlugins(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
  '@react-native-community/datetimepicker',
  '@rnmapbox/maps',
  'expo-apple-authentication',
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  [
    'expo-camera',
    {
      cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
      microphonePermission: false,
      recordAudioAndroid: false,
    },
  ],
  ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
  ],
];

const config: ExpoConfig = {
  name: 'Petik',
  slug: 'petik',
  scheme: 'petik',
  version: packageManifest.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, ms: { ios: PERMISSION_TEXTS.ms } },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_IDENTIFIER,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins,
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID || undefined } },
};

export default config;
