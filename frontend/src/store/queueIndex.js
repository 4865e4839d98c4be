import { buildRecordKey } from '../services/recordStorage';

const getRecordKey = ({ change }) => buildRecordKey(change.entity, change.payload.id);

/** Holds queue entries in memory, by sequence, by record and by failure. New entries must arrive in order. */
export function createQueueIndex(initialEntries) {
  const entries = new Map();
  const entriesByRecordKey = new Map();
  const failedEntries = new Map();
  let cachedEntryList = null;

  function setEntry(entry) {
    const recordKey = getRecordKey(entry);
    const recordEntries = entriesByRecordKey.get(recordKey) ?? new Map();
    entriesByRecordKey.set(recordKey, recordEntries.set(entry.sequence, entry));
    entries.set(entry.sequence, entry);
    if (entry.error) {
      failedEntries.set(entry.sequence, entry);
    } else {
      failedEntries.delete(entry.sequence);
    }
    cachedEntryList = null;
  }

  function removeEntry(sequence) {
    const recordKey = getRecordKey(entries.get(sequence));
    const recordEntries = entriesByRecordKey.get(recordKey);
    recordEntries.delete(sequence);
    if (recordEntries.size === 0) {
      entriesByRecordKey.delete(recordKey);
    }
    entries.delete(sequence);
    failedEntries.delete(sequence);
    cachedEntryList = null;
  }

  initialEntries.forEach(setEntry);

  return {
    setEntry,
    removeEntry,
    getEntry: (sequence) => entries.get(sequence),
    countPending: () => entries.size - failedEntries.size,
    countFailed: () => failedEntries.size,
    iterateEntries: () => entries.values(),
    /** The array keeps its identity until an entry changes. */
    listEntries: () => (cachedEntryList ??= [...entries.values()]),
    listFailedEntries: () => [...failedEntries.values()],
    listRecordEntries: (entity, id) => [
      ...(entriesByRecordKey.get(buildRecordKey(entity, id))?.values() ?? []),
    ],
  };
}
