import { ApiError, isAccessError } from '../services/api/ApiError';
import { createSessionLifecycle } from './sessionLifecycle';

/**
 * Returns `{store, actions, start, stop}`: the app without its screens. The state of `store` is described in
 * sessionStore.js. An action that calls the server throws an ApiError on failure.
 */
export function createSessionController(services) {
  const { api } = services;
  const lifecycle = createSessionLifecycle(services);
  const { store, syncNow } = lifecycle;

  /** Resolves to `sendRequest(api, token)`, and records an expiry or removal that the server reports. */
  async function callApi(sendRequest) {
    const token = lifecycle.getToken();
    if (!token) {
      throw new ApiError({ code: 'unauthorized', message: 'session has no token' });
    }
    if (store.getState().isRemoved) {
      // The token can belong to another business by now.
      throw new ApiError({ code: 'not_a_member', message: 'session has lost its membership' });
    }
    try {
      return await sendRequest(api, token);
    } catch (error) {
      if (isAccessError(error)) {
        await lifecycle.revokeAccess(token, error);
      }
      throw error;
    }
  }

  const callEndpoint = (endpoint, request) => callApi((_api, token) => endpoint(token, request));

  async function verifyCode({ email, code }) {
    const { token, ...account } = await api.verifyCode({ email, code });
    await lifecycle.enterAccount(account, token);
  }

  /** Enters a business that the user was invited to, or created on another device, since signing in. */
  async function refreshSession() {
    await lifecycle.updateAccount(await callEndpoint(api.getSession));
  }

  async function createBusiness(fields) {
    const { user } = store.getState();
    try {
      const business = await callEndpoint(api.createBusiness, fields);
      await lifecycle.updateAccount({ user, business, role: 'owner' });
    } catch (error) {
      // An earlier attempt succeeded on the server, but its response was lost.
      if (error.code !== 'already_has_business') {
        throw error;
      }
      await refreshSession();
    }
  }

  /** Signing out works offline. The device then deletes the only copy of the token, which expires unused. */
  async function revokeTokenIfPossible() {
    await Promise.allSettled([api.signOut(lifecycle.getToken())]);
  }

  /** Unsent changes stay stored for this user's next sign-in, unless the user is no longer a member. */
  async function signOut() {
    await syncNow();
    await lifecycle.endSession(revokeTokenIfPossible, { shouldKeepChanges: !store.getState().isRemoved });
  }

  async function leaveBusiness() {
    await syncNow();
    const sendRequests = () => callEndpoint(api.leaveBusiness).then(revokeTokenIfPossible);
    await lifecycle.endSession(sendRequests, { shouldKeepChanges: false });
  }

  /** An owner deletes the business with their user; a co-owner deletes only their user. */
  async function deleteAccount() {
    const endpoint = store.getState().role === 'owner' ? api.deleteBusiness : api.deleteUser;
    await lifecycle.endSession(() => callEndpoint(endpoint), { shouldKeepChanges: false });
  }

  async function inviteMember({ email, locale }) {
    await callEndpoint(api.inviteMember, { email, locale });
    await syncNow();
  }

  async function removeMember(memberId) {
    await callEndpoint(api.removeMember, memberId);
    await syncNow();
  }

  return {
    store,
    start: lifecycle.start,
    stop: lifecycle.stop,
    actions: {
      requestCode: ({ email, locale }) => api.requestCode({ email, locale }),
      verifyCode,
      refreshSession,
      createBusiness,
      completeOnboarding: lifecycle.completeOnboarding,
      signOut,
      leaveBusiness,
      deleteAccount,
      inviteMember,
      removeMember,
      syncNow,
      callApi,
    },
  };
}
