import { isAccessError, isUnreachableError } from '../services/api/ApiError';
import { createRetryTimer } from './backoff';
import { createEventConnection } from './eventConnection';
import { createPhotoSync } from './photoSync';
import { runSyncCycle } from './syncCycle';

/**
 * Syncs `businessStore` with one `token` until `stop` is called: after each save, server event, reconnect and
 * return to the foreground. One cycle runs at a time. When the token loses access, the engine awaits
 * `onAccessError(error)`, which must stop it.
 */
export function startSyncEngine(services, { token, businessStore, onAccessError }) {
  const { api, appState, clock, network } = services;
  const photoSync = createPhotoSync(services, { token, businessStore, requestCycle: syncNow });
  const retryTimer = createRetryTimer(syncNow);
  const eventConnection = createEventConnection({
    api,
    token,
    onOpen: syncNow,
    onCursor: handleCursor,
    // A request distinguishes an unreachable server from an expired session and a removed member.
    onClose: syncNow,
  });
  let isConnected = true;
  let isStopped = false;
  let isCycleRequested = false;
  let activeSync = null;
  let announcedCursor = null;

  function setStatus(status) {
    if (!isStopped) {
      businessStore.setState(status);
    }
  }

  async function attemptCycle() {
    await businessStore.requeueCorrected();
    if (!isConnected || isStopped) {
      return;
    }
    setStatus({ isSyncing: true });
    try {
      await runSyncCycle({ api, clock, token, businessStore, isCancelled: () => isStopped });
      retryTimer.reset();
      isCycleRequested ||= businessStore.getState().pendingChangeCount > 0;
      setStatus({ isOffline: !isConnected, hasSyncError: false });
      // Not awaited, so that a slow photo transfer never delays the next cycle.
      photoSync.syncPhotos();
    } catch (error) {
      await handleCycleError(error);
    }
  }

  async function handleCycleError(error) {
    if (error.code === 'stale_cursor' && !isStopped) {
      await businessStore.resetCursor();
      isCycleRequested = true;
    } else if (isAccessError(error)) {
      await onAccessError(error);
    } else {
      throw error;
    }
  }

  function scheduleRetry(error) {
    if (isStopped) {
      return;
    }
    const isUnreachable = isUnreachableError(error);
    if (!isUnreachable) {
      console.warn('sync cycle failed', error);
    }
    setStatus({ isOffline: isUnreachable || !isConnected, hasSyncError: !isUnreachable });
    retryTimer.schedule();
  }

  async function runRequestedCycles() {
    do {
      isCycleRequested = false;
      await attemptCycle().catch(scheduleRetry);
    } while (isCycleRequested && !isStopped);
    activeSync = null;
    setStatus({ isSyncing: false });
  }

  /** Resolves when no cycle is left to run. It never rejects: the store's state reports a failure. */
  function syncNow() {
    isCycleRequested = true;
    activeSync ??= runRequestedCycles();
    return activeSync;
  }

  /** The sync in progress often pulls up to the announced cursor, as it does for this device's own push. */
  async function handleCursor(cursor) {
    announcedCursor = cursor;
    await activeSync;
    if (!isStopped && cursor === announcedCursor && cursor !== businessStore.getCursor()) {
      syncNow();
    }
  }

  function resumeSync() {
    eventConnection.connect();
    syncNow();
  }

  /** iOS reports no connection change that happens in the background, so the last report may be stale. */
  function handleForeground() {
    isConnected = true;
    resumeSync();
  }

  /** netinfo delivers its first report even to a listener that has been removed since. */
  function handleConnectionChange(isNowConnected) {
    if (isStopped) {
      return;
    }
    isConnected = isNowConnected;
    retryTimer.reset();
    setStatus({ isOffline: !isConnected });
    if (isConnected) {
      resumeSync();
    } else {
      eventConnection.disconnect();
    }
  }

  function handleStoreChange(state, previousState) {
    if (state.pendingChangeCount > previousState.pendingChangeCount) {
      syncNow();
    }
  }

  const subscriptions = [
    businessStore.subscribe(handleStoreChange),
    appState.subscribeToForeground(handleForeground),
    network.subscribe(handleConnectionChange),
  ];

  function stop() {
    setStatus({ isSyncing: false, isOffline: false, hasSyncError: false });
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    retryTimer.reset();
    eventConnection.disconnect();
    photoSync.stop();
  }

  return { syncNow, stop };
}
