import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from './connection';

export async function openExpoSqliteConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync('loafwright.db');
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        // After a failed statement, finalizeAsync rejects too and would hide the original error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
