import { randomBytes } from 'node:crypto';
import os from 'node:os';

import { Client, defaults, escapeIdentifier } from 'pg';

import { SetupError } from './SetupError';

const MAINTENANCE_DATABASE = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;
const EXAMPLE_URL = 'postgres://user:password@localhost:5432/holadia_dev';
const DEFAULT_TEST_DATABASE_URL = `postgres://localhost:5432/${MAINTENANCE_DATABASE}?sslmode=disable`;

// pgx defaults to the operating system user. pg defaults to $USER, which containers often leave unset.
defaults.user = os.userInfo().username;

async function runQuery(databaseUrl, text, values) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    const problem = `Cannot use PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}).`;
    const remedy = `Start it, or set DATABASE_URL=${EXAMPLE_URL} for a user who can create databases.`;
    throw new SetupError(`${problem} ${remedy}`, { cause: error });
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function parseDatabaseName(databaseUrl) {
  const name = URL.canParse(databaseUrl) && decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  if (!name) {
    throw new SetupError(`DATABASE_URL must be a URL with a database name, such as ${EXAMPLE_URL}.`);
  }
  return name;
}

export async function createDatabaseIfMissing(databaseUrl) {
  const name = parseDatabaseName(databaseUrl);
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
