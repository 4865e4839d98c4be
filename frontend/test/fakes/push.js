const IOS_MAX_PENDING_COUNT = 64;

const PERMISSIONS_BY_STATUS = {
  undetermined: { isGranted: false, canAskAgain: true },
  granted: { isGranted: true, canAskAgain: true },
  denied: { isGranted: false, canAskAgain: false },
};

/**
 * A PushService that records its calls and delivers each notification when `clock` reaches it. It throws
 * where a phone would lose a notification: a date that has passed, or more than 64 pending.
 *
 * @param {object} options
 * @param {object} options.clock A fake clock.
 * @param {'undetermined' | 'granted' | 'denied'} [options.permissionStatus]
 */
export function createFakePush({ clock, permissionStatus = 'granted' }) {
  const calls = [];
  const pendingById = new Map();
  const delivered = [];
  const dropped = new Set();
  const tapListeners = new Set();
  let currentStatus = permissionStatus;
  let promptResponse = 'granted';
  let launchTarget = null;

  const hasPassed = (at) => Date.parse(at) <= clock.getTime();
  const sortPending = () =>
    [...pendingById.values()].sort((left, right) => Date.parse(left.at) - Date.parse(right.at));

  function deliverDueNotifications() {
    const isDue = (notification) => hasPassed(notification.at) && !dropped.has(notification);
    for (const notification of sortPending().filter(isDue)) {
      pendingById.delete(notification.id);
      delivered.push(notification);
    }
  }

  function getPending() {
    deliverDueNotifications();
    return sortPending();
  }

  function addPending(notification) {
    if (hasPassed(notification.at)) {
      throw new Error(`at must be in the future, got ${notification.at}`);
    }
    if (!pendingById.has(notification.id) && pendingById.size === IOS_MAX_PENDING_COUNT) {
      throw new Error(`at most ${IOS_MAX_PENDING_COUNT} notifications can be pending`);
    }
    pendingById.set(notification.id, notification);
  }

  function recordCall(method, argument) {
    deliverDueNotifications();
    calls.push({ method, argument });
  }

  return {
    getPermission: async () => PERMISSIONS_BY_STATUS[currentStatus],
    async requestPermission() {
      recordCall('requestPermission');
      if (currentStatus === 'undetermined') {
        currentStatus = promptResponse;
      }
      return PERMISSIONS_BY_STATUS[currentStatus];
    },
    async schedule(notification) {
      recordCall('schedule', notification);
      if (currentStatus !== 'granted') {
        return 'denied';
      }
      if (notification.at === null) {
        delivered.push(notification);
      } else {
        addPending(notification);
      }
      return 'scheduled';
    },
    listPending: async () => getPending(),
    async cancel(id) {
      recordCall('cancel', id);
      pendingById.delete(id);
    },
    async cancelAll() {
      recordCall('cancelAll');
      pendingById.clear();
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchTarget) {
        listener(launchTarget);
        launchTarget = null;
      }
      return () => tapListeners.delete(listener);
    },

    /** Returns `{method, argument}` for each requestPermission, schedule, cancel and cancelAll. */
    getCalls: () => [...calls],
    getPending,
    /** Returns every notification that has been shown, oldest first. */
    getDelivered() {
      deliverDueNotifications();
      return [...delivered];
    },
    advanceTimeTo(instant) {
      clock.setTime(instant);
      deliverDueNotifications();
    },
    /** As an Android force stop does: the pending notifications stay listed and are never delivered. */
    dropAlarms() {
      getPending().forEach((notification) => dropped.add(notification));
    },
    /** Changes the permission as the system settings do. */
    setPermissionStatus(status) {
      currentStatus = status;
    },
    /** Sets the user's answer to the system prompt: 'granted' or 'denied'. */
    setPromptResponse(status) {
      promptResponse = status;
    },
    /** With no subscriber, the tap is a cold start and goes to the first one. */
    tapNotification({ target }) {
      launchTarget = tapListeners.size === 0 ? target : null;
      tapListeners.forEach((listener) => listener(target));
    },
  };
}
