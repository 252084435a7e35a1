import { sql } from 'drizzle-orm';

import type { Transaction } from '../database';

/** Empties every table. The names come from SQLite, so a new table cannot be missed. */
export async function deleteAllRows(tx: Transaction): Promise<void> {
  const tables = await tx.values<[string]>(
    sql`SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'`,
  );
  for (const [tableName] of tables) {
    await tx.run(sql`DELETE FROM ${sql.identifier(tableName)}`);
  }
}

/** Rewrites the file, so that deleted rows cannot be recovered. It cannot run inside a transaction. */
export async function compactDatabase(tx: Transaction): Promise<void> {
  await tx.run(sql`VACUUM`);
  await tx.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
