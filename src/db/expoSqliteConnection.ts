import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqliteConnection } from './connection';

/** A statement with more parameters holds a variable number of rows or ids, and rarely repeats. */
const MAX_CACHED_PARAMETER_COUNT = 20;

export async function openExpoSqliteConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync('loafwright.db');
  // Preparing and finalizing are asynchronous native calls, which a cached statement saves.
  const statementsBySql = new Map<string, SQLiteStatement>();

  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, parameters) {
      const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
      statementsBySql.delete(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        const rows = await result.getAllAsync();
        if (parameters.length <= MAX_CACHED_PARAMETER_COUNT) statementsBySql.set(sql, statement);
        return rows;
      } finally {
        // After a failed statement, finalizeAsync rejects too and would hide the original error.
        if (!statementsBySql.has(sql)) await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
