import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { OUTPUT_DIRECTORY } from '../lib/paths';
import { test as browserTest } from './fixtures';

export { expect } from './fixtures';

const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY || path.join(OUTPUT_DIRECTORY, 'screenshots');
const FRAME_INTERVAL_MS = 250;
const MAX_FRAME_COUNT = 8;

/** Returns the first frame that equals the one before it, or the last frame of an endless animation. */
async function takeStableScreenshot(page) {
  let previousFrame;
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot();
    if (previousFrame?.equals(frame)) {
      break;
    }
    previousFrame = frame;
  }
  return previousFrame;
}

export const test = browserTest.extend({
  /** `captureScreen(page, name)` writes <feature>/<name>.<project>.png once the page stops changing. */
  captureScreen: ({ viewport }, provide, testInfo) =>
    provide(async (page, name) => {
      const [featureName] = path.basename(testInfo.file).split('.');
      const featureDirectory = path.join(SCREENSHOT_DIRECTORY, featureName);
      await mkdir(featureDirectory, { recursive: true });
      // A phone has no hover state.
      await page.mouse.move(viewport.width / 2, 0);
      const pngBytes = await takeStableScreenshot(page);
      await writeFile(path.join(featureDirectory, `${name}.${testInfo.project.name}.png`), pngBytes);
    }),
});
