// Creates and drops databases on a running PostgreSQL, for development, tests and the benchmark.
import { randomBytes } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

const DEFAULT_POSTGRES_URL = 'postgres://postgres:postgres@127.0.0.1:5432/';
const DEFAULT_DATABASE_NAME = 'loafwright_dev';
const CONNECTION_TIMEOUT_MS = 5000;

export function getDevDatabaseUrl(): string {
  const url = process.env.DATABASE_URL ?? DEFAULT_POSTGRES_URL;
  return getDatabaseName(url) ? url : replaceDatabaseName(url, DEFAULT_DATABASE_NAME);
}

/** Returns the dev database's URL with a new, random database name. */
export function generateTestDatabaseUrl(): string {
  const databaseName = `loafwright_test_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(getDevDatabaseUrl(), databaseName);
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  await runAsAdministrator(async (client) => {
    // Serializes dev servers that start at the same time.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [databaseName]);
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0`);
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = escapeIdentifier(getDatabaseName(databaseUrl));
  await runAsAdministrator((client) =>
    client.query(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`),
  );
}

/** Connects to a built-in database, and never to the one that DATABASE_URL names. */
export async function runAsAdministrator(
  operation: (client: Client) => Promise<unknown>,
): Promise<void> {
  const devDatabaseUrl = getDevDatabaseUrl();
  const databaseName = getDatabaseName(devDatabaseUrl) === 'postgres' ? 'template1' : 'postgres';
  const client = new Client({
    connectionString: replaceDatabaseName(devDatabaseUrl, databaseName),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await operation(client);
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}
