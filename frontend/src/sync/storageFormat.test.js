/** A fixture is what a released version stored. Never edit one: add a format version and a migration. */
import { createFakeClock } from '../../test/fakes/clock';
import { createFakeServer } from '../../test/fakes/server';
import { createFakeSyncServices } from '../../test/fakes/syncServices';
import storageFormat1 from '../../test/fixtures/storageFormat1.json';
import { startTestDevice } from '../../test/testDevice';

async function startFromFixture(fixture) {
  const services = createFakeSyncServices({ server: createFakeServer(), clock: createFakeClock() });
  for (const [key, value] of Object.entries(fixture)) {
    await services.keyValueStorage.setItem(key, JSON.stringify(value));
  }
  return startTestDevice(services);
}

describe('format version 1', () => {
  test('restores the session', async () => {
    const device = await startFromFixture(storageFormat1);

    expect(device.getSession()).toMatchObject({ status: 'ready', role: 'owner', user: { id: 'user-1' } });
  });

  test('restores the records with the queued changes applied', async () => {
    const device = await startFromFixture(storageFormat1);

    expect(device.listRecords('contact')).toMatchObject([
      { name: 'Ana', followUpDays: 0, notes: 'Prefers vanilla' },
    ]);
  });

  test('restores the committed entries of the queue', async () => {
    const device = await startFromFixture(storageFormat1);

    expect(device.getBusinessStore().listQueuedChanges()).toMatchObject([
      { id: 'failed', error: { code: 'invalid_field' } },
      { id: 'pending', error: undefined },
    ]);
  });

  test('restores the checkpoint', async () => {
    const device = await startFromFixture(storageFormat1);

    expect(device.getBusinessStore().getCursor()).toBe('cursor-7');
    expect(device.getState()).toMatchObject({
      hasCompletedFirstSync: true,
      lastSyncAt: '2027-03-09T10:00:00.000Z',
    });
  });
});

test('refuses a format version from a newer release', async () => {
  const start = startFromFixture({ ...storageFormat1, 'holadia:formatVersion': 2 });

  await expect(start).rejects.toThrow('stored format version must be 1, got 2');
});
