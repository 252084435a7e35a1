// Gives each test file its own database, and each test empty tables and a running server.
import { test as baseTest } from 'vitest';

import {
  createDatabaseIfMissing,
  dropDatabase,
  generateTestDatabaseUrl,
} from '../../dev/postgres.js';
import { closeDatabase, openDatabase } from '../../src/db/database.js';
import { runMigrations } from '../../src/db/migrations.js';
import { accounts, rateLimits, signInCodes } from '../../src/db/schema.js';
import { createLogger } from '../../src/logger.js';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer.js';

interface Fixtures {
  databaseUrl: string;
  startServer: (options?: TestServerOptions) => Promise<TestServer>;
  server: TestServer;
}

export const test = baseTest.extend<Fixtures>({
  databaseUrl: [
    async ({}, use) => {
      const databaseUrl = generateTestDatabaseUrl();
      await createDatabaseIfMissing(databaseUrl);
      await runMigrations(databaseUrl);
      await use(databaseUrl);
      await dropDatabase(databaseUrl);
    },
    { scope: 'file' },
  ],

  startServer: async ({ databaseUrl }, use) => {
    const servers: TestServer[] = [];
    await use(async (options) => {
      const server = await startTestServer(databaseUrl, options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.close()));
    await deleteAllRows(databaseUrl);
  },

  server: async ({ startServer }, use) => {
    await use(await startServer());
  },
});

async function deleteAllRows(databaseUrl: string): Promise<void> {
  const database = openDatabase(databaseUrl, createLogger('silent'));
  for (const table of [accounts, signInCodes, rateLimits]) {
    await database.delete(table);
  }
  await closeDatabase(database);
}
