import { setTimeout as sleep } from 'node:timers/promises';

const MAX_PUSHES_BEFORE_KILL = 100;
const MAX_KILL_DELAY_MS = 10;

/** After `scheduleKill`, kills the server with SIGKILL a few milliseconds into a random push, and starts it again. */
export function createServerKiller({ backend, random, countEvent }) {
  let remainingPushCount = Infinity;
  let activePushCount = 0;
  let restartPromise = null;

  async function killServer() {
    await sleep(random.pickInteger(0, MAX_KILL_DELAY_MS));
    countEvent('server kills');
    countEvent('pushes in flight at a kill', activePushCount);
    await backend.restartServer('SIGKILL');
  }

  return {
    scheduleKill() {
      remainingPushCount = random.pickInteger(1, MAX_PUSHES_BEFORE_KILL);
    },

    /** Resolves when the server is running. */
    async cancelKill() {
      remainingPushCount = Infinity;
      await restartPromise;
    },

    observePush(responsePromise) {
      activePushCount += 1;
      remainingPushCount -= 1;
      if (remainingPushCount === 0) {
        restartPromise = killServer();
      }
      return responsePromise.finally(() => {
        activePushCount -= 1;
      });
    },
  };
}
