import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The servers of `npm run dev` run on the computer that served this bundle. */
function buildUrl(port) {
  const host = Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
  return port && `http://${host}:${port}`;
}

// Browser tests set testApiUrl, because their server's port is chosen after the export.
export const API_URL = globalThis.testApiUrl ?? buildUrl(process.env.EXPO_PUBLIC_API_PORT);

/** Undefined outside `npm run dev`. */
export const DEMO_SESSION_URL = buildUrl(process.env.EXPO_PUBLIC_DEMO_PORT);
