import { createStore } from 'zustand/vanilla';

import { EMPTY_BUSINESS_STORE } from './businessStore';

function getStatus(session) {
  if (!session) {
    return 'signedOut';
  }
  return session.business ? 'ready' : 'needsBusiness';
}

/**
 * Returns the state that screens read. `isExpired` and `isRemoved` leave the status `ready`, so local data
 * stays available. `isOnboardingPending` is true from sign-in until its last steps are completed.
 */
export function buildSessionState({ session, token, businessStore }) {
  return {
    status: getStatus(session),
    user: session?.user ?? null,
    role: session?.role ?? null,
    isExpired: Boolean(session) && !token,
    isRemoved: session?.isRemoved ?? false,
    isOnboardingPending: session?.isOnboardingPending ?? false,
    businessStore: businessStore ?? EMPTY_BUSINESS_STORE,
  };
}

export function createSessionStore() {
  return createStore(() => ({ ...buildSessionState({}), status: 'loading' }));
}
