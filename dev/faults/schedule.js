import assert from 'node:assert/strict';

import { createRandom } from 'frontend/test/random';

import { addCoOwner, createOwner, pullRecords } from '../lib/accounts';
import { createOracle, TRACKED_ENTITIES } from './oracle';
import { startSimulatedPhone } from './simulatedPhone';

const STEP_COUNT = 30;

const sortById = (records) => records.toSorted((left, right) => left.id.localeCompare(right.id));

/** Reads the server's records without any of the app's code. */
async function pullServerRecords(account) {
  const recordLists = await Promise.all(TRACKED_ENTITIES.map((entity) => pullRecords(account, entity)));
  return recordLists.flat();
}

function assertConverged(device, serverRecords) {
  assert.deepEqual(device.getBusinessStore().listQueuedChanges(), []);
  assert.deepEqual(sortById(TRACKED_ENTITIES.flatMap(device.listRecords)), sortById(serverRecords));
}

/** Creates a business with three phones: two of its owner and one of a co-owner. */
export async function prepareSchedule({ backend, seed, countEvent, observePush }) {
  const random = createRandom(seed);
  const oracle = createOracle();
  const owner = await createOwner(backend);
  const coOwner = await addCoOwner(backend, owner);
  const phones = [];
  for (const account of [owner, owner, coOwner]) {
    phones.push(
      await startSimulatedPhone({ apiUrl: backend.apiUrl, account, random, oracle, countEvent, observePush }),
    );
  }

  return {
    seed,

    async runSteps() {
      for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
        const runStep = random.pickItem(random.pickItem(phones).steps);
        await runStep();
      }
    },

    async verifyOutcome() {
      await Promise.all(phones.map((phone) => phone.recoverFromFaults()));
      await Promise.all(phones.map((phone) => phone.getDevice().syncNow()));
      const serverRecords = await pullServerRecords(owner);
      phones.forEach((phone) => assertConverged(phone.getDevice(), serverRecords));
      oracle.assertRecords(serverRecords);
    },

    stop: () => Promise.all(phones.map((phone) => phone.getDevice().stop())),
  };
}
