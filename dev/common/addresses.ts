import { FUNCTIONS_REGION } from '@/domain/api';

export const DEV_PROJECT_ID = 'demo-petik';
export const LOOPBACK_HOST = '127.0.0.1';

/** firebase.dev.json repeats the ports of the three emulators. */
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  metro: 8081,
  devServer: 8787,
  smtp: 8725,
};

export function getDevServerUrl(host = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS.devServer}`;
}

export function getFunctionsUrl(host = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;
}
