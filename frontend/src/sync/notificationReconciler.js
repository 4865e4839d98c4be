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

/** Android keeps listing a notification whose alarm a force stop has dropped. */
function isDropped(notification, now) {
  return notification !== undefined && notification.at <= now && !isAwaitingDelivery(notification, now);
}

function buildNotification(entry, now, formatters) {
  const at = entry.at > now ? entry.at : null;
  return { id: entry.id, at, ...formatNotificationContent(entry, formatters) };
}

function listAlertBatches(entries) {
  return entries
    .filter((entry) => entry.kind === 'expiry')
    .map(({ id, at, alerts }) => ({ id, at, keys: alerts.map((alert) => alert.key) }));
}

/**
 * Keeps the device's pending notifications equal to the computed schedule. Calls run one at a time, in order,
 * so the app must keep one instance.
 *
 * @param {object} dependencies
 * @param {import('../services/pushService').PushService} dependencies.push
 * @param {object} dependencies.keyValueStorage
 * @param {{getTime: () => number}} dependencies.clock
 */
export function createNotificationReconciler({ push, keyValueStorage, clock }) {
  const alertStorage = createExpiryAlertStorage(keyValueStorage);
  const mutex = new Mutex();
  let latestCallNumber = 0;
  let isFirstRun = true;

  async function cancelObsolete(pendingById, entries, now) {
    const entryIds = new Set(entries.map((entry) => entry.id));
    for (const [id, notification] of pendingById) {
      if (!entryIds.has(id) && !isAwaitingDelivery(notification, now)) {
        await push.cancel(id);
      }
    }
  }

  /** Adds each notification that the device accepts to `pendingById`. */
  async function scheduleChanged(pendingById, notifications) {
    for (const notification of notifications) {
      // After a force stop, Android has dropped the alarms of notifications that it still lists as pending.
      if (isFirstRun || !isEqual(notification, pendingById.get(notification.id))) {
        const status = await push.schedule(notification);
        if (status === 'denied') {
          return;
        }
        pendingById.set(notification.id, notification);
      }
    }
    isFirstRun = false;
  }

  async function applySchedule(records, formatters) {
    const pendingNotifications = await push.listPending();
    const pendingById = new Map(pendingNotifications.map((notification) => [notification.id, notification]));
    const now = toIsoString(clock.getTime());
    const pastBatches = await alertStorage.readPastBatches(now);
    const handledBatches = pastBatches.filter(({ id }) => !isDropped(pendingById.get(id), now));
    const handledKeys = new Set(handledBatches.flatMap((batch) => batch.keys));
    const entries = computeNotificationSchedule(records, now, handledKeys);
    const notifications = entries.map((entry) => buildNotification(entry, now, formatters));

    try {
      await cancelObsolete(pendingById, entries, now);
      await scheduleChanged(pendingById, notifications);
    } finally {
      const acceptedEntries = entries.filter((entry) => pendingById.has(entry.id));
      await alertStorage.writeBatches([...handledBatches, ...listAlertBatches(acceptedEntries)]);
    }
  }

  return {
    /**
     * Applies the schedule for `records`. A call that is superseded while it waits does nothing.
     * @param {import('../domain/notificationContent').NotificationFormatters} formatters
     */
    reconcile(records, formatters) {
      latestCallNumber += 1;
      const callNumber = latestCallNumber;
      return mutex.runExclusive(async () => {
        if (callNumber === latestCallNumber) {
          await applySchedule(records, formatters);
        }
      });
    },

    /** Cancels every notification, for sign-out. Expiry alerts that were already shown stay handled. */
    cancelAll() {
      latestCallNumber += 1;
      return mutex.runExclusive(async () => {
        await push.cancelAll();
        const pastBatches = await alertStorage.readPastBatches(toIsoString(clock.getTime()));
        await alertStorage.writeBatches(pastBatches);
      });
    },
  };
}
