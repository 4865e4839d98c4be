import { parseArgs } from 'node:util';

import { runScript } from '../lib/runScript';
import { SetupError } from '../lib/SetupError';
import { startTestBackend } from '../lib/testBackend';
import { runSimulation } from './simulation';

const SCHEDULES_PER_ROUND = 10;
const OPTIONS = {
  count: { type: 'string', default: '1000' },
  'first-seed': { type: 'string', default: '1' },
};

function readPositiveInteger(optionName) {
  const text = parseArgs({ options: OPTIONS }).values[optionName];
  if (!/^[1-9]\d*$/.test(text)) {
    throw new SetupError(`--${optionName} must be an integer >= 1, got ${text}`);
  }
  return Number(text);
}

async function runSchedules() {
  const firstSeed = readPositiveInteger('first-seed');
  const allSeeds = Array.from({ length: readPositiveInteger('count') }, (_, index) => firstSeed + index);
  const eventCounts = {};
  function countEvent(name, count = 1) {
    eventCounts[name] = (eventCounts[name] ?? 0) + count;
  }

  const backend = await startTestBackend();
  try {
    for (let startIndex = 0; startIndex < allSeeds.length; startIndex += SCHEDULES_PER_ROUND) {
      const seeds = allSeeds.slice(startIndex, startIndex + SCHEDULES_PER_ROUND);
      await runSimulation({ backend, seeds, shouldKillServer: true, countEvent });
      console.log(`${startIndex + seeds.length} of ${allSeeds.length} schedules passed`);
    }
  } finally {
    await backend.stop();
  }
  console.table(eventCounts);
}

runScript(runSchedules);
