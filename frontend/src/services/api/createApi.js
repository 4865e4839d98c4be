import { createHttpClient } from './httpClient';

/**
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {{businessId: string, changes: Schemas['Change'][]}} PushRequest
 * @typedef {{businessId: string, since: string | null}} PullRequest
 * @typedef {{businessId: string, photoId: string, file: object}} UploadRequest
 */

const ASSISTANT_TIMEOUT_MS = 20_000;
const SYNC_TIMEOUT_MS = 60_000;

// A 422 response lists each change's result, as a 200 does.
const hasPushResults = (status) => status === 200 || status === 422;

/** The response type applies to an error too, so its JSON body also arrives as an ArrayBuffer. */
function decodeBinaryResponse(arrayBuffer, headers) {
  const bytes = new Uint8Array(arrayBuffer);
  return headers.hasContentType('application/json') ? JSON.parse(new TextDecoder().decode(bytes)) : bytes;
}

/** Returns one function per endpoint. Each throws an ApiError on failure. */
export function createApi(baseUrl) {
  const sendRequest = createHttpClient(baseUrl);

  return {
    /** @type {(data: Schemas['CodeRequest']) => Promise<void>} */
    requestCode: (data) => sendRequest('POST', '/auth/request-code', { data }),

    /** @type {(data: Schemas['VerifyRequest']) => Promise<Schemas['VerifyResponse']>} */
    verifyCode: (data) => sendRequest('POST', '/auth/verify', { data }),

    /** @type {(token: string) => Promise<Schemas['Session']>} */
    getSession: (token) => sendRequest('GET', '/auth/session', { token }),

    signOut: (token) => sendRequest('POST', '/auth/sign-out', { token }),

    deleteUser: (token) => sendRequest('DELETE', '/user', { token }),

    /** @type {(token: string, data: Schemas['CreateBusinessRequest']) => Promise<Schemas['Business']>} */
    createBusiness: (token, data) => sendRequest('POST', '/business', { token, data }),

    deleteBusiness: (token) => sendRequest('DELETE', '/business', { token }),

    leaveBusiness: (token) => sendRequest('POST', '/business/leave', { token }),

    /** @type {(token: string, data: Schemas['InviteRequest']) => Promise<Schemas['Member']>} */
    inviteMember: (token, data) => sendRequest('POST', '/members/invite', { token, data }),

    removeMember: (token, memberId) => sendRequest('DELETE', `/members/${memberId}`, { token }),

    /** @type {(token: string, request: PushRequest) => Promise<Schemas['PushResponse']>} */
    pushChanges: (token, { businessId, changes }) =>
      sendRequest('POST', '/sync/push', {
        token,
        params: { businessId },
        data: { changes },
        timeout: SYNC_TIMEOUT_MS,
        validateStatus: hasPushResults,
      }),

    /** @type {(token: string, request: PullRequest) => Promise<Schemas['PullResponse']>} */
    pullChanges: (token, { businessId, since }) =>
      sendRequest('GET', '/sync/pull', { token, params: { businessId, since }, timeout: SYNC_TIMEOUT_MS }),

    /** @type {(token: string, request: UploadRequest) => Promise<void>} */
    uploadPhoto(token, { businessId, photoId, file }) {
      const data = new FormData();
      data.append('photo', file);
      return sendRequest('PUT', `/photos/${photoId}`, {
        token,
        params: { businessId },
        data,
        timeout: SYNC_TIMEOUT_MS,
      });
    },

    /** @type {(token: string, photoId: string) => Promise<Uint8Array>} */
    downloadPhoto: (token, photoId) =>
      sendRequest('GET', `/photos/${photoId}`, {
        token,
        responseType: 'arraybuffer',
        transformResponse: decodeBinaryResponse,
        timeout: SYNC_TIMEOUT_MS,
      }),

    /** @type {(token: string, data: Schemas['AssistantRequest']) => Promise<Schemas['AssistantResponse']>} */
    sendAssistantMessage: (token, data) =>
      sendRequest('POST', '/assistant/message', { token, data, timeout: ASSISTANT_TIMEOUT_MS }),

    /** Opens the events socket. Returns a function that closes it without calling `onClose`. */
    subscribeToEvents(token, { onCursor, onClose }) {
      const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/events`);
      socket.onopen = () => socket.send(JSON.stringify({ token }));
      socket.onmessage = (event) => onCursor(JSON.parse(event.data).cursor);
      socket.onclose = onClose;
      return () => {
        socket.onopen = null;
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
