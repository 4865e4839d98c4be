import { useState } from 'react';

import { splitIntoBatches } from '../../domain/import/batches';
import { IMPORT_BATCH_SIZE } from '../../domain/import/importLimits';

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
    for (const batch of splitIntoBatches(items, IMPORT_BATCH_SIZE)) {
      setProgress({ doneCount, totalCount: items.length });
      await yieldToEventLoop();
      await processBatch(batch);
      doneCount += batch.length;
    }
    setProgress(NO_PROGRESS);
  }

  return { progress, processInBatches };
}
