import type { FirebaseOptions } from 'firebase/app';

export interface AppConfig {
  firebase: FirebaseOptions;
  mapboxAccessToken: string;
  googleSignIn: { webClientId: string; iosClientId: string };
}

function requireVariables<Name extends string>(
  variables: Record<Name, string | undefined>,
): Record<Name, string> {
  const missingNames = Object.keys(variables).filter((name) => !variables[name as Name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
  return variables as Record<Name, string>;
}

export function readAppConfig(): AppConfig {
  // Expo inlines a variable only where `process.env.<NAME>` is written out.
  const variables = requireVariables({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  });
  return {
    firebase: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    mapboxAccessToken: variables.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN,
    googleSignIn: {
      webClientId: variables.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: variables.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    },
  };
}
