import { createRetryTimer } from './backoff';

/** Keeps the events socket open, reconnecting with backoff. `onOpen` follows each successful authentication. */
export function createEventConnection({ api, token, onOpen, onCursor, onClose }) {
  const reconnectTimer = createRetryTimer(openSocket);
  let closeSocket = null;

  function openSocket() {
    let isAuthenticated = false;
    closeSocket = api.subscribeToEvents(token, {
      onCursor(cursor) {
        if (isAuthenticated) {
          onCursor(cursor);
          return;
        }
        isAuthenticated = true;
        reconnectTimer.reset();
        onOpen();
      },
      onClose() {
        closeSocket = null;
        reconnectTimer.schedule();
        onClose();
      },
    });
  }

  function disconnect() {
    reconnectTimer.reset();
    closeSocket?.();
    closeSocket = null;
  }

  return {
    /** Replaces an open socket, which can be dead without notice after a suspension or a network change. */
    connect() {
      disconnect();
      openSocket();
    },
    disconnect,
  };
}
