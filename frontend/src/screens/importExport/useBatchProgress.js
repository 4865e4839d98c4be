import { useState } from 'react';

import { splitIntoBatches } from '../../domain/import/batches';

const BATCH_SIZE = 1000;
const NO_PROGRESS = { doneCount: 0, totalCount: 0 };

/** Lets React draw pending state before the next stretch of synchronous work. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns `processInBatches(items, processBatch)`, and its `progress` as `{doneCount, totalCount}`. */
export function useBatchProgress() {
  const [progress, setProgress] = useState(NO_PROGRESS);

  async function processInBatches(items, processBatch) {
    let doneCount = 0;
    for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
      setProgress({ doneCount, totalCount: items.length });
      await yieldToEventLoop();
      await processBatch(batch);
      doneCount += batch.length;
    }
    setProgress(NO_PROGRESS);
  }

  return { progress, processInBatches };
}
