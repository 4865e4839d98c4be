/**
 * The stored change queue. An entry is `{sequence, change, error?}`; `error` is the server's rejection.
 *
 * The metadata commits a write that spans partitions, which makes it all or nothing. Loading drops the entries
 * above its `lastSequence`, which belong to an interrupted save, and those in its `removedSequences`.
 */
import { createPartitionedCollection, MAX_ITEM_LENGTH } from './partitionedCollection';

const mapBySequence = (entries) => new Map(entries.map((entry) => [entry.sequence, entry]));

function assertStorable(change) {
  const { length } = JSON.stringify(change);
  if (length > MAX_ITEM_LENGTH) {
    throw new RangeError(`change must be at most ${MAX_ITEM_LENGTH} characters of JSON, got ${length}`);
  }
}

export async function openQueueStorage(keyValueStorage, namespace) {
  const collection = createPartitionedCollection({
    keyValueStorage,
    prefix: `${namespace}queue:`,
    getKey: (entry) => entry.sequence,
  });
  const { metadata, isDamaged } = await collection.load({ shouldRemoveUnreadable: false });
  const listEntries = () => collection.listItems().sort((left, right) => left.sequence - right.sequence);

  const storedEntries = listEntries();
  // When the metadata is unreadable, every stored entry counts as committed.
  const fallbackSequence = isDamaged ? (storedEntries.at(-1)?.sequence ?? 0) : 0;
  let lastSequence = metadata?.lastSequence ?? fallbackSequence;
  for (const { sequence } of storedEntries) {
    if (sequence > lastSequence) {
      collection.evictItem(sequence);
    }
  }

  metadata?.removedSequences?.forEach(collection.evictItem);

  return {
    isDamaged,

    listEntries,

    /** Resolves to the new entries. */
    async appendChanges(changes) {
      changes.forEach(assertStorable);
      const entries = changes.map((change, index) => ({ sequence: lastSequence + index + 1, change }));
      await collection.write(mapBySequence(entries), { lastSequence: lastSequence + entries.length });
      lastSequence += entries.length;
      return entries;
    },

    async updateEntries({ replacedEntries, removedEntries }) {
      const removedSequences = removedEntries.map((entry) => entry.sequence);
      await collection.write(mapBySequence(replacedEntries), { lastSequence, removedSequences });
      removedSequences.forEach(collection.evictItem);
    },

    erase: collection.erase,
  };
}
