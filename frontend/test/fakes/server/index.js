import { clock as systemClock } from '../../../src/services/clock';
import { createAccounts } from './accounts';
import { createDeviceApi } from './deviceApi';
import { createEndpoints } from './endpoints';

/**
 * An in-memory server for any number of devices. A `session` is the response of `POST /auth/verify`:
 * `{token, user, business, role}`. Field values are not validated; use `rejectChanges` for a rejection.
 */
export function createFakeServer({ clock = systemClock, pageSize = 5000 } = {}) {
  const getServerTime = () => new Date(clock.getTime()).toISOString();
  const accounts = createAccounts({ getServerTime });
  const signInCodesByEmail = new Map();
  const behavior = {
    pageSize,
    findRejection: () => null,
    getAssistantReply: () => ({ reply: 'I didn’t understand that.' }),
  };
  const endpoints = createEndpoints({ accounts, clock, getServerTime, signInCodesByEmail, behavior });
  const devices = [];
  let isReachable = true;

  const deliverEvents = () => devices.forEach((device) => device.deliverEvents());
  const getBusinessData = (session) => accounts.getBusinessData(session.business.id);

  return {
    /** Returns the `api` service of one device. Its requests fail while `network` is disconnected. */
    createApi({ network } = {}) {
      let isConnected = true;
      network?.subscribe((isNowConnected) => {
        isConnected = isNowConnected;
      });
      const device = createDeviceApi({
        accounts,
        endpoints,
        isReachable: () => isReachable && isConnected,
        onRequestHandled: deliverEvents,
      });
      devices.push(device);
      return device.api;
    },

    /** Creates a business with `records`, such as `{business: [...], contact: [...]}`. Returns the owner's session. */
    seedBusiness({ email = 'rosa@example.com', records: { business, ...recordLists } = {} } = {}) {
      const { user } = accounts.signIn(email);
      const data = accounts.getBusinessData(accounts.createBusiness(user, business?.[0]).id);
      for (const [entity, recordList] of Object.entries(recordLists)) {
        recordList.forEach((record) => data.seedRecord(entity, record, user));
      }
      return accounts.signIn(email);
    },

    inviteMember(ownerSession, email) {
      endpoints.inviteMember(ownerSession.token, { email });
      deliverEvents();
    },

    removeMember(ownerSession, email) {
      const members = getBusinessData(ownerSession).listRecords('member');
      endpoints.removeMember(ownerSession.token, members.find((member) => member.email === email).id);
      deliverEvents();
    },

    /** Returns a new session without a code, and accepts the user's invitation. */
    signIn(email) {
      const session = accounts.signIn(email);
      deliverEvents();
      return session;
    },

    getSignInCode: (email) => signInCodesByEmail.get(email).code,

    expireSessions(email) {
      accounts.revokeTokens(email);
      deliverEvents();
    },

    /** Applies `edits` as if another device of the user of `session` had pushed them. */
    saveEdits(session, edits) {
      edits.forEach((edit) =>
        getBusinessData(session).mergeChange({ ...edit, editedAt: getServerTime() }, session.user),
      );
      deliverEvents();
    },

    listRecords: (session, entity) => getBusinessData(session).listRecords(entity),

    /** Returns the bytes of each uploaded photo as text. */
    listPhotoContents: (session) =>
      [...getBusinessData(session).photoBytesById.values()].map((bytes) => Buffer.from(bytes).toString()),

    /** Returns a function that restores the business's present state and invalidates all cursors. */
    createBackup: (session) => getBusinessData(session).createBackup(),

    setReachable(isNowReachable) {
      isReachable = isNowReachable;
      deliverEvents();
    },

    /** Rejects each pushed change for which `findRejection(change)` returns `{code, field?}`. */
    rejectChanges(findRejection) {
      behavior.findRejection = findRejection;
    },

    /** `reply` is a response, or a function of the request that returns one, a promise of one, or throws. */
    setAssistantReply(reply) {
      behavior.getAssistantReply = typeof reply === 'function' ? reply : () => reply;
    },
  };
}
