/**
 * The server's records as last pulled, with the checkpoint of that pull.
 *
 * A full pull stores its records under a new `generation`, and its last page removes older generations. The
 * previous records therefore stay usable while it runs, and those that the server no longer has disappear.
 */
import { createPartitionedCollection } from './partitionedCollection';

const INITIAL_CHECKPOINT = {
  cursor: null,
  generation: 0,
  isFullPullPending: true,
  hasCompletedFirstSync: false,
  firstSyncRecordCount: 0,
  lastSyncAt: null,
  serverOffsetMs: 0,
};

export function buildRecordKey(entity, id) {
  return `${entity}:${id}`;
}

export async function openRecordStorage(keyValueStorage, namespace) {
  const getKey = (item) => buildRecordKey(item.entity, item.record.id);
  const collection = createPartitionedCollection({ keyValueStorage, prefix: `${namespace}records:`, getKey });
  const { metadata, isDamaged } = await collection.load({ shouldRemoveUnreadable: true });
  let checkpoint = metadata ?? INITIAL_CHECKPOINT;
  if (isDamaged) {
    await collection.removeMetadata();
    checkpoint = INITIAL_CHECKPOINT;
  }

  function computeNextGeneration() {
    return collection.listItems().reduce((highest, item) => Math.max(highest, item.generation), 0) + 1;
  }

  function advanceCheckpoint({ changes, cursor, hasMore, serverTime }, receivedAtMs) {
    const { hasCompletedFirstSync, firstSyncRecordCount } = checkpoint;
    return {
      cursor,
      generation: checkpoint.cursor === null ? computeNextGeneration() : checkpoint.generation,
      isFullPullPending: checkpoint.isFullPullPending && hasMore,
      hasCompletedFirstSync: hasCompletedFirstSync || !hasMore,
      firstSyncRecordCount: firstSyncRecordCount + (hasCompletedFirstSync ? 0 : changes.length),
      lastSyncAt: hasMore ? checkpoint.lastSyncAt : new Date(receivedAtMs).toISOString(),
      serverOffsetMs: Date.parse(serverTime) - receivedAtMs,
    };
  }

  function listRemovalsBefore(generation) {
    return collection
      .listItems()
      .filter((item) => item.generation < generation)
      .map(({ entity, record }) => ({ entity, id: record.id, record: null }));
  }

  return {
    getCheckpoint: () => checkpoint,

    getRecord: (entity, id) => collection.getItem(buildRecordKey(entity, id))?.record ?? null,

    /** Returns `{entity, record}` items. */
    listItems: collection.listItems,

    /** Stores one pull response, and resolves to the `{entity, id}` of each record that it affected. */
    async savePage(page, receivedAtMs) {
      const nextCheckpoint = advanceCheckpoint(page, receivedAtMs);
      const { generation } = nextCheckpoint;
      const isEndOfFullPull = checkpoint.isFullPullPending && !page.hasMore;
      const updates = (isEndOfFullPull ? listRemovalsBefore(generation) : []).concat(
        page.changes.map(({ entity, op, payload, editedAt, editedBy }) => ({
          entity,
          id: payload.id,
          record: op === 'delete' ? null : { ...payload, editedAt, editedBy },
        })),
      );
      const itemsByKey = new Map();
      for (const { entity, id, record } of updates) {
        itemsByKey.set(buildRecordKey(entity, id), record ? { entity, generation, record } : undefined);
      }
      await collection.write(itemsByKey, nextCheckpoint);
      checkpoint = nextCheckpoint;
      return updates;
    },

    /** Makes the next pull a full pull. After a restart the server refuses the stored cursor again. */
    resetCursor() {
      checkpoint = { ...checkpoint, cursor: null, isFullPullPending: true };
    },

    erase: collection.erase,
  };
}
