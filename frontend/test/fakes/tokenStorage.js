export function createFakeTokenStorage() {
  let storedToken = null;

  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
