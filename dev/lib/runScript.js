import os from 'node:os';

import { SetupError } from './SetupError';

const SIGNAL_EXIT_CODE_BASE = 128;

/** Runs a script's `main`. A failure or a signal exits the process, which terminates its child processes. */
export function runScript(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => process.exit(SIGNAL_EXIT_CODE_BASE + os.constants.signals[signal]));
  }
  main().catch((error) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
