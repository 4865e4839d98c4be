import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import net from 'node:net';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { createScratchDatabase } from '../lib/database';
import { bindServer, closeServer, findFreePort, LOOPBACK_HOST } from '../lib/ports';

async function runDev(variables) {
  const env = {
    ...process.env,
    API_PORT: await findFreePort(),
    EXPO_PORT: await findFreePort(),
    ...variables,
  };
  return promisify(execFile)(process.execPath, ['--import', 'tsx', require.resolve('./runDev')], { env });
}

test('names the variable to set when a port is in use', async (t) => {
  const server = net.createServer();
  const port = await bindServer(server, { host: LOOPBACK_HOST });
  t.after(() => closeServer(server));

  await assert.rejects(runDev({ API_PORT: port }), {
    stderr: `Port ${port} is in use. Stop its process, or set API_PORT to a free port.\n`,
  });
});

test('rejects a port that is not a number', async () => {
  await assert.rejects(runDev({ EXPO_PORT: 'web' }), {
    stderr: 'EXPO_PORT must be from 1 to 65535, got "web".\n',
  });
});

test('rejects a DATABASE_URL without a database name', async () => {
  await assert.rejects(runDev({ DATABASE_URL: 'postgres://localhost' }), {
    stderr: /^DATABASE_URL must be a URL with a database name.*\n$/,
  });
});

test('prints one line when PostgreSQL is not running', async () => {
  const databaseUrl = `postgres://${LOOPBACK_HOST}:${await findFreePort()}/holadia_dev`;

  await assert.rejects(runDev({ DATABASE_URL: databaseUrl }), {
    stderr: /^Cannot use PostgreSQL .* Start it.*\n$/,
  });
});

test('prints one line when Go is not installed', async (t) => {
  const database = await createScratchDatabase();
  t.after(database.drop);

  await assert.rejects(runDev({ DATABASE_URL: database.url, PATH: '' }), {
    stderr: /^Go is not on PATH.*\n$/,
  });
});
