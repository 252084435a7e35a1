type SqlParameter = string | number | null;

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in tests. */
export interface SqliteConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  executeStatement(sql: string, parameters: SqlParameter[]): Promise<unknown[][]>;
}
