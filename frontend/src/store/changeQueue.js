/**
 * The changes that the server has not acknowledged, in the order of saving. An entry with an `error` was
 * rejected and is not sent until it is retried or corrected. Memory changes only after storage has.
 *
 * The caller runs one write at a time. A write that removes entries resolves to their changes.
 */
import isEqual from 'fast-deep-equal';

import { openQueueStorage } from '../services/queueStorage';
import { refersToAny } from './changes';
import { createQueueIndex } from './queueIndex';

const MAX_BATCH_CHANGE_COUNT = 500;
// At 3 bytes per UTF-16 code unit at most, a batch stays below the server's limit of 4 MB.
const MAX_BATCH_LENGTH = 500_000;
const DEPENDENCY_ERROR_CODES = ['missing_reference', 'not_found'];

const clearError = ({ sequence, change }) => ({ sequence, change });

/** A delete of a record that the server never had has reached its goal. */
function isAcknowledged(change, { status, error }) {
  return status === 'applied' || (change.op === 'delete' && error.code === 'not_found');
}

export async function openChangeQueue({ keyValueStorage, generateId }, namespace) {
  const queueStorage = await openQueueStorage(keyValueStorage, namespace);
  const index = createQueueIndex(queueStorage.listEntries());

  /** `replacements` maps a sequence to its new entry, or to undefined to remove it. */
  async function replaceEntries(replacements) {
    if (replacements.size === 0) {
      return [];
    }
    await queueStorage.replaceEntries(replacements);
    const removedChanges = [];
    for (const [sequence, entry] of replacements) {
      if (entry) {
        index.setEntry(entry);
      } else {
        removedChanges.push(index.getEntry(sequence).change);
        index.removeEntry(sequence);
      }
    }
    return removedChanges;
  }

  function listLaterEntries({ sequence, change }) {
    return index
      .listRecordEntries(change.entity, change.payload.id)
      .filter((entry) => entry.sequence > sequence);
  }

  function findFailedEntry(changeId) {
    return index.listFailedEntries().find(({ change }) => change.id === changeId);
  }

  return {
    isDamaged: queueStorage.isDamaged,
    countPending: index.countPending,
    countFailed: index.countFailed,
    listEntries: index.listEntries,
    listRecordChanges: (entity, id) => index.listRecordEntries(entity, id).map(({ change }) => change),

    /** Returns the oldest pending entries that fit in one push. */
    getNextBatch() {
      const batch = [];
      let batchLength = 0;
      for (const entry of index.iterateEntries()) {
        if (entry.error) {
          continue;
        }
        batchLength += JSON.stringify(entry.change).length;
        if (batch.length === MAX_BATCH_CHANGE_COUNT || batchLength > MAX_BATCH_LENGTH) {
          break;
        }
        batch.push(entry);
      }
      return batch;
    },

    async appendChanges(changes) {
      const newEntries = await queueStorage.appendChanges(changes);
      newEntries.forEach(index.setEntry);
    },

    /** Marks the entries of `batch` that `results` rejects, and resolves to those that it acknowledges. */
    async markRejections(batch, results) {
      const resultsByChangeId = new Map(results.map((result) => [result.id, result]));
      const acknowledgedEntries = [];
      const replacements = new Map();
      // A discard can remove an entry while its push is in flight.
      for (const entry of batch.filter((sentEntry) => index.getEntry(sentEntry.sequence) === sentEntry)) {
        const result = resultsByChangeId.get(entry.change.id);
        if (isAcknowledged(entry.change, result)) {
          acknowledgedEntries.push(entry);
        } else {
          replacements.set(entry.sequence, { ...entry, error: result.error });
        }
      }
      await replaceEntries(replacements);
      return acknowledgedEntries;
    },

    /** Makes pending again each entry that failed for lack of a record that `acknowledgedEntries` create. */
    async requeueDependants(acknowledgedEntries) {
      const createEntries = acknowledgedEntries.filter(({ change }) => change.op === 'create');
      const createdIds = new Set(createEntries.map(({ change }) => change.payload.id));
      const dependants = index
        .listFailedEntries()
        .filter(
          ({ change, error }) =>
            DEPENDENCY_ERROR_CODES.includes(error.code) && refersToAny(change, createdIds),
        );
      await replaceEntries(new Map(dependants.map((entry) => [entry.sequence, clearError(entry)])));
    },

    /**
     * Applies the later changes of a record to its failed change, and makes the result pending under a new id.
     * It keeps its position and `editedAt`, so its other fields merge as they would have originally. A later
     * delete removes the failed change.
     */
    requeueCorrected() {
      const replacements = new Map();
      for (const entry of index.listFailedEntries()) {
        const { sequence, change } = entry;
        const laterChanges = listLaterEntries(entry).map((laterEntry) => laterEntry.change);
        const payload = Object.assign({}, change.payload, ...laterChanges.map((later) => later.payload));
        if (laterChanges.some(({ op }) => op === 'delete')) {
          replacements.set(sequence, undefined);
        } else if (!isEqual(payload, change.payload)) {
          replacements.set(sequence, { sequence, change: { ...change, id: generateId(), payload } });
        }
      }
      return replaceEntries(replacements);
    },

    removeEntries: (removedEntries) =>
      replaceEntries(new Map(removedEntries.map(({ sequence }) => [sequence, undefined]))),

    async retryChange(changeId) {
      const entry = findFailedEntry(changeId);
      if (entry) {
        await replaceEntries(new Map([[entry.sequence, clearError(entry)]]));
      }
    },

    /** Returns the failed entry with `changeId` and, for a create, the later entries that need it. */
    listEntriesToDiscard(changeId) {
      const entry = findFailedEntry(changeId);
      if (!entry) {
        return [];
      }
      return entry.change.op === 'create' ? [entry, ...listLaterEntries(entry)] : [entry];
    },

    erase: queueStorage.erase,
  };
}
