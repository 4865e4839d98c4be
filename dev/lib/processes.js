import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Spawns a child process that is terminated when this process exits. */
export function startProcess(command, args, options) {
  const child = spawn(command, args, { stdio: 'inherit', ...options });
  const killChild = () => child.kill();
  process.once('exit', killChild);
  child.once('exit', () => process.off('exit', killChild));
  return child;
}

export function hasExited(child) {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(child, signal = 'SIGTERM') {
  if (!hasExited(child)) {
    child.kill(signal);
    await once(child, 'exit');
  }
}

export async function waitForSuccess(child) {
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`"${child.spawnargs.join(' ')}" exited with ${exitCode ?? signal}`);
  }
}
