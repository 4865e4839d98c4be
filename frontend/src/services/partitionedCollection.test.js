import { createFakeKeyValueStorage } from '../../test/fakes/keyValueStorage';
import { openPartitionedCollection } from './partitionedCollection';

const KEYS = ['a', 'b', 'c'];

const buildItems = (text) => new Map(KEYS.map((id) => [id, { id, text }]));

async function openCollection(keyValueStorage) {
  const storageKeys = await keyValueStorage.getAllKeys();
  return openPartitionedCollection({
    keyValueStorage,
    storageKeys,
    prefix: 'items:',
    getKey: (item) => item.id,
  });
}

/** Fails a write that moves two of three items to new partitions. */
async function interruptMove(afterWriteCount) {
  const keyValueStorage = createFakeKeyValueStorage();
  const collection = await openCollection(keyValueStorage);
  await collection.write(buildItems('short'));
  keyValueStorage.failWrites({ afterWriteCount });
  await expect(collection.write(buildItems('x'.repeat(20_000)))).rejects.toThrow('failed');
  keyValueStorage.restoreWrites();
  return { keyValueStorage, collection };
}

describe.each([0, 1, 2, 3, 4])('move that fails after %i writes', (afterWriteCount) => {
  test('lists each item once after a restart', async () => {
    const { keyValueStorage } = await interruptMove(afterWriteCount);

    const items = (await openCollection(keyValueStorage)).listItems();

    expect(items.map((item) => item.id).sort()).toEqual(KEYS);
  });

  test('is undone in storage by the next write', async () => {
    const { keyValueStorage, collection } = await interruptMove(afterWriteCount);

    await collection.write(new Map());

    const items = (await openCollection(keyValueStorage)).listItems();
    expect(items.map((item) => item.text)).toEqual(['short', 'short', 'short']);
  });
});
