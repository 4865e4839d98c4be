import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';

export const tokenStorage = {
  /** Resolves to null when no token is stored. */
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
