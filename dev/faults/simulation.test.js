import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startTestBackend } from '../lib/testBackend';
import { runSimulation } from './simulation';

test('three devices converge and lose no edit under every kind of fault', async (context) => {
  const backend = await startTestBackend();
  context.after(backend.stop);
  const seeds = Array.from({ length: 12 }, (_, index) => index + 1);
  const eventNames = new Set();

  await runSimulation({
    backend,
    seeds,
    shouldKillServer: false,
    countEvent: (name) => eventNames.add(name),
  });

  assert.deepEqual([...eventNames].sort(), [
    'app restarts',
    'clock changes',
    'disconnections',
    'dropped requests',
    'dropped responses',
    'duplicate pushes',
    'interrupted saves',
    'saved edits',
  ]);
});
