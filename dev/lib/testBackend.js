import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { createScratchDatabase } from './database';
import { OUTPUT_DIRECTORY } from './paths';
import { findFreePort, LOOPBACK_HOST } from './ports';
import { stopProcess } from './processes';
import { buildServer, startServer } from './server';
import { saveSignInCode } from './signInCodes';
import { startSmtpSink } from './smtpSink';

async function startComponents(cleanups, allowedOrigins) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'holadia-'));
  cleanups.push(() => rm(directory, { recursive: true }));

  const database = await createScratchDatabase();
  cleanups.push(database.drop);

  const codeDirectory = path.join(directory, 'codes');
  const smtpSink = await startSmtpSink((message) => saveSignInCode(codeDirectory, message));
  cleanups.push(smtpSink.stop);

  const serverOptions = {
    executablePath: await buildServer(directory),
    logPath: path.join(OUTPUT_DIRECTORY, 'logs', `${database.name}.log`),
    host: LOOPBACK_HOST,
    port: await findFreePort(),
    databaseUrl: database.url,
    jwtSecret: randomBytes(32).toString('hex'),
    smtpPort: smtpSink.port,
    uploadDirectory: path.join(directory, 'uploads'),
    allowedOrigins,
    // Tests take the role of the reverse proxy; see buildForwardedHeaders.
    trustedProxies: [`${LOOPBACK_HOST}/32`],
  };
  let server = await startServer(serverOptions);
  cleanups.push(() => stopProcess(server));

  async function restartServer(signal) {
    await stopProcess(server, signal);
    server = await startServer(serverOptions);
  }

  const apiUrl = `http://${LOOPBACK_HOST}:${serverOptions.port}`;
  return { apiUrl, codeDirectory, serverOptions, restartServer };
}

/** Starts the real server on a free port, with a scratch database and an SMTP sink. `stop` removes all three. */
export async function startTestBackend({ allowedOrigins } = {}) {
  const cleanups = [];
  async function stop() {
    for (const cleanup of cleanups.toReversed()) {
      await cleanup();
    }
  }

  try {
    return { ...(await startComponents(cleanups, allowedOrigins)), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
