import { getRecord, listRecords } from '../src/domain/records';
import { openBusinessStore } from '../src/store/businessStore';
import { buildBusiness, generateTestId } from './factories';
import { createFakeClock } from './fakes/clock';
import { createFakeKeyValueStorage } from './fakes/keyValueStorage';
import { createFakePhotoFiles } from './fakes/photoFiles';

const NOW = '2027-03-10T12:00:00.000Z';
const SESSION = {
  user: { id: 'user-1', email: 'rosa@example.com' },
  business: buildBusiness({ id: 'business-1' }),
};

export function buildPulledChange(entity, { editedAt, editedBy, ...payload }) {
  return { entity, op: 'upsert', payload, editedAt, editedBy };
}

/** Opens a business store without a sync engine. */
export async function openTestStore(keyValueStorage = createFakeKeyValueStorage()) {
  const clock = createFakeClock(NOW);
  const services = { keyValueStorage, photoFiles: createFakePhotoFiles(), clock, generateId: generateTestId };
  const store = await openBusinessStore(services, SESSION);

  function pullChanges(changes, cursor = 'cursor') {
    return store.savePage({ changes, cursor, hasMore: false, serverTime: NOW }, clock.getTime());
  }

  /** Pulls lists of records, such as `{contact: [...]}`, as one page. */
  function pullRecords(recordListsByEntity, cursor) {
    const changes = Object.entries(recordListsByEntity).flatMap(([entity, recordList]) =>
      recordList.map((record) => buildPulledChange(entity, record)),
    );
    return pullChanges(changes, cursor);
  }

  return {
    ...store,
    keyValueStorage,
    pullChanges,
    pullRecords,
    getContact: (id) => getRecord(store.getState().records, 'contact', id),
    listContacts: () => listRecords(store.getState().records, 'contact'),
    pullContacts: (contacts, cursor) => pullRecords({ contact: contacts }, cursor),

    acknowledgeBatch() {
      const batch = store.getNextBatch();
      return store.recordPushResults(
        batch,
        batch.map(({ change }) => ({ id: change.id, status: 'applied' })),
      );
    },

    /** Opens the same storage again, as the next launch would. */
    reopen() {
      keyValueStorage.restoreWrites();
      return openTestStore(keyValueStorage);
    },
  };
}
