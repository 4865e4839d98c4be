/**
 * A keyed collection stored as JSON arrays under `<prefix>partition:<index>`. A write stores only the changed
 * partitions.
 *
 * New items go to the last partition, and so does an item that outgrows its own. Partitions are written one at
 * a time in descending order, so a crash can leave two copies of a moved item but never none. The key
 * `<prefix>flushMarker` exists during such a write, and tells the next launch to look for copies.
 */
import { readStoredJson, writeStoredJson } from './storedJson';

// Lengths are in UTF-16 code units, each at most 3 bytes of UTF-8, so no value exceeds 256 kB.
const TARGET_PARTITION_LENGTH = 32_000;
export const MAX_ITEM_LENGTH = 80_000;

const measureItem = (item) => JSON.stringify(item).length + ','.length;
const createPartition = (index) => ({ index, items: [], length: 0 });

function hasCapacity(partition, itemLength) {
  return partition.items.length === 0 || partition.length + itemLength <= TARGET_PARTITION_LENGTH;
}

function listPartitionIndexes(storageKeys, prefix) {
  return storageKeys
    .filter((storageKey) => storageKey.startsWith(prefix))
    .map((storageKey) => Number(storageKey.slice(prefix.length)))
    .sort((left, right) => left - right);
}

/**
 * Reads the partitions among `storageKeys`. An unreadable partition is left as it is and sets `isCorrupt`.
 * The caller runs one write at a time.
 */
export async function openPartitionedCollection({ keyValueStorage, storageKeys, prefix, getKey }) {
  const partitionPrefix = `${prefix}partition:`;
  const flushMarkerKey = `${prefix}flushMarker`;
  const partitions = await Promise.all(listPartitionIndexes(storageKeys, partitionPrefix).map(readPartition));
  const unreadablePartitions = partitions.filter((partition) => partition.isUnreadable);
  const dirtyPartitions = new Set();
  let partitionsByItemKey = null;
  let hasFlushMarker = storageKeys.includes(flushMarkerKey);

  async function readPartition(index) {
    const { value, length } = await readStoredJson(keyValueStorage, partitionPrefix + index);
    return Array.isArray(value)
      ? { index, items: value, length }
      : { ...createPartition(index), isUnreadable: true };
  }

  function removePartitions(removedPartitions) {
    return Promise.all(
      removedPartitions.map(({ index }) => keyValueStorage.removeItem(partitionPrefix + index)),
    );
  }

  async function flushPartitions() {
    if (dirtyPartitions.size > 1 && !hasFlushMarker) {
      await writeStoredJson(keyValueStorage, flushMarkerKey, true);
      hasFlushMarker = true;
    }
    for (const partition of [...dirtyPartitions].sort((left, right) => right.index - left.index)) {
      if (partition.items.length === 0) {
        await removePartitions([partition]);
      } else {
        await writeStoredJson(keyValueStorage, partitionPrefix + partition.index, partition.items);
      }
      dirtyPartitions.delete(partition);
    }
    if (hasFlushMarker) {
      await removeFlushMarker();
    }
  }

  async function removeFlushMarker() {
    await keyValueStorage.removeItem(flushMarkerKey);
    hasFlushMarker = false;
  }

  /** The index is built on first use, because a cold start only lists the items. */
  function ensureIndex() {
    if (!partitionsByItemKey) {
      partitionsByItemKey = new Map();
      partitions.forEach(indexPartition);
    }
    return partitionsByItemKey;
  }

  function selectPartition(previousPartition, itemLength) {
    if (previousPartition && hasCapacity(previousPartition, itemLength)) {
      return previousPartition;
    }
    const lastPartition = partitions.at(-1);
    if (!lastPartition || lastPartition.isUnreadable || !hasCapacity(lastPartition, itemLength)) {
      partitions.push(createPartition(lastPartition ? lastPartition.index + 1 : 0));
    }
    return partitions.at(-1);
  }

  function getItem(key) {
    return ensureIndex()
      .get(key)
      ?.items.find((item) => getKey(item) === key);
  }

  /** Removes `key` from memory at once, and from storage with the next write. */
  function evictItem(key) {
    const partition = ensureIndex().get(key);
    if (partition) {
      const item = getItem(key);
      partition.items.splice(partition.items.indexOf(item), 1);
      partition.length -= measureItem(item);
      partitionsByItemKey.delete(key);
      dirtyPartitions.add(partition);
    }
  }

  function setItem(key, item) {
    const previousPartition = ensureIndex().get(key);
    evictItem(key);
    if (item) {
      const itemLength = measureItem(item);
      const partition = selectPartition(previousPartition, itemLength);
      partition.items.push(item);
      partition.length += itemLength;
      partitionsByItemKey.set(key, partition);
      dirtyPartitions.add(partition);
    }
  }

  function indexPartition(partition) {
    for (const key of partition.items.map(getKey)) {
      if (partitionsByItemKey.has(key)) {
        // The copy in the lower partition remains from an interrupted move.
        evictItem(key);
      }
      partitionsByItemKey.set(key, partition);
    }
  }

  if (hasFlushMarker) {
    ensureIndex();
  }

  return {
    isCorrupt: unreadablePartitions.length > 0,
    getItem,
    evictItem,
    listItems: () => [].concat(...partitions.map((partition) => partition.items)),

    /**
     * Stores `itemsByKey`, a Map in which null removes the key, and then awaits `commit`. When either fails,
     * memory is rolled back, and the next write first restores storage to match it.
     */
    async write(itemsByKey, commit) {
      await flushPartitions();
      const previousItems = new Map([...itemsByKey.keys()].map((key) => [key, getItem(key)]));
      itemsByKey.forEach((item, key) => setItem(key, item));
      try {
        await flushPartitions();
        await commit?.();
      } catch (error) {
        previousItems.forEach((item, key) => setItem(key, item));
        throw error;
      }
    },

    removeUnreadable: () => removePartitions(unreadablePartitions),

    /** Removes every stored partition. The collection must not be written afterwards. */
    erase: () => removePartitions(partitions).then(removeFlushMarker),
  };
}
