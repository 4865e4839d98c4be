import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 60_000;

/** Polls `getValue` and returns its first truthy result. `description` completes the timeout message. */
export async function waitUntil(description, getValue) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
}
