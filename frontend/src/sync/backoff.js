const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** The delay doubles with `attemptIndex`; `jitter`, from 0 to 1, selects from its upper half. */
export function computeRetryDelayMs(attemptIndex, jitter) {
  const fullDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** attemptIndex, MAX_DELAY_MS);
  return Math.round((fullDelayMs * (1 + jitter)) / 2);
}

/** Returns a timer that calls `retry` after a delay that grows until `reset` is called. */
export function createRetryTimer(retry) {
  let attemptIndex = 0;
  let timeoutId;

  return {
    schedule() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(retry, computeRetryDelayMs(attemptIndex, Math.random()));
      attemptIndex += 1;
    },

    reset() {
      clearTimeout(timeoutId);
      attemptIndex = 0;
    },
  };
}
