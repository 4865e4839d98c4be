import assert from 'node:assert/strict';

import { createRandom } from 'frontend/test/random';

import { prepareSchedule } from './schedule';
import { createServerKiller } from './serverKiller';
import { isInjectedStorageError } from './simulatedPhone';

/** Runs `simulate`, and fails when the sync engine logs an error that the simulation did not inject. */
async function runWithoutUnexpectedWarnings(simulate) {
  const originalWarn = console.warn;
  const loggedErrors = [];
  console.warn = (_message, error) => loggedErrors.push(error);
  try {
    await simulate();
  } finally {
    console.warn = originalWarn;
  }
  assert.deepEqual(
    loggedErrors.filter((error) => !isInjectedStorageError(error)),
    [],
  );
}

/**
 * Runs one schedule per seed, all at once, and rejects with the seed of a schedule that fails.
 * `countEvent(name, count = 1)` is called for each save and each injected fault.
 */
export async function runSimulation({ backend, seeds, shouldKillServer, countEvent }) {
  const serverKiller = createServerKiller({ backend, random: createRandom(seeds[0]), countEvent });
  const { observePush } = serverKiller;
  const schedules = await Promise.all(
    seeds.map((seed) => prepareSchedule({ backend, seed, countEvent, observePush })),
  );

  async function verifySchedule(schedule) {
    try {
      await schedule.verifyOutcome();
    } catch (error) {
      throw new Error(`schedule with seed ${schedule.seed} failed`, { cause: error });
    }
  }

  try {
    await runWithoutUnexpectedWarnings(async () => {
      if (shouldKillServer) {
        serverKiller.scheduleKill();
      }
      await Promise.all(schedules.map((schedule) => schedule.runSteps()));
      await serverKiller.cancelKill();
      await Promise.all(schedules.map(verifySchedule));
    });
  } finally {
    await Promise.all(schedules.map((schedule) => schedule.stop()));
  }
}
