/**
 * The servers of `npm run dev` run on the computer that served this bundle. On a phone, @expo/metro-runtime
 * sets `window.location` to that computer, in Expo Go and in a debug build.
 */
function buildUrl(port) {
  return port && `http://${window.location.hostname}:${port}`;
}

// Browser tests set testApiUrl, because their server's port is chosen after the export.
export const API_URL = globalThis.testApiUrl ?? buildUrl(process.env.EXPO_PUBLIC_API_PORT);

/** Undefined outside `npm run dev`. */
export const DEMO_SESSION_URL = buildUrl(process.env.EXPO_PUBLIC_DEMO_PORT);
