/** One user's copy of one business. `records` is the server's records with the queued changes applied on top. */
import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { lruMemoize } from 'reselect';
import { createStore } from 'zustand/vanilla';

import { buildDelete } from '../domain/edits';
import { createRecords, ENTITIES, getRecord, updateRecords } from '../domain/records';
import { buildRecordKey, openRecordStorage } from '../services/recordStorage';
import { buildNamespace } from '../services/sessionStorage';
import { openChangeQueue } from './changeQueue';
import { applyChange, buildChange } from './changes';
import { openPhotoCollection } from './photoCollection';

const INITIAL_STATE = {
  records: createRecords(),
  pendingChangeCount: 0,
  failedChangeCount: 0,
  unsentPhotoCount: 0,
  hasUnreadableChanges: false,
  hasCompletedFirstSync: false,
  firstSyncRecordCount: 0,
  lastSyncAt: null,
  isOffline: false,
  isSyncing: false,
  hasSyncError: false,
};

const NO_CHANGES = [];
const EPOCH = new Date(0).toISOString();

/** What hooks read while no business is open. */
export const EMPTY_BUSINESS_STORE = {
  ...createStore(() => INITIAL_STATE),
  listQueuedChanges: () => NO_CHANGES,
  photos: { getUri: () => undefined, listUnsent: () => [] },
  saveEdits: () => Promise.reject(new Error('saveEdits needs an open business')),
};

const getTarget = ({ entity, payload }) => ({ entity, id: payload.id });

/**
 * Resolves to a zustand store with the actions below. `services` needs keyValueStorage, photoFiles, clock and
 * generateId.
 */
