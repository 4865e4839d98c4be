import { existsSync } from 'node:fs';
import path from 'node:path';

import { SetupError } from '../lib/SetupError';

const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or else the first Chromium on PATH. Playwright's own browsers are never downloaded. */
export function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
