import { parseArgs } from 'node:util';

import { readPositiveInteger } from '../lib/options';
import { runScript } from '../lib/runScript';
import { startTestBackend } from '../lib/testBackend';
import { runSimulation } from './simulation';

const SCHEDULES_PER_ROUND = 10;
const OPTIONS = {
  count: { type: 'string', default: '1000' },
  'first-seed': { type: 'string', default: '1' },
};

async function runSchedules() {
  const { values } = parseArgs({ options: OPTIONS });
  const firstSeed = readPositiveInteger(values, 'first-seed');
  const allSeeds = Array.from(
    { length: readPositiveInteger(values, 'count') },
    (_, index) => firstSeed + index,
  );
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
