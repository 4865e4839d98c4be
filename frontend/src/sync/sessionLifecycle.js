import { Mutex } from 'async-mutex';

import { createSessionStorage } from '../services/sessionStorage';
import { openBusinessStore } from '../store/businessStore';
import { buildSessionState, createSessionStore } from '../store/sessionStore';
import { startSyncEngine } from './syncEngine';

function isSameMembership(session, account) {
  return session?.user.id === account.user.id && session.business?.id === account.business?.id;
}

/** Returns the session that follows `session` when the server reports `account`: `{user, business, role}`. */
function resolveSession(session, account) {
  if (isSameMembership(session, account)) {
    return { ...session, ...account, isRemoved: false };
  }
  if (session?.business && session.user.email === account.user.email) {
    // The membership ended while the session was expired. The user must see the unsent changes first.
    return { ...session, isRemoved: true };
  }
  return { ...account, isRemoved: false, isOnboardingPending: true };
}

/**
 * Owns the session, its token, its business store and its sync engine, and replaces them together. Transitions
 * run one at a time and call no endpoint.
 */
export function createSessionLifecycle(services) {
  const sessionStorage = createSessionStorage(services);
  const store = createSessionStore();
  const mutex = new Mutex();
  let current = { session: null, token: null, businessStore: null };
  let syncEngine = null;
  let isRunning = false;

  function stopSyncEngine() {
    syncEngine?.stop();
    syncEngine = null;
  }

  /** Merges `fields` into `current`, and restarts the sync engine if the result has access to a business. */
  function activateSession(fields) {
    stopSyncEngine();
    current = { ...current, ...fields };
    const { session, token, businessStore } = current;
    if (isRunning && businessStore && token && !session.isRemoved) {
      const onAccessError = (error) => revokeAccess(token, error);
      syncEngine = startSyncEngine(services, { token, businessStore, onAccessError });
    }
    store.setState(buildSessionState(current));
  }

  function openBusiness(session) {
    return session?.business ? openBusinessStore(services, session) : null;
  }

  /** Records that the server refused `token` with `error`, unless that token has been replaced since. */
  function revokeAccess(token, error) {
    return mutex.runExclusive(async () => {
      if (token !== current.token) {
        return;
      }
      if (error.code === 'unauthorized') {
        await sessionStorage.deleteToken();
        activateSession({ token: null });
      } else if (current.businessStore) {
        const session = { ...current.session, isRemoved: true };
        await sessionStorage.writeSession(session);
        activateSession({ session });
      }
    });
  }

  async function loadSession() {
    const { session, token } = await sessionStorage.load();
    activateSession({ session, token, businessStore: await openBusiness(session) });
  }

  async function enterAccount(account, token) {
    const previous = current;
    const session = resolveSession(previous.session, account);
    const isSameStore = isSameMembership(previous.session, session);
    const businessStore = isSameStore ? previous.businessStore : await openBusiness(session);
    if (token === previous.token) {
      await sessionStorage.writeSession(session);
    } else {
      await sessionStorage.writeSignIn(session, token);
    }
    activateSession({ session, token, businessStore });
    if (!isSameStore) {
      await previous.businessStore?.erase({ shouldKeepChanges: true });
    }
  }

  /** Ignores a response that arrives after its user has signed out. */
  async function updateAccount(account) {
    if (account.user.id === current.session?.user.id) {
      await enterAccount(account, current.token);
    }
  }

  async function completeOnboarding() {
    const session = { ...current.session, isOnboardingPending: false };
    await sessionStorage.writeSession(session);
    current = { ...current, session };
    store.setState(buildSessionState(current));
  }

  async function endSession({ shouldKeepChanges }) {
    stopSyncEngine();
    try {
      await current.businessStore?.erase({ shouldKeepChanges });
      await sessionStorage.erase();
    } finally {
      // The business store is closed even when storage fails, so screens must not keep using it.
      activateSession({ session: null, token: null, businessStore: null });
    }
  }

  return {
    store,
    getToken: () => current.token,
    revokeAccess,
    syncNow: async () => syncEngine?.syncNow(),
    enterAccount: (account, token) => mutex.runExclusive(() => enterAccount(account, token)),
    updateAccount: (account) => mutex.runExclusive(() => updateAccount(account)),
    completeOnboarding: () => mutex.runExclusive(completeOnboarding),

    /**
     * Awaits `sendRequest`, which ends the token's access on the server, and then signs out. Sync is suspended
     * meanwhile, so that the loss of access is not reported as an expiry or a removal.
     */
    async endSession(sendRequest, options) {
      stopSyncEngine();
      try {
        await sendRequest();
      } catch (error) {
        activateSession({});
        throw error;
      }
      await mutex.runExclusive(() => endSession(options));
    },

    /** Loads the stored session and starts syncing. Rejects when storage is unreadable. */
    start() {
      isRunning = true;
      return mutex.runExclusive(loadSession);
    },

    stop() {
      isRunning = false;
      stopSyncEngine();
      return mutex.runExclusive(() => current.businessStore?.close());
    },
  };
}
