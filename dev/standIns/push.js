const GRANTED_PERMISSION = { isGranted: true, canAskAgain: true };

const pendingById = new Map();
// A browser test sets `testPushPermission` before the page loads.
let permission = globalThis.testPushPermission ?? GRANTED_PERMISSION;

/** A browser cannot schedule local notifications, so the preview keeps them in memory and shows none. */
export const push = {
  getPermission: async () => permission,
  async requestPermission() {
    permission = permission.canAskAgain ? GRANTED_PERMISSION : permission;
    return permission;
  },
  async schedule(notification) {
    if (notification.at !== null) {
      pendingById.set(notification.id, notification);
    }
    return 'scheduled';
  },
  listPending: async () => [...pendingById.values()],
  async cancel(id) {
    pendingById.delete(id);
  },
  async cancelAll() {
    pendingById.clear();
  },
  subscribeToTaps: () => () => {},
};
