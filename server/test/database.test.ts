import { escapeIdentifier } from 'pg';
import { describe, expect, onTestFinished, vi } from 'vitest';

import {
  createDatabaseIfMissing,
  dropDatabase,
  generateTestDatabaseUrl,
  getDatabaseName,
  runAsAdministrator,
} from '../dev/postgres.js';
import { runInTransaction } from '../src/db/database.js';
import { runMigrations } from '../src/db/migrations.js';
import { test } from './support/fixtures.js';
import { expectError } from './support/responses.js';
import { signIn } from './support/signIn.js';

/** Ends the database's connections with the error that a PostgreSQL restart sends. */
async function terminateConnections(databaseUrl: string): Promise<void> {
  await runAsAdministrator((client) =>
    client.query(
      'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
      [getDatabaseName(databaseUrl)],
    ),
  );
}

async function setConnectionsAllowed(databaseUrl: string, isAllowed: boolean): Promise<void> {
  const identifier = escapeIdentifier(getDatabaseName(databaseUrl));
  await runAsAdministrator((client) =>
    client.query(`ALTER DATABASE ${identifier} ALLOW_CONNECTIONS ${String(isAllowed)}`),
  );
}

describe('database restart', () => {
  test('fails the health check while connections are refused', async ({ server, databaseUrl }) => {
    await setConnectionsAllowed(databaseUrl, false);

    const response = await server.api.http.get('/health');
    await setConnectionsAllowed(databaseUrl, true);

    expectError(response, 503, 'database_unavailable');
  });

  test('replaces terminated idle connections', async ({ server, databaseUrl }) => {
    const { token } = await signIn(server);

    await terminateConnections(databaseUrl);

    await server.api.uploadBackup(token, 0, { formatVersion: 1 }).expect(200);
  });

  test('recovers from a connection terminated in a transaction', async ({
    server,
    databaseUrl,
  }) => {
    const result = runInTransaction(server.database, () => terminateConnections(databaseUrl));
    await expect(result).rejects.toThrow();

    await server.api.http.get('/health').expect(200);
  });

  test('releases the pool client when BEGIN fails', async ({ server }) => {
    const pool = server.database.$client;
    pool.once('acquire', (client) => {
      vi.spyOn(client, 'query').mockRejectedValueOnce(new Error('connection terminated'));
    });

    await expect(runInTransaction(server.database, () => Promise.resolve())).rejects.toThrow();

    expect(pool.idleCount).toBe(pool.totalCount);
  });
});

describe('runMigrations', () => {
  test('succeeds for concurrent callers on an empty database', async () => {
    const databaseUrl = generateTestDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    const migrationRuns = Array.from({ length: 3 }, () => runMigrations(databaseUrl));

    await expect(Promise.all(migrationRuns)).resolves.toHaveLength(3);
  });
});
