/** The signed-in session, `{user, business, role, isRemoved, isOnboardingPending}`, and its token. */

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'holadia:formatVersion';
const SESSION_KEY = 'holadia:session';

/** Returns the prefix of the keys that hold the records and queue of one user in one business. */
export function buildNamespace({ user, business }) {
  return `holadia:${user.id}:${business.id}:`;
}

export function createSessionStorage({ keyValueStorage, tokenStorage }) {
  async function checkFormatVersion() {
    const storedVersion = await keyValueStorage.getItem(FORMAT_VERSION_KEY);
    if (storedVersion === null) {
      await keyValueStorage.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
    } else if (Number(storedVersion) !== FORMAT_VERSION) {
      throw new Error(`stored format version must be ${FORMAT_VERSION}, got ${storedVersion}`);
    }
  }

  /** Android's keystore can fail to decrypt the token. That expires the session and keeps the local data usable. */
  async function readToken() {
    try {
      return await tokenStorage.readToken();
    } catch (error) {
      console.warn('session token is unreadable', error);
      return null;
    }
  }

  const writeSession = (session) => keyValueStorage.setItem(SESSION_KEY, JSON.stringify(session));

  return {
    /** Resolves to `{session, token}`. A session without a token is expired. */
    async load() {
      await checkFormatVersion();
      const session = JSON.parse(await keyValueStorage.getItem(SESSION_KEY));
      if (!session) {
        // On iOS a token survives a reinstall.
        await tokenStorage.deleteToken();
        return { session: null, token: null };
      }
      return { session, token: await readToken() };
    },

    writeSession,

    /** The previous token is deleted first, so that no crash pairs one user's token with another's queue. */
    async writeSignIn(session, token) {
      await tokenStorage.deleteToken();
      await writeSession(session);
      await tokenStorage.writeToken(token);
    },

    deleteToken: () => tokenStorage.deleteToken(),

    async erase() {
      await tokenStorage.deleteToken();
      await keyValueStorage.removeItem(SESSION_KEY);
    },
  };
}
