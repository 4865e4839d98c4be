/** Reconciles notifications now, after each save or pull, and on foreground. Returns the function that stops it. */
export function startNotificationUpdates({ reconciler, formatters, businessStore, appState }) {
  let updateTimer;

  function reconcileRecords() {
    const { records, hasCompletedFirstSync } = businessStore.getState();
    if (hasCompletedFirstSync) {
      reconciler
        .reconcile(records, formatters)
        .catch((error) => console.warn('reconciling notifications failed', error));
    }
  }

  // The timer lets the screen render a change before the schedule is computed.
  function requestUpdate() {
    clearTimeout(updateTimer);
    updateTimer = setTimeout(reconcileRecords, 0);
  }

  const unsubscribeFromForeground = appState.subscribeToForeground(requestUpdate);
  const unsubscribeFromStore = businessStore.subscribe((state, previousState) => {
    if (state.records !== previousState.records || !previousState.hasCompletedFirstSync) {
      requestUpdate();
    }
  });
  requestUpdate();

  return function stopUpdates() {
    clearTimeout(updateTimer);
    unsubscribeFromForeground();
    unsubscribeFromStore();
  };
}
