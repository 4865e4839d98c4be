import { buildContact } from '../../test/factories';
import { flushSync, OWNER_EMAIL, startSyncScenario } from '../../test/syncScenario';
import { restartDevice } from '../../test/testDevice';
import { buildCreate, buildUpdate } from '../domain/edits';
import { ApiError } from '../services/api/ApiError';

const buildContacts = (length, fields) => Array.from({ length }, () => buildContact(fields));
const createContacts = (device, contacts) =>
  device.saveEdits(contacts.map((contact) => buildCreate('contact', contact)));
const listNames = (contacts) => contacts.map((contact) => contact.name).sort();

beforeEach(() => jest.useFakeTimers());

describe('first sync', () => {
  /** Signs in on a new device that receives one page of 4 out of 12 records. */
  async function startInterruptedSync() {
    const scenario = await startSyncScenario({ records: { contact: buildContacts(10) }, pageSize: 4 });
    const device = await scenario.addSignedOutDevice();
    const { pullChanges } = device.services.api;
    const pullSpy = jest.spyOn(device.services.api, 'pullChanges');
    pullSpy.mockImplementationOnce(pullChanges).mockRejectedValue(new ApiError({ code: 'network' }));
    await scenario.signInWithCode(device, OWNER_EMAIL);
    pullSpy.mockRestore();
    return device;
  }

  test('reports progress and stays incomplete until the last page', async () => {
    const device = await startInterruptedSync();

    expect(device.getState()).toMatchObject({
      hasCompletedFirstSync: false,
      firstSyncRecordCount: 4,
      lastSyncAt: null,
    });
  });

  test('resumes after a restart without pulling a record twice', async () => {
    const device = await restartDevice(await startInterruptedSync());

    expect(device.getState()).toMatchObject({ hasCompletedFirstSync: true, firstSyncRecordCount: 12 });
    expect(device.listRecords('contact')).toHaveLength(10);
  });
});

describe('batches', () => {
  test('drains a queue of more than 500 changes after a restart', async () => {
    const { device, listServerRecords } = await startSyncScenario();
    device.services.network.setConnected(false);
    await createContacts(device, buildContacts(1201));
    const pushSpy = jest.spyOn(device.services.api, 'pushChanges');
    await restartDevice(device);

    device.services.network.setConnected(true);
    await flushSync();

    expect(pushSpy.mock.calls.map(([, request]) => request.changes.length)).toEqual([500, 500, 201]);
    expect(listServerRecords('contact')).toHaveLength(1201);
  });

  test('splits 300 changes that exceed 4 MB together', async () => {
    const { device, listServerRecords } = await startSyncScenario();

    await createContacts(device, buildContacts(300, { notes: '語'.repeat(5000) }));
    await flushSync();

    expect(listServerRecords('contact')).toHaveLength(300);
  });
});

describe('full pull', () => {
  async function startAfterRestore() {
    const scenario = await startSyncScenario({
      records: { contact: [buildContact({ name: 'In backup' })] },
      pageSize: 2,
    });
    const restoreBackup = scenario.server.createBackup(scenario.ownerSession);
    await createContacts(scenario.device, [buildContact({ name: 'After backup' })]);
    await flushSync();
    scenario.device.services.network.setConnected(false);
    restoreBackup();
    return scenario;
  }

  test('matches a restored server and keeps the queue', async () => {
    const { device, listServerRecords } = await startAfterRestore();
    await createContacts(device, [buildContact({ name: 'Queued' })]);

    device.services.network.setConnected(true);
    await flushSync();

    expect(listNames(device.listRecords('contact'))).toEqual(['In backup', 'Queued']);
    expect(listNames(listServerRecords('contact'))).toEqual(['In backup', 'Queued']);
  });

  test('keeps records visible while it runs', async () => {
    const { device } = await startAfterRestore();
    const contactCounts = new Set();
    device.getBusinessStore().subscribe(() => contactCounts.add(device.listRecords('contact').length));

    device.services.network.setConnected(true);
    await flushSync();

    expect([...contactCounts]).toEqual([2, 1]);
  });

  test('replaces an unreadable record partition and keeps the queue', async () => {
    const ana = buildContact({ name: 'Ana' });
    const { device } = await startSyncScenario({
      records: { contact: [ana, buildContact({ name: 'Bea' })] },
    });
    const { keyValueStorage, network } = device.services;
    network.setConnected(false);
    await device.saveEdits([buildUpdate('contact', ana.id, { name: 'Anita' })]);
    const partitionKey = (await keyValueStorage.getAllKeys()).find((key) => key.includes('records:contact'));
    await keyValueStorage.setItem(partitionKey, '[{"entity":');
    const restartedDevice = await restartDevice(device);

    network.setConnected(true);
    await flushSync();

    expect(listNames(restartedDevice.listRecords('contact'))).toEqual(['Anita', 'Bea']);
  });
});
