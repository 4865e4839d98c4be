import { buildContact } from '../../test/factories';
import { openTestStore } from '../../test/testBusinessStore';
import { buildCreate, buildDelete, buildUpdate } from '../domain/edits';

const ana = buildContact({ name: 'Ana', phone: '+12025550100', editedBy: 'luis@example.com' });

async function openStoreWithContact(contact = ana) {
  const store = await openTestStore();
  await store.pullContacts([contact]);
  return store;
}

test('stamps a created record with its editor and time', async () => {
  const store = await openTestStore();

  await store.saveEdits([buildCreate('contact', { id: 'contact-1', name: 'Bea' })]);

  expect(store.getContact('contact-1')).toEqual({
    id: 'contact-1',
    name: 'Bea',
    createdAt: '2027-03-10T12:00:00.000Z',
    editedAt: '2027-03-10T12:00:00.000Z',
    editedBy: 'rosa@example.com',
  });
});

test('stamps each edit after the previous version when the device clock is behind', async () => {
  const store = await openStoreWithContact({ ...ana, editedAt: '2027-03-11T00:00:00.000Z' });

  await store.saveEdits([
    buildUpdate('contact', ana.id, { notes: 'One' }),
    buildUpdate('contact', ana.id, { notes: 'Two' }),
  ]);

  expect(store.listQueuedChanges().map((change) => change.editedAt)).toEqual([
    '2027-03-11T00:00:00.001Z',
    '2027-03-11T00:00:00.002Z',
  ]);
});

test('keeps an offline edit visible and queued when an older server record arrives', async () => {
  const store = await openStoreWithContact();
  await store.saveEdits([buildUpdate('contact', ana.id, { phone: '+12025550199' })]);

  await store.pullContacts([{ ...ana, notes: 'From the server' }]);

  expect(store.getContact(ana.id)).toMatchObject({ phone: '+12025550199', notes: 'From the server' });
  expect(store.getState().pendingChangeCount).toBe(1);
});

test('hides a record with a queued update when the server deletes it', async () => {
  const store = await openStoreWithContact();
  await store.saveEdits([buildUpdate('contact', ana.id, { notes: 'Late' })]);

  await store.pullChanges([{ entity: 'contact', op: 'delete', payload: { id: ana.id } }]);

  expect(store.listContacts()).toEqual([]);
});

test('keeps the snapshot’s identity when a pull changes no value', async () => {
  const store = await openStoreWithContact();
  const { records } = store.getState();

  await store.pullContacts([{ ...ana }]);

  expect(store.getState().records).toBe(records);
});

test('advances past an entity that this version does not know', async () => {
  const store = await openTestStore();

  await store.pullChanges([{ entity: 'invoice', op: 'upsert', payload: { id: 'invoice-1' } }], 'next');

  expect(store.getCursor()).toBe('next');
});

test('stores concurrent saves in the order of the calls', async () => {
  const store = await openStoreWithContact();

  await Promise.all(
    ['One', 'Two', 'Three'].map((notes) => store.saveEdits([buildUpdate('contact', ana.id, { notes })])),
  );

  const changes = (await store.reopen()).listQueuedChanges();
  expect(changes.map((change) => change.payload.notes)).toEqual(['One', 'Two', 'Three']);
});

test('ignores an undefined field in an update', async () => {
  const store = await openStoreWithContact();

  await store.saveEdits([buildUpdate('contact', ana.id, { phone: undefined })]);

  expect(store.getContact(ana.id).phone).toBe('+12025550100');
});

test('lists a queued delete with the record that it deletes', async () => {
  const store = await openStoreWithContact();

  await store.saveEdits([buildDelete('contact', ana.id)]);

  expect(store.listQueuedChanges()).toMatchObject([{ op: 'delete', record: { name: 'Ana' } }]);
});

test('leaves memory unchanged when storage fails', async () => {
  const store = await openStoreWithContact();
  const state = store.getState();
  store.keyValueStorage.failWrites();

  await expect(store.saveEdits([buildDelete('contact', ana.id)])).rejects.toThrow('failed');

  expect(store.getState()).toBe(state);
  expect(store.getNextBatch()).toEqual([]);
});

test.each([
  ['an unknown entity', buildCreate('invoice', { id: '1' }), 'entity must be one of'],
  ['an unknown op', { entity: 'contact', op: 'upsert', payload: { id: '1' } }, 'op must be one of'],
  ['no record id', buildCreate('contact', {}), 'payload.id must be a string'],
  ['an oversized payload', buildCreate('contact', { id: '1', notes: 'x'.repeat(90_000) }), 'at most 80000'],
  ['a sale that cannot be indexed', buildCreate('sale', { id: '1' }), TypeError],
])('stores nothing from a save with %s', async (_description, invalidEdit, expectedError) => {
  const store = await openTestStore();

  await expect(store.saveEdits([buildCreate('contact', ana), invalidEdit])).rejects.toThrow(expectedError);

  expect(store.keyValueStorage.getValues()).toEqual({});
});
