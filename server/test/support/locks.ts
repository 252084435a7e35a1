// Suspends a request inside its transaction, to test what happens to it meanwhile.
import { sql } from 'drizzle-orm';
import { Client } from 'pg';
import { vi } from 'vitest';

import type { Database } from '../../src/db/database.js';

/** Returns a client whose open transaction locks every account row. */
export async function lockAccounts(databaseUrl: string): Promise<Client> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query('BEGIN; SELECT FROM accounts FOR NO KEY UPDATE');
  return client;
}

export async function waitForBlockedQuery(database: Database): Promise<void> {
  await vi.waitUntil(
    async () => {
      const { rowCount } = await database.execute(
        sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      return rowCount === 1;
    },
    { timeout: 10_000 },
  );
}
