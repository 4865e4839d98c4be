import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';

import { formatNotificationContent } from '../domain/notificationContent';
import { computeNotificationSchedule } from '../domain/notificationSchedule';
import { createExpiryAlertStorage } from '../services/expiryAlertStorage';
import { addMinutes, toIsoString } from '../utils/dates';

const MAX_DELIVERY_DELAY_MINUTES = 60;

/** Android's inexact alarms can fire late. Cancelling such a notification would lose it. */
function isAwaitingDelivery({ at }, now) {
  return addMinutes(now, -MAX_DELIVERY_DELAY_MINUTES) <= at && at <= now;
}

function listAlertBatches(entries) {
  return entries
    .filter((entry) => entry.kind === 'expiry')
    .map(({ at, alerts }) => ({ at, keys: alerts.map((alert) => alert.key) }));
}

/**
 * Keeps the device's pending notifications equal to the computed schedule. Calls run one at a time, in order.
 *
 * @param {object} dependencies
 * @param {import('../services/pushService').PushService} dependencies.push
 * @param {object} dependencies.keyValueStorage
 * @param {{getTime: () => number}} dependencies.clock
 * @param {(key: string, values?: object) => string} dependencies.translate Reads the `notifications` namespace.
 * @param {(time: string) => string} dependencies.formatTime Formats 'HH:mm' for the user's locale.
 */
export function createNotificationReconciler({ push, keyValueStorage, clock, translate, formatTime }) {
  const alertStorage = createExpiryAlertStorage(keyValueStorage);
  const mutex = new Mutex();
  let latestRecords = null;
  let isFirstRun = true;

  function buildNotification(entry, now) {
    const at = entry.at > now ? entry.at : null;
    return { id: entry.id, at, ...formatNotificationContent(entry, { translate, formatTime }) };
  }

  async function cancelObsolete(pendingById, entries, now) {
    const entryIds = new Set(entries.map((entry) => entry.id));
    for (const [id, notification] of pendingById) {
      if (!entryIds.has(id) && !isAwaitingDelivery(notification, now)) {
        await push.cancel(id);
      }
    }
  }

  /** Adds each notification that the device accepts to `pendingById`. */
  async function scheduleChanged(pendingById, entries, now) {
    for (const entry of entries) {
      const notification = buildNotification(entry, now);
      // After a force stop, Android has dropped the alarms of notifications that it still lists as pending.
      if (isFirstRun || !isEqual(notification, pendingById.get(entry.id))) {
        const status = await push.schedule(notification);
        if (status === 'denied') {
          return;
        }
        pendingById.set(entry.id, notification);
      }
    }
    isFirstRun = false;
  }

  async function applySchedule(records) {
    const pendingNotifications = await push.listPending();
    const pendingById = new Map(pendingNotifications.map((notification) => [notification.id, notification]));
    const now = toIsoString(clock.getTime());
    const handledBatches = await alertStorage.readHandledBatches(now);
    const handledKeys = new Set(handledBatches.flatMap((batch) => batch.keys));
    const entries = computeNotificationSchedule(records, now, handledKeys);

    try {
      await cancelObsolete(pendingById, entries, now);
      await scheduleChanged(pendingById, entries, now);
    } finally {
      const acceptedEntries = entries.filter((entry) => pendingById.has(entry.id));
      await alertStorage.writeBatches([...handledBatches, ...listAlertBatches(acceptedEntries)]);
    }
  }

  return {
    /** Applies the schedule for `records`. A call that is superseded while it waits does nothing. */
    reconcile(records) {
      latestRecords = records;
      return mutex.runExclusive(async () => {
        if (records === latestRecords) {
          await applySchedule(records);
        }
      });
    },

    /** Cancels every notification, for sign-out. Expiry alerts that were already shown stay handled. */
    cancelAll() {
      latestRecords = null;
      return mutex.runExclusive(async () => {
        await push.cancelAll();
        const handledBatches = await alertStorage.readHandledBatches(toIsoString(clock.getTime()));
        await alertStorage.writeBatches(handledBatches);
      });
    },
  };
}
