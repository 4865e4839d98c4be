/**
 * The changes that the server has not acknowledged, in the order of saving. An entry with an `error` was
 * rejected and is not sent until it is retried or corrected. Memory changes only after storage has.
 */
import { openQueueStorage } from '../services/queueStorage';
import { correctPayload } from './changeCorrection';
import { refersToAny } from './changes';
import { createQueueIndex } from './queueIndex';

const MAX_BATCH_CHANGE_COUNT = 500;
// At 3 bytes per UTF-16 code unit at most, a batch stays below the server's limit of 4 MB.
const MAX_BATCH_LENGTH = 500_000;

const clearError = ({ sequence, change }) => ({ sequence, change });

/** A delete of a record that the server never had has reached its goal. */
function isAcknowledged(change, { status, error }) {
  return status === 'applied' || (change.op === 'delete' && error.code === 'not_found');
}

/** The caller runs one write at a time. `onUpdate` receives the changes that were replaced or removed. */
export async function openChangeQueue({ keyValueStorage, generateId }, { namespace, onUpdate }) {
  const queueStorage = await openQueueStorage(keyValueStorage, namespace);
  const index = createQueueIndex(queueStorage.listEntries());

  // An entry can be discarded or corrected while its push is in flight.
  const isCurrent = (entry) => index.getEntry(entry.sequence) === entry;

  async function updateEntries({ replacedEntries = [], removedEntries = [] }) {
    if (replacedEntries.length + removedEntries.length > 0) {
      await queueStorage.updateEntries({ replacedEntries, removedEntries });
      replacedEntries.forEach(index.setEntry);
      removedEntries.forEach(({ sequence }) => index.removeEntry(sequence));
      onUpdate([...replacedEntries, ...removedEntries].map((entry) => entry.change));
    }
  }

  function listLaterEntries({ sequence, change }) {
    return index
      .listRecordEntries(change.entity, change.payload.id)
      .filter((entry) => entry.sequence > sequence);
  }

  function findFailedEntry(changeId) {
    return index.listFailedEntries().find(({ change }) => change.id === changeId);
  }

  /** The changes that wait for the record of `entry` become pending with it, so that they keep their order. */
  function buildRequeuedEntries(entry) {
    const waitingEntries = listLaterEntries(entry).filter(
      ({ change, error }) => error?.code === 'not_found' || change.op === 'delete',
    );
    return [entry, ...waitingEntries].map(clearError);
  }

  /** Makes pending again each failed change that edits or refers to a record of `acknowledgedEntries`. */
  function requeueDependents(acknowledgedEntries) {
    const recordIds = new Set(acknowledgedEntries.map(({ change }) => change.payload.id));
    const dependents = index.listFailedEntries().filter(({ change }) => refersToAny(change, recordIds));
    return updateEntries({ replacedEntries: dependents.flatMap(buildRequeuedEntries) });
  }

  /** A corrected change keeps its position and `editedAt`. It takes a new id, because the old one has been sent. */
  function requeueCorrected() {
    const replacedEntries = [];
    const removedEntries = [];
    for (const entry of index.listFailedEntries()) {
      const laterChanges = listLaterEntries(entry).map(({ change }) => change);
      const payload = correctPayload(entry, laterChanges);
      if (!payload) {
        removedEntries.push(entry);
      } else if (payload !== entry.change.payload) {
        const change = { ...entry.change, id: generateId(), payload };
        replacedEntries.push(...buildRequeuedEntries({ ...entry, change }));
      }
    }
    return updateEntries({ replacedEntries, removedEntries });
  }

  return {
    isCorrupt: queueStorage.isCorrupt,
    removeUnreadable: queueStorage.removeUnreadable,
    countPending: index.countPending,
    countFailed: index.countFailed,
    listEntries: index.listEntries,
    listRecordChanges: (entity, id) => index.listRecordEntries(entity, id).map(({ change }) => change),
    findFailedChange: (changeId) => findFailedEntry(changeId)?.change,

    /** Returns true when a change of another record refers to `recordId`. */
    hasDependents(recordId) {
      const recordIds = new Set([recordId]);
      return index
        .listEntries()
        .some(({ change }) => change.payload.id !== recordId && refersToAny(change, recordIds));
    },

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

    requeueCorrected,

    /** Records the push `results` of `batch`. Removal comes last, so after a crash the next push repeats all steps. */
    async recordPushResults(batch, results) {
      const resultsByChangeId = new Map(results.map((result) => [result.id, result]));
      const acknowledgedEntries = [];
      const rejectedEntries = [];
      for (const entry of batch.filter(isCurrent)) {
        const result = resultsByChangeId.get(entry.change.id);
        if (isAcknowledged(entry.change, result)) {
          acknowledgedEntries.push(entry);
        } else {
          rejectedEntries.push({ ...entry, error: result.error });
        }
      }
      await updateEntries({ replacedEntries: rejectedEntries });
      await requeueCorrected();
      await requeueDependents(acknowledgedEntries);
      await updateEntries({ removedEntries: acknowledgedEntries.filter(isCurrent) });
    },

    async retryChange(changeId) {
      const entry = findFailedEntry(changeId);
      if (entry) {
        await updateEntries({ replacedEntries: buildRequeuedEntries(entry) });
      }
    },

    /** Discarding a create also discards the later changes of its record, which could never apply. */
    async discardChange(changeId) {
      const entry = findFailedEntry(changeId);
      if (entry) {
        const laterEntries = entry.change.op === 'create' ? listLaterEntries(entry) : [];
        await updateEntries({ removedEntries: [entry, ...laterEntries] });
      }
    },

    /** Discards the failed updates of deleted records. One whose record the server has lost stays listed. */
    discardObsolete(isDeleted) {
      const isObsolete = ({ change, error }) =>
        change.op === 'update' && error.code !== 'not_found' && isDeleted(change);
      return updateEntries({ removedEntries: index.listFailedEntries().filter(isObsolete) });
    },

    erase: queueStorage.erase,
  };
}
