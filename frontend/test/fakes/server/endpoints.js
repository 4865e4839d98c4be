import { ApiError } from '../../../src/services/api/ApiError';
import { normalizeEmail } from './accounts';

const CODE_LIFETIME_MS = 10 * 60_000;

/** Returns the fake server's handlers, with the names and parameters of the API client's functions. */
export function createEndpoints({ accounts, clock, getServerTime, signInCodesByEmail, behavior }) {
  let nextCode = 482_913;

  function leaveBusiness(token) {
    const membership = accounts.authorizeMember(token, { role: 'coowner' });
    accounts.removeMember(membership, membership.member.id);
  }

  return {
    leaveBusiness,

    requestCode({ email }) {
      const expiresAtMs = clock.getTime() + CODE_LIFETIME_MS;
      signInCodesByEmail.set(normalizeEmail(email), { code: String(nextCode), expiresAtMs });
      nextCode += 1;
    },

    verifyCode(request) {
      const email = normalizeEmail(request.email);
      const signInCode = signInCodesByEmail.get(email);
      if (!signInCode || clock.getTime() >= signInCode.expiresAtMs) {
        throw new ApiError({ code: 'expired_code' });
      }
      if (signInCode.code !== request.code) {
        throw new ApiError({ code: 'invalid_code' });
      }
      signInCodesByEmail.delete(email);
      return accounts.signIn(email);
    },

    getSession: (token) => accounts.loadAccount(accounts.authenticateToken(token)),

    signOut(token) {
      accounts.authenticateToken(token);
      accounts.revokeToken(token);
    },

    deleteUser(token) {
      if (accounts.findMembershipByToken(token)) {
        leaveBusiness(token);
      }
      accounts.deleteUser(accounts.authenticateToken(token));
    },

    createBusiness: (token, fields) => accounts.createBusiness(accounts.authenticateToken(token), fields),

    deleteBusiness(token) {
      const { businessId, user } = accounts.authorizeMember(token, { role: 'owner' });
      accounts.deleteBusiness(businessId);
      accounts.deleteUser(user);
    },

    inviteMember: (token, { email }) =>
      accounts.inviteMember(accounts.authorizeMember(token, { role: 'owner' }), normalizeEmail(email)),

    removeMember: (token, memberId) =>
      accounts.removeMember(accounts.authorizeMember(token, { role: 'owner' }), memberId),

    pushChanges(token, { businessId, changes }) {
      const { data, user } = accounts.authorizeMember(token, { businessId });
      if (changes.length > 500 || Buffer.byteLength(JSON.stringify({ changes })) > 4_000_000) {
        throw new ApiError({ code: 'payload_too_large' });
      }
      const results = changes.map((change) => data.pushChange(change, user, behavior.findRejection));
      return { results, serverTime: getServerTime() };
    },

    pullChanges(token, { businessId, since }) {
      const { data, user } = accounts.authorizeMember(token, { businessId });
      return { ...data.pullPage({ since, user, pageSize: behavior.pageSize }), serverTime: getServerTime() };
    },

    uploadPhoto(token, { businessId, photoId, file }) {
      accounts.authorizeMember(token, { businessId }).data.photoBytesById.set(photoId, file);
    },

    downloadPhoto(token, photoId) {
      const { photoBytesById } = accounts.authorizeMember(token).data;
      if (!photoBytesById.has(photoId)) {
        throw new ApiError({ code: 'not_found' });
      }
      return photoBytesById.get(photoId);
    },

    sendAssistantMessage(token, request) {
      accounts.authorizeMember(token);
      return behavior.getAssistantReply(request);
    },
  };
}
