import { randomBytes } from 'node:crypto';
import os from 'node:os';

import { Client, defaults, escapeIdentifier } from 'pg';

import { SetupError } from './SetupError';

const MAINTENANCE_DATABASE = 'postgres';
const DEFAULT_TEST_DATABASE_URL = `postgres://localhost:5432/${MAINTENANCE_DATABASE}?sslmode=disable`;

// pgx defaults to the operating system user. pg defaults to $USER, which containers often leave unset.
defaults.user = os.userInfo().username;

async function runQuery(databaseUrl, text, values) {
  const client = new Client({ connectionString: databaseUrl });
  try {
    await client.connect();
  } catch (error) {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL=postgres://user:password@host:5432/holadia_dev.',
      { cause: error },
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl) {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE);
  const { rowCount } = await runQuery(maintenanceUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await runQuery(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

/** Creates an empty database on the PostgreSQL server that the Go tests also use. */
export async function createScratchDatabase() {
  const serverUrl = process.env.TEST_DATABASE_URL || process.env.DATABASE_URL || DEFAULT_TEST_DATABASE_URL;
  const maintenanceUrl = replaceDatabaseName(serverUrl, MAINTENANCE_DATABASE);
  const name = `holadia_scratch_${randomBytes(6).toString('hex')}`;
  await runQuery(maintenanceUrl, `CREATE DATABASE ${name}`);
  return {
    name,
    url: replaceDatabaseName(serverUrl, name),
    drop: () => runQuery(maintenanceUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
