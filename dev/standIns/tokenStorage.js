const TOKEN_KEY = 'holadia-preview:sessionToken';

/** A browser has no keychain, so the preview keeps the token in localStorage. */
export const tokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
