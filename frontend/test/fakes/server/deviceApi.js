import { ApiError } from '../../../src/services/api/ApiError';

const copyAsJson = (value) => JSON.parse(JSON.stringify(value ?? null));

/** Returns one device's `api`, and `deliverEvents`, which brings that device's sockets up to date. */
export function createDeviceApi({ accounts, endpoints, isReachable, onRequestHandled }) {
  const sockets = new Set();

  function deliverEvents() {
    for (const socket of [...sockets]) {
      const cursor = accounts.findMembershipByToken(socket.token)?.data.getCursor();
      if (!isReachable() || !cursor) {
        sockets.delete(socket);
        socket.onClose();
      } else if (cursor !== socket.cursor) {
        socket.cursor = cursor;
        socket.onCursor(cursor);
      }
    }
  }

  function subscribeToEvents(token, handlers) {
    const socket = { token, ...handlers };
    sockets.add(socket);
    Promise.resolve().then(deliverEvents);
    return () => sockets.delete(socket);
  }

  async function sendRequest(handleRequest, args) {
    if (!isReachable()) {
      throw new ApiError({ code: 'network' });
    }
    const response = await handleRequest(...copyAsJson(args));
    onRequestHandled();
    return copyAsJson(response);
  }

  const api = { subscribeToEvents };
  for (const [name, handleRequest] of Object.entries(endpoints)) {
    api[name] = (...args) => sendRequest(handleRequest, args);
  }
  return { api, deliverEvents };
}
