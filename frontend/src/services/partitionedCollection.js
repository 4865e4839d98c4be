/**
 * A keyed collection stored as JSON arrays under `<prefix>partition:<index>`, with one metadata value.
 *
 * A write stores the changed partitions one at a time and the metadata last, so the metadata never describes
 * items that are not stored. An item that outgrows its partition moves to the last one. Partitions are
 * written in descending order, so a crash can leave two copies of a moved item but never none.
 */

// Lengths are in UTF-16 code units, each at most 3 bytes of UTF-8, so no value exceeds 256 kB.
const TARGET_PARTITION_LENGTH = 32_000;
export const MAX_ITEM_LENGTH = 80_000;

const measureItem = (item) => JSON.stringify(item).length + ','.length;

/** The caller runs one operation at a time, starting with `load`. */
export function createPartitionedCollection({ keyValueStorage, prefix, getKey }) {
  const metadataKey = `${prefix}metadata`;
  const partitionPrefix = `${prefix}partition:`;
  const partitionsByItemKey = new Map();
  const dirtyPartitions = new Set();
  let lastPartition = null;

  function appendPartition(index) {
    lastPartition = { index, items: new Map(), length: 0 };
  }

  function getItem(key) {
    return partitionsByItemKey.get(key)?.items.get(key);
  }

  function hasCapacity(partition, itemLength) {
    return partition.items.size === 0 || partition.length + itemLength <= TARGET_PARTITION_LENGTH;
  }

  function selectPartition(currentPartition, itemLength) {
    if (currentPartition && hasCapacity(currentPartition, itemLength)) {
      return currentPartition;
    }
    if (lastPartition.isUnreadable || !hasCapacity(lastPartition, itemLength)) {
      appendPartition(lastPartition.index + 1);
    }
    return lastPartition;
  }

  /** Changes memory only. An undefined `item` removes `key`. */
  function setItem(key, item) {
    const currentPartition = partitionsByItemKey.get(key);
    if (currentPartition) {
      currentPartition.length -= measureItem(currentPartition.items.get(key));
      currentPartition.items.delete(key);
      partitionsByItemKey.delete(key);
      dirtyPartitions.add(currentPartition);
    }
    if (item) {
      const itemLength = measureItem(item);
      const partition = selectPartition(currentPartition, itemLength);
      partition.length += itemLength;
      partition.items.set(key, item);
      partitionsByItemKey.set(key, partition);
      dirtyPartitions.add(partition);
    }
  }

  async function flushPartitions() {
    const partitions = [...dirtyPartitions].sort((left, right) => right.index - left.index);
    for (const partition of partitions) {
      const storageKey = partitionPrefix + partition.index;
      if (partition.items.size === 0) {
        await keyValueStorage.removeItem(storageKey);
      } else {
        await keyValueStorage.setItem(storageKey, JSON.stringify([...partition.items.values()]));
      }
      dirtyPartitions.delete(partition);
    }
  }

  async function readJson(storageKey) {
    try {
      const text = await keyValueStorage.getItem(storageKey);
      return { value: JSON.parse(text), length: text?.length, isUnreadable: false };
    } catch {
      return { value: null, isUnreadable: true };
    }
  }

  async function listPartitionIndexes() {
    const storageKeys = await keyValueStorage.getAllKeys();
    return storageKeys
      .filter((storageKey) => storageKey.startsWith(partitionPrefix))
      .map((storageKey) => Number(storageKey.slice(partitionPrefix.length)))
      .sort((left, right) => left - right);
  }

  function loadItems(partition, items) {
    for (const item of items) {
      const key = getKey(item);
      if (partitionsByItemKey.has(key)) {
        // The copy in the lower partition remains from an interrupted move.
        setItem(key, undefined);
      }
      partition.items.set(key, item);
      partitionsByItemKey.set(key, partition);
    }
  }

  return {
    getItem,

    /**
     * Reads every readable item. `isDamaged` is true when a value was unreadable. An unreadable partition
     * stays in storage unless `shouldRemoveUnreadable` is set, in which case the next write removes it.
     */
    async load({ shouldRemoveUnreadable }) {
      const indexes = await listPartitionIndexes();
      const storageKeys = [metadataKey, ...indexes.map((index) => partitionPrefix + index)];
      const [metadata, ...contents] = await Promise.all(storageKeys.map(readJson));
      let isDamaged = metadata.isUnreadable;
      appendPartition(0);
      contents.forEach(({ value, length }, position) => {
        appendPartition(indexes[position]);
        if (Array.isArray(value)) {
          lastPartition.length = length;
          loadItems(lastPartition, value);
          return;
        }
        isDamaged = true;
        lastPartition.isUnreadable = true;
        if (shouldRemoveUnreadable) {
          dirtyPartitions.add(lastPartition);
        }
      });
      return { metadata: metadata.value, isDamaged };
    },

    listItems() {
      return [...new Set(partitionsByItemKey.values())].flatMap((partition) => [...partition.items.values()]);
    },

    /** Removes `key` from memory at once, and from storage at the start of the next write. */
    evictItem: (key) => setItem(key, undefined),

    /**
     * Stores `itemsByKey`, a Map in which undefined removes the key, and then `metadata` if given. On failure
     * memory is rolled back, and the next write first restores storage to match it.
     */
    async write(itemsByKey, metadata) {
      await flushPartitions();
      const previousItems = new Map([...itemsByKey.keys()].map((key) => [key, getItem(key)]));
      itemsByKey.forEach((item, key) => setItem(key, item));
      try {
        await flushPartitions();
        if (metadata) {
          await keyValueStorage.setItem(metadataKey, JSON.stringify(metadata));
        }
      } catch (error) {
        previousItems.forEach((item, key) => setItem(key, item));
        throw error;
      }
    },

    removeMetadata: () => keyValueStorage.removeItem(metadataKey),

    /** Removes every stored value. The collection must not be written afterwards. */
    async erase() {
      await keyValueStorage.removeItem(metadataKey);
      const indexes = await listPartitionIndexes();
      await Promise.all(indexes.map((index) => keyValueStorage.removeItem(partitionPrefix + index)));
    },
  };
}
