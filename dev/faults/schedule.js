import assert from 'node:assert/strict';

import { createRandom } from 'frontend/test/random';

import { addCoOwner, createOwner } from '../lib/accounts';
import { createLedger, TRACKED_ENTITIES } from './ledger';
import { startSimulatedPhone } from './simulatedPhone';

const STEP_COUNT = 30;

const sortById = (records) => records.toSorted((left, right) => left.id.localeCompare(right.id));

/** Reads the server's records without any of the app's code. */
async function pullServerRecords(account) {
  const { changes } = await account.api.pullChanges();
  return changes
    .filter(({ entity, op }) => TRACKED_ENTITIES.includes(entity) && op === 'upsert')
    .map(({ payload, editedAt, editedBy }) => ({ ...payload, editedAt, editedBy }));
}

function assertConverged(device, serverRecords) {
  assert.deepEqual(device.getBusinessStore().listQueuedChanges(), []);
  assert.deepEqual(sortById(TRACKED_ENTITIES.flatMap(device.listRecords)), sortById(serverRecords));
}

/** Creates a business with three phones: two of its owner and one of a co-owner. */
export async function prepareSchedule({ backend, seed, countEvent, observePush }) {
  const random = createRandom(seed);
  const ledger = createLedger();
  const owner = await createOwner(backend);
  const coOwner = await addCoOwner(backend, owner);
  const phones = [];
  for (const account of [owner, owner, coOwner]) {
    phones.push(
      await startSimulatedPhone({ apiUrl: backend.apiUrl, account, random, ledger, countEvent, observePush }),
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
      ledger.assertRecords(serverRecords);
    },

    stop: () => Promise.all(phones.map((phone) => phone.getDevice().stop())),
  };
}
