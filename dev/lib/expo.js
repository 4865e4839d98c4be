import { DEV_DIRECTORY } from './paths';
import { startProcess } from './processes';

/** Runs the Expo CLI on the preview project. It needs no Expo account or internet access unless EXPO_OFFLINE=0. */
export function startExpo(args, { env, ...options } = {}) {
  return startProcess(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: DEV_DIRECTORY,
    env: { EXPO_OFFLINE: '1', ...process.env, ...env },
    ...options,
  });
}
