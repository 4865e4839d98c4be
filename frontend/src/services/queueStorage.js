/**
 * The stored change queue. An entry is `{sequence, change, error?}`; `error` is the server's rejection.
 *
 * The metadata's `lastSequence` commits an append: entries above it belong to an interrupted save and are
 * dropped on load. A save that spans many partitions is therefore all or nothing.
 */
import { createPartitionedCollection, MAX_ITEM_LENGTH } from './partitionedCollection';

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

  return {
    isDamaged,

    listEntries,

    /** Resolves to the new entries. */
    async appendChanges(changes) {
      changes.forEach(assertStorable);
      const entries = changes.map((change, index) => ({ sequence: lastSequence + index + 1, change }));
      const entriesBySequence = new Map(entries.map((entry) => [entry.sequence, entry]));
      await collection.write(entriesBySequence, { lastSequence: lastSequence + entries.length });
      lastSequence += entries.length;
      return entries;
    },

    /** An undefined value in `entriesBySequence` removes that entry. */
    replaceEntries: (entriesBySequence) => collection.write(entriesBySequence),

    erase: collection.erase,
  };
}
