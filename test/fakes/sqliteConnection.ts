import Sqlite from 'better-sqlite3';

import type { SqliteConnection } from '@/db/connection';

/** Real SQLite, in memory. */
export function createMemoryConnection(): SqliteConnection {
  const database = new Sqlite(':memory:');
  // expo-sqlite starts with foreign keys off, so the app has to turn them on itself.
  database.pragma('foreign_keys = OFF');
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async executeStatement(sql, parameters) {
      const statement = database.prepare<unknown[], unknown[]>(sql);
      if (statement.reader) return statement.raw().all(...parameters);
      statement.run(...parameters);
      return [];
    },
  };
}
