import { createRandom } from 'frontend/test/random';
import { restartDevice, signInDevice, startTestDevice } from 'frontend/test/testDevice';

import { getSession } from '../lib/accounts';
import { createFaultyApi } from './faultyApi';
import { createNodeServices } from './nodeServices';
import { buildCorrections, pickEdits } from './userEdits';

const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_SKEWS_MS = [-DAY_MS, 0, DAY_MS];
// A save and its sync take fewer storage writes than this.
const MAX_WRITES_BEFORE_CRASH = 12;

export const isInjectedStorageError = (error) => error.message.startsWith('write of key');

/** Starts the app's real store and sync engine for `account`. Each function in `steps` is one schedule step. */
export async function startSimulatedPhone({ apiUrl, account, random, oracle, countEvent, observePush }) {
  const nodeServices = createNodeServices(apiUrl);
  // Requests depend on I/O timing, so their faults draw from a generator that the steps do not share.
  const networkRandom = createRandom(random.pickInteger(0, 2 ** 30));
  const api = createFaultyApi(nodeServices.api, { random: networkRandom, oracle, countEvent, observePush });
  let clockSkewMs = random.pickItem(CLOCK_SKEWS_MS);
  const services = { ...nodeServices, api, clock: { getTime: () => Date.now() + clockSkewMs } };
  await signInDevice(services, getSession(account));
  let device = await startTestDevice(services);

  /** A save that storage refuses is reported to the user, so the oracle expects none of its edits. */
  async function saveEdits(edits) {
    const visibleRecords = edits.map(({ entity, payload }) => device.getRecord(entity, payload.id));
    try {
      await device.saveEdits(edits);
    } catch (error) {
      if (!isInjectedStorageError(error)) {
        throw error;
      }
      countEvent('interrupted saves');
      return;
    }
    edits.forEach((edit, index) => oracle.recordSavedEdit(edit, visibleRecords[index]));
    countEvent('saved edits', edits.length);
  }

  const saveRandomEdits = () => saveEdits(pickEdits(random, device.listRecords('contact')));
  const saveCorrections = () => saveEdits(buildCorrections(device.listRecords('contact')));
  const syncNow = () => device.syncNow();
  const connectNetwork = () => services.network.setConnected(true);

  function disconnectNetwork() {
    services.network.setConnected(false);
    countEvent('disconnections');
  }

  function changeClock() {
    clockSkewMs = random.pickItem(CLOCK_SKEWS_MS.filter((skewMs) => skewMs !== clockSkewMs));
    countEvent('clock changes');
  }

  async function crashApp() {
    services.keyValueStorage.failWrites({ afterWriteCount: random.pickInteger(0, MAX_WRITES_BEFORE_CRASH) });
    await saveRandomEdits();
    await syncNow();
    device = await restartDevice(device);
    countEvent('app restarts');
  }

  return {
    steps: [
      ...Array(8).fill(saveRandomEdits),
      ...Array(3).fill(syncNow),
      ...Array(3).fill(crashApp),
      connectNetwork,
      connectNetwork,
      disconnectNetwork,
      changeClock,
      saveCorrections,
    ],
    getDevice: () => device,

    async recoverFromFaults() {
      api.stopFaults();
      await saveCorrections();
      connectNetwork();
      await syncNow();
    },
  };
}
