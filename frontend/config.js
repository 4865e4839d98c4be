/** The server's address. Expo inlines it at build time, and app.config.js requires https. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL;
