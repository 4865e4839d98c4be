/** `npm run dev`: the Go server, an SMTP sink, the demo business and Expo. Settings: DATABASE_URL, API_PORT, EXPO_PORT. */
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DEMO_CO_OWNER_EMAIL, DEMO_OWNER_EMAIL, openDemoAccount } from '../demo/demoAccount';
import { startDemoSessionServer } from '../demo/demoSessionServer';
import { createDatabaseIfMissing } from '../lib/database';
import { startExpo } from '../lib/expo';
import { OUTPUT_DIRECTORY } from '../lib/paths';
import { isPortInUse, LOOPBACK_HOST } from '../lib/ports';
import { waitForSuccess } from '../lib/processes';
import { runScript } from '../lib/runScript';
import { buildServer, startServer } from '../lib/server';
import { SetupError } from '../lib/SetupError';
import { saveSignInCode } from '../lib/signInCodes';
import { startSmtpSink } from '../lib/smtpSink';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/holadia_dev?sslmode=disable';
const MAX_PORT = 65535;
const STATE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'development');
const CODE_DIRECTORY = path.join(STATE_DIRECTORY, 'codes');
const SERVER_LOG_PATH = path.join(STATE_DIRECTORY, 'server.log');

async function readPort(variableName, defaultPort) {
  const port = Number(process.env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new SetupError(
      `${variableName} must be from 1 to ${MAX_PORT}, got "${process.env[variableName]}".`,
    );
  }
  if (await isPortInUse(port)) {
    throw new SetupError(`Port ${port} is in use. Stop its process, or set ${variableName} to a free port.`);
  }
  return port;
}

/** The secret is generated once per clone, so that sessions survive a restart. */
async function loadJwtSecret() {
  const secretPath = path.join(STATE_DIRECTORY, 'jwt-secret');
  if (!existsSync(secretPath)) {
    await writeFile(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFile(secretPath, 'utf8');
}

async function handleEmail(message) {
  const { recipient, subject, code } = message;
  console.log(code ? `Sign-in code for ${recipient}: ${code}` : `Email to ${recipient}: ${subject}`);
  await saveSignInCode(CODE_DIRECTORY, message);
}

function printInstructions({ apiPort, expoPort }) {
  console.log(`
HolaDía
  Demo in a browser  http://localhost:${expoPort}/?demo
  Demo on a phone    Scan the QR code with Expo Go, then tap "Open demo" (iPhone: see docs/phone.md)
  Sign in            Any email at http://localhost:${expoPort}; the code is printed here
  Demo members       ${DEMO_OWNER_EMAIL} (owner), ${DEMO_CO_OWNER_EMAIL} (co-owner)
  Server             http://localhost:${apiPort}, log in ${SERVER_LOG_PATH}
Ctrl-C stops everything.
`);
}

async function rejectOnServerExit(server) {
  await once(server, 'exit');
  throw new SetupError(`The server exited. See ${SERVER_LOG_PATH}.`);
}

async function main() {
  const apiPort = await readPort('API_PORT', 8080);
  const expoPort = await readPort('EXPO_PORT', 8081);
  const allowedOrigins = ['localhost', LOOPBACK_HOST].map((host) => `http://${host}:${expoPort}`);
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  await createDatabaseIfMissing(databaseUrl);
  await mkdir(STATE_DIRECTORY, { recursive: true });

  console.log('Building the server…');
  const executablePath = await buildServer(STATE_DIRECTORY);
  const smtpSink = await startSmtpSink(handleEmail);
  const server = await startServer({
    executablePath,
    logPath: SERVER_LOG_PATH,
    port: apiPort,
    databaseUrl,
    jwtSecret: await loadJwtSecret(),
    smtpPort: smtpSink.port,
    uploadDirectory: path.join(STATE_DIRECTORY, 'uploads'),
    allowedOrigins,
  });

  const backend = { apiUrl: `http://${LOOPBACK_HOST}:${apiPort}`, codeDirectory: CODE_DIRECTORY };
  const openAccount = () => openDemoAccount(backend, path.join(STATE_DIRECTORY, 'demo-token'));
  await openAccount();
  const demoPort = await startDemoSessionServer({ openAccount, allowedOrigins });

  printInstructions({ apiPort, expoPort });
  const expo = startExpo(['start', '--port', String(expoPort)], {
    env: { EXPO_PUBLIC_API_PORT: apiPort, EXPO_PUBLIC_DEMO_PORT: demoPort },
  });
  // In a terminal, Expo reads Ctrl-C as a key and exits, so this process gets no SIGINT.
  await Promise.race([waitForSuccess(expo), rejectOnServerExit(server)]);
  process.exit();
}

runScript(main);
