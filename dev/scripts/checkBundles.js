/** Exports the iOS and Android production bundles, and fails if either contains development or test code. */
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { startExpo } from '../lib/expo';
import { FRONTEND_DIRECTORY, OUTPUT_DIRECTORY } from '../lib/paths';
import { waitForSuccess } from '../lib/processes';
import { runScript } from '../lib/runScript';

const PLATFORMS = ['ios', 'android'];
const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'bundles');

// Source map paths start at the repository root.
const ENTRY_POINT = '/frontend/index.js';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|frontend\/test|node_modules\/react-native-web)\//;

// The Hermes compiler rejects syntax that a phone cannot run. It has no Linux Arm build.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

async function listBundledSources(platform) {
  const bundleDirectory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  const mapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
  const sourceMaps = await Promise.all(mapNames.map((name) => readFile(path.join(bundleDirectory, name))));
  return sourceMaps.flatMap((sourceMap) => JSON.parse(sourceMap).sources);
}

async function checkBundle(platform) {
  const sources = await listBundledSources(platform);
  if (!sources.includes(ENTRY_POINT)) {
    throw new Error(`The ${platform} source map must list ${ENTRY_POINT}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle must not contain ${forbiddenSources.join(', ')}`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
}

async function main() {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const bytecodeArgs = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  const args = [
    'export',
    ...platformArgs,
    ...bytecodeArgs,
    '--source-maps',
    '--output-dir',
    EXPORT_DIRECTORY,
  ];
  const env = { EXPO_PUBLIC_API_URL: 'https://api.holadia.example' };
  await waitForSuccess(startExpo(args, { cwd: FRONTEND_DIRECTORY, env }));

  for (const platform of PLATFORMS) {
    await checkBundle(platform);
  }
}

runScript(main);
