import { toLocalEpochDay } from '../utils/dates';
import { readStoredJson, writeStoredJson } from './storedJson';

const STORAGE_KEY = 'holadia:expiryAlerts';

/** A lot has expired well before its alerts are this old, and dropping them bounds the stored value. */
const RETENTION_DAYS = 60;

/** @typedef {{id: string, at: string, keys: string[]}} AlertBatch One notification and its expiry alerts. */

/** Records which expiry alerts this device has scheduled, so that each is shown once. */
export function createExpiryAlertStorage(keyValueStorage) {
  return {
    /** @returns {Promise<AlertBatch[]>} The batches whose instant has passed at the ISO string `now`. */
    async readPastBatches(now) {
      const batches = (await readStoredJson(keyValueStorage, STORAGE_KEY)).value ?? [];
      return batches.filter(
        ({ at }) => at <= now && toLocalEpochDay(now) - toLocalEpochDay(at) <= RETENTION_DAYS,
      );
    },

    /** @param {AlertBatch[]} batches Both the past and the pending ones. */
    writeBatches(batches) {
      return writeStoredJson(keyValueStorage, STORAGE_KEY, batches);
    },
  };
}
