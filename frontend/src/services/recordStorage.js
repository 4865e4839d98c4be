/**
 * The server's records as last pulled, one collection per entity, and the checkpoint of that pull. The
 * checkpoint is written after the records and removed before them, so its cursor never skips a record.
 *
 * A full pull leaves the previous records usable while it runs. Its last page removes those that it did not
 * confirm, which the server no longer has.
 */
import { ENTITIES } from '../domain/records';
import { groupBy } from '../utils/collections';
import { openPartitionedCollection } from './partitionedCollection';
import { readStoredJson, writeStoredJson } from './storedJson';

const INITIAL_CHECKPOINT = {
  cursor: null,
  hasCompletedFirstSync: false,
  firstSyncRecordCount: 0,
  lastSyncAt: null,
  serverOffsetMs: 0,
};

const getRecordId = (record) => record.id;

export function buildRecordKey(entity, id) {
  return `${entity}:${id}`;
}

function advanceCheckpoint(checkpoint, { changes, cursor, hasMore, serverTime }, receivedAtMs) {
  const { hasCompletedFirstSync, firstSyncRecordCount, lastSyncAt } = checkpoint;
  return {
    cursor,
    hasCompletedFirstSync: hasCompletedFirstSync || !hasMore,
    firstSyncRecordCount: firstSyncRecordCount + (hasCompletedFirstSync ? 0 : changes.length),
    lastSyncAt: hasMore ? lastSyncAt : new Date(receivedAtMs).toISOString(),
    serverOffsetMs: Date.parse(serverTime) - receivedAtMs,
  };
}

function toUpdate({ entity, op, payload, editedAt, editedBy }) {
  return { entity, id: payload.id, record: op === 'delete' ? null : { ...payload, editedAt, editedBy } };
}

export async function openRecordStorage(keyValueStorage, namespace) {
  const checkpointKey = `${namespace}checkpoint`;
  const storageKeys = await keyValueStorage.getAllKeys();
  const collections = await Promise.all(
    ENTITIES.map((entity) =>
      openPartitionedCollection({
        keyValueStorage,
        storageKeys,
        prefix: `${namespace}records:${entity}:`,
        getKey: getRecordId,
      }),
    ),
  );
  if (collections.some((collection) => collection.isCorrupt)) {
    await keyValueStorage.removeItem(checkpointKey);
    await Promise.all(collections.map((collection) => collection.removeUnreadable()));
  }
  let checkpoint = (await readStoredJson(keyValueStorage, checkpointKey)).value ?? INITIAL_CHECKPOINT;
  // The removal of each record that the full pull in progress has not confirmed, by record key.
  const pendingRemovals = new Map();

  const getCollection = (entity) => collections[ENTITIES.indexOf(entity)];
  const listRecords = (entity) => getCollection(entity).listItems();

  function startFullPull() {
    for (const entity of ENTITIES) {
      for (const { id } of listRecords(entity)) {
        pendingRemovals.set(buildRecordKey(entity, id), { entity, id, record: null });
      }
    }
  }

  /** ENTITIES lists an entity before those that refer to it, so a crash leaves no dangling reference. */
  async function writeUpdates(updates) {
    const updatesByEntity = groupBy(updates, (update) => update.entity);
    for (const entity of ENTITIES) {
      await getCollection(entity).write(
        new Map(updatesByEntity.get(entity)?.map(({ id, record }) => [id, record])),
      );
    }
  }

  return {
    getCheckpoint: () => checkpoint,
    getRecord: (entity, id) => getCollection(entity).getItem(id),
    listRecords,

    /** Stores one pull response, and resolves to the `{entity, id}` of each record that it affected. */
    async savePage(page, receivedAtMs) {
      if (checkpoint.cursor === null) {
        startFullPull();
      }
      // A newer server can send entities that this version does not know.
      const pulledUpdates = page.changes.filter(({ entity }) => ENTITIES.includes(entity)).map(toUpdate);
      pulledUpdates.forEach(({ entity, id }) => pendingRemovals.delete(buildRecordKey(entity, id)));
      const updates = page.hasMore ? pulledUpdates : [...pulledUpdates, ...pendingRemovals.values()];
      await writeUpdates(updates);

      const nextCheckpoint = advanceCheckpoint(checkpoint, page, receivedAtMs);
      // Pending removals are not stored, so a restart must repeat the full pull while any remain.
      if (!page.hasMore || pendingRemovals.size === 0) {
        await writeStoredJson(keyValueStorage, checkpointKey, nextCheckpoint);
        pendingRemovals.clear();
      }
      checkpoint = nextCheckpoint;
      return updates;
    },

    /** Makes the next pull a full pull. After a restart the server refuses the stored cursor again. */
    resetCursor() {
      checkpoint = { ...checkpoint, cursor: null };
    },

    async erase() {
      await keyValueStorage.removeItem(checkpointKey);
      await Promise.all(collections.map((collection) => collection.erase()));
    },
  };
}
