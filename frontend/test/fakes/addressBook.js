const READABLE_ACCESS_LEVELS = ['granted', 'limited'];

/**
 * @param {object} [options] `requestResult` is the user's answer to the system prompt. `unsharedEntries` become
 *   visible when limited access is extended.
 */
export function createFakeAddressBook({
  access = 'requestable',
  requestResult = 'granted',
  entries = [],
  unsharedEntries = [],
} = {}) {
  let currentAccess = access;
  let sharedEntries = entries;

  return {
    getAccess: async () => currentAccess,

    async requestAccess() {
      if (currentAccess === 'requestable') {
        currentAccess = requestResult;
      }
      return currentAccess;
    },

    async extendLimitedAccess() {
      sharedEntries = [...entries, ...unsharedEntries];
    },

    async listEntries() {
      if (!READABLE_ACCESS_LEVELS.includes(currentAccess)) {
        throw new Error(`listEntries needs granted or limited access, got ${currentAccess}`);
      }
      return sharedEntries;
    },

    /** Simulates a change in the system settings. */
    setAccess(nextAccess) {
      currentAccess = nextAccess;
    },
  };
}
