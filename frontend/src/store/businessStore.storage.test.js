import { buildContact } from '../../test/factories';
import { createFakeKeyValueStorage } from '../../test/fakes/keyValueStorage';
import { openTestStore } from '../../test/testBusinessStore';
import { buildCreate, buildDelete, buildUpdate } from '../domain/edits';

const MAX_VALUE_BYTES = 256_000;
const LONG_NOTES = '語'.repeat(5000);

const buildContacts = (length, notes) => Array.from({ length }, () => buildContact({ notes }));
const buildCreates = (contacts) => contacts.map((contact) => buildCreate('contact', contact));
// These fill 3 partitions, so storing them takes 6 writes with the flush marker and the commit.
const longContacts = buildContacts(14, LONG_NOTES);

describe('size', () => {
  test('loads 10 MB of records after a restart, from values of at most 256 kB', async () => {
    const store = await openTestStore();
    await store.pullContacts(buildContacts(700, LONG_NOTES));

    const reopenedStore = await store.reopen();

    const valueSizes = Object.values(store.keyValueStorage.getValues()).map((value) =>
      Buffer.byteLength(value),
    );
    expect(store.keyValueStorage.getWrittenBytes()).toBeGreaterThan(10_000_000);
    expect(Math.max(...valueSizes)).toBeLessThan(MAX_VALUE_BYTES);
    expect(reopenedStore.listContacts()).toHaveLength(700);
  });

  test('keeps values within 256 kB when stored records grow', async () => {
    const store = await openTestStore();
    const contacts = buildContacts(100);
    await store.pullContacts(contacts);

    await store.pullContacts(contacts.map((contact) => ({ ...contact, notes: LONG_NOTES })));

    const values = Object.values(store.keyValueStorage.getValues());
    expect(values.filter((value) => Buffer.byteLength(value) > MAX_VALUE_BYTES)).toEqual([]);
  });

  test('writes at most 256 kB for one save and its pull', async () => {
    const store = await openTestStore();
    const contacts = buildContacts(5000);
    await store.pullContacts(contacts);
    const initialBytes = store.keyValueStorage.getWrittenBytes();

    await store.saveEdits([buildUpdate('contact', contacts[0].id, { notes: 'New' })]);
    await store.pullContacts([{ ...contacts[0], notes: 'New' }]);
    await store.acknowledgeBatch();

    expect(store.keyValueStorage.getWrittenBytes() - initialBytes).toBeLessThan(MAX_VALUE_BYTES);
  });

  test('frees the space of a save that filled the database', async () => {
    const store = await openTestStore(createFakeKeyValueStorage({ maxTotalBytes: 160_000 }));
    await expect(store.saveEdits(buildCreates(longContacts))).rejects.toThrow('disk is full');

    await store.saveEdits(buildCreates(buildContacts(8, LONG_NOTES)));

    expect((await store.reopen()).listContacts()).toHaveLength(8);
  });
});

describe.each([0, 1, 2, 3, 4, 5])('crash after %i writes', (afterWriteCount) => {
  test('keeps none of an interrupted save, also after the next save', async () => {
    const store = await openTestStore();
    store.keyValueStorage.failWrites({ afterWriteCount });
    await expect(store.saveEdits(buildCreates(longContacts))).rejects.toThrow('failed');
    const reopenedStore = await store.reopen();

    await reopenedStore.saveEdits(buildCreates(buildContacts(20, 'Next')));

    const storedContacts = (await reopenedStore.reopen()).listContacts();
    expect(storedContacts.map((contact) => contact.notes)).toEqual(Array(20).fill('Next'));
  });

  test('keeps the cursor and one copy of each record that a pull moves between partitions', async () => {
    const store = await openTestStore();
    await store.pullContacts(
      longContacts.map((contact) => ({ ...contact, notes: null })),
      'before',
    );
    store.keyValueStorage.failWrites({ afterWriteCount });
    await expect(store.pullContacts(longContacts, 'after')).rejects.toThrow('failed');

    const reopenedStore = await store.reopen();

    expect(reopenedStore.getCursor()).toBe('before');
    expect(reopenedStore.listContacts()).toHaveLength(14);
  });

  test('leaves no copy of a moved record that is deleted afterwards', async () => {
    const store = await openTestStore();
    await store.pullContacts(longContacts.map((contact) => ({ ...contact, notes: null })));
    store.keyValueStorage.failWrites({ afterWriteCount });
    await expect(store.pullContacts(longContacts)).rejects.toThrow('failed');
    const reopenedStore = await store.reopen();

    await reopenedStore.pullChanges(longContacts.map(({ id }) => buildDelete('contact', id)));

    expect((await reopenedStore.reopen()).listContacts()).toEqual([]);
  });
});

test('removes an acknowledged batch that spans partitions in one write', async () => {
  const store = await openTestStore();
  await store.saveEdits(buildCreates(longContacts));
  store.keyValueStorage.failWrites({ afterWriteCount: 1 });

  await store.acknowledgeBatch();

  expect((await store.reopen()).listQueuedChanges()).toEqual([]);
});

describe('unreadable value', () => {
  async function reopenWithUnreadableValue(keySuffix) {
    const store = await openTestStore();
    await store.pullContacts(buildContacts(1));
    await store.saveEdits(buildCreates(longContacts));
    await store.keyValueStorage.setItem(`holadia:user-1:business-1:${keySuffix}`, '[{');
    return store.reopen();
  }

  test.each(['records:contact:partition:0', 'checkpoint'])(
    'in %s restarts the first sync',
    async (keySuffix) => {
      const store = await reopenWithUnreadableValue(keySuffix);

      expect(store.getCursor()).toBeNull();
      expect(store.getState()).toMatchObject({ hasCompletedFirstSync: false, pendingChangeCount: 14 });
    },
  );

  test('in a queue partition is reported, and the other partitions load', async () => {
    const store = await reopenWithUnreadableValue('queue:partition:0');

    expect(store.getState()).toMatchObject({ hasUnreadableChanges: true, pendingChangeCount: 9 });
  });

  test('in the queue’s metadata loses no change', async () => {
    const store = await reopenWithUnreadableValue('queueMetadata');

    expect(store.getState().pendingChangeCount).toBe(14);
  });
});