export async function openBusinessStore(services, { user, business }) {
  const namespace = buildNamespace({ user, business });
  const recordStorage = await openRecordStorage(services.keyValueStorage, namespace);
  const queue = await openChangeQueue(services, {
    namespace,
    onUpdate: (changes) => refreshRecords(changes.map(getTarget)),
  });
  const photos = await openPhotoCollection(services, {
    user,
    business,
    onUpdate: () => publishRecords(store.getState().records),
  });
  // The sign-in response provides the business until a pull does.
  const initialBusiness = { editedAt: EPOCH, ...business };
  const mutex = new Mutex();
  let isClosed = false;

  const hasChanges = () => queue.countPending() + queue.countFailed() > 0;

  function loadServerRecords() {
    const recordLists = Object.fromEntries(
      ENTITIES.map((entity) => [entity, recordStorage.listRecords(entity)]),
    );
    return createRecords({ ...recordLists, business: [recordLists.business[0] ?? initialBusiness] });
  }

  function computeRecord({ entity, id }, changes = queue.listRecordChanges(entity, id)) {
    const serverRecord =
      recordStorage.getRecord(entity, id) ?? (entity === 'business' ? initialBusiness : null);
    return changes.reduce((record, change) => applyChange(record, change, user.email), serverRecord);
  }

  function publishRecords(records) {
    const { hasCompletedFirstSync, firstSyncRecordCount, lastSyncAt } = recordStorage.getCheckpoint();
    store.setState({
      records,
      pendingChangeCount: queue.countPending(),
      failedChangeCount: queue.countFailed(),
      unsentPhotoCount: photos.listUnsent(records).length,
      hasCompletedFirstSync,
      firstSyncRecordCount,
      lastSyncAt,
    });
  }

  /** Recomputes each `{entity, id}` of `targets`. A record whose value is unchanged keeps its identity. */
  function refreshRecords(targets) {
    const { records } = store.getState();
    const updates = targets
      .map((target) => ({ ...target, record: computeRecord(target) }))
      .filter(({ entity, id, record }) => !isEqual(record, getRecord(records, entity, id) ?? null));
    publishRecords(updateRecords(records, updates));
  }

  async function saveEdits(edits) {
    if (edits.length === 0) {
      return;
    }
    const { records } = store.getState();
    const serverNowMs = services.clock.getTime() + recordStorage.getCheckpoint().serverOffsetMs;
    const updatesByKey = new Map();
    const findRecord = (entity, id) => {
      const update = updatesByKey.get(buildRecordKey(entity, id));
      return update ? update.record : getRecord(records, entity, id);
    };
    const changes = [];
    for (const edit of edits) {
      const change = buildChange(edit, { id: services.generateId(), serverNowMs, findRecord });
      const { entity, id } = getTarget(change);
      const record = applyChange(findRecord(entity, id), change, user.email);
      updatesByKey.set(buildRecordKey(entity, id), { entity, id, record });
      changes.push(change);
    }
    // Computed before the write, so that an edit which the snapshot cannot index is never stored.
    const nextRecords = updateRecords(records, [...updatesByKey.values()]);
    await queue.appendChanges(changes);
    publishRecords(nextRecords);
  }

  /** A new contact with sales or other records is deleted instead, so that they sync under its tombstone. */
  async function discardChange(changeId) {
    const change = queue.findFailedChange(changeId);
    const isNewContact = change?.entity === 'contact' && change.op === 'create';
    if (isNewContact && queue.hasDependents(change.payload.id)) {
      await saveEdits([buildDelete('contact', change.payload.id)]);
      await queue.requeueCorrected();
    } else {
      await queue.discardChange(changeId);
    }
  }

  async function discardUnreadableChanges() {
    await queue.removeUnreadable();
    store.setState({ hasUnreadableChanges: false });
  }

  async function savePage(page, receivedAtMs) {
    refreshRecords(await recordStorage.savePage(page, receivedAtMs));
  }

  /** Does nothing while the rest of the first sync, or discarding a change, could restore a reference. */
  async function deleteUnreferencedPhotos(options) {
    if (store.getState().hasCompletedFirstSync && !hasChanges()) {
      await photos.deleteUnreferenced(store.getState().records, options);
    }
  }

  /** Waits for the write in progress, and refuses every later one. */
  function close() {
    return mutex.runExclusive(() => {
      isClosed = true;
    });
  }

  async function erase({ shouldKeepChanges }) {
    await close();
    await recordStorage.erase();
    if (!shouldKeepChanges || !hasChanges()) {
      await queue.erase();
    }
    await deleteUnreferencedPhotos({ shouldKeepDrafts: false });
    await photos.erase({ shouldKeepUnsent: shouldKeepChanges });
  }

  function serializeWrite(write) {
    return (...args) =>
      mutex.runExclusive(() => {
        if (isClosed) {
          throw new Error(`store of business ${business.id} is closed`);
        }
        return write(...args);
      });
  }

  /** `record` is the last version before any delete, so that a deleted record can still be named. */
  function describeEntry({ change, error }) {
    const target = getTarget(change);
    const changes = queue.listRecordChanges(target.entity, target.id).filter(({ op }) => op !== 'delete');
    return { ...change, error, record: computeRecord(target, changes) };
  }
  const describeEntries = lruMemoize((entries) => entries.map(describeEntry));

  const store = createStore(() => ({
    ...INITIAL_STATE,
    records: loadServerRecords(),
    hasUnreadableChanges: queue.isCorrupt,
  }));
  refreshRecords(queue.listEntries().map(({ change }) => getTarget(change)));

  return {
    ...store,
    businessId: business.id,
    listQueuedChanges: () => describeEntries(queue.listEntries()),
    /** Resolves once all of `edits` are stored. Stores none and rejects on failure. */
    saveEdits: serializeWrite(saveEdits),
    retryChange: serializeWrite(queue.retryChange),
    discardChange: serializeWrite(discardChange),
    discardUnreadableChanges: serializeWrite(discardUnreadableChanges),
    getNextBatch: queue.getNextBatch,
    recordPushResults: serializeWrite(queue.recordPushResults),
    requeueCorrected: serializeWrite(queue.requeueCorrected),
    discardObsolete: serializeWrite(() =>
      queue.discardObsolete((change) => !computeRecord(getTarget(change))),
    ),
    getCursor: () => recordStorage.getCheckpoint().cursor,
    resetCursor: serializeWrite(recordStorage.resetCursor),
    savePage: serializeWrite(savePage),
    /** See photoCollection.js. */
    photos: {
      getUri: photos.getUri,
      listUnsent: () => photos.listUnsent(store.getState().records),
      listUnsyncedIds: () => photos.listUnsyncedIds(store.getState().records),
      addDraft: serializeWrite(photos.addDraft),
      saveFile: serializeWrite(photos.saveFile),
      markUploaded: serializeWrite(photos.markUploaded),
      deleteUnreferenced: serializeWrite(deleteUnreferencedPhotos),
    },
    close,
    erase,
  };
}
