/**
 * The stored change queue. An entry is `{sequence, change, error?}`; `error` is the server's rejection.
 *
 * The metadata commits a write that spans partitions, which makes it all or nothing. Loading drops the entries
 * above its `lastSequence`, which belong to an interrupted save, and those in its `removedSequences`.
 */
import { MAX_ITEM_LENGTH, openPartitionedCollection } from './partitionedCollection';
import { readStoredJson, writeStoredJson } from './storedJson';

function assertStorable(change) {
  const { length } = JSON.stringify(change);
  if (length > MAX_ITEM_LENGTH) {
    throw new RangeError(`change must be at most ${MAX_ITEM_LENGTH} characters of JSON, got ${length}`);
  }
}

export async function openQueueStorage(keyValueStorage, namespace) {
  const metadataKey = `${namespace}queueMetadata`;
  const collection = await openPartitionedCollection({
    keyValueStorage,
    storageKeys: await keyValueStorage.getAllKeys(),
    prefix: `${namespace}queue:`,
    getKey: (entry) => entry.sequence,
  });
  const { value: metadata, isUnreadable } = await readStoredJson(keyValueStorage, metadataKey);
  const listEntries = () => collection.listItems().sort((left, right) => left.sequence - right.sequence);

  const storedEntries = listEntries();
  // When the metadata is unreadable, every stored entry counts as committed.
  const fallbackSequence = isUnreadable ? (storedEntries.at(-1)?.sequence ?? 0) : 0;
  let lastSequence = metadata?.lastSequence ?? fallbackSequence;
  for (const { sequence } of storedEntries) {
    if (sequence > lastSequence) {
      collection.evictItem(sequence);
    }
  }

  metadata?.removedSequences?.forEach(collection.evictItem);

  function writeEntries(entries, nextMetadata) {
    const entriesBySequence = new Map(entries.map((entry) => [entry.sequence, entry]));
    return collection.write(entriesBySequence, () =>
      writeStoredJson(keyValueStorage, metadataKey, nextMetadata),
    );
  }

  return {
    isCorrupt: collection.isCorrupt,
    removeUnreadable: collection.removeUnreadable,

    listEntries,

    /** Resolves to the new entries. */
    async appendChanges(changes) {
      changes.forEach(assertStorable);
      const entries = changes.map((change, index) => ({ sequence: lastSequence + index + 1, change }));
      await writeEntries(entries, { lastSequence: lastSequence + entries.length });
      lastSequence += entries.length;
      return entries;
    },

    async updateEntries({ replacedEntries, removedEntries }) {
      const removedSequences = removedEntries.map((entry) => entry.sequence);
      await writeEntries(replacedEntries, { lastSequence, removedSequences });
      removedSequences.forEach(collection.evictItem);
    },

    async erase() {
      await keyValueStorage.removeItem(metadataKey);
      await collection.erase();
    },
  };
}
