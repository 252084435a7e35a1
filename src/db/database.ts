import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import { createSerialQueue } from '@/lib/serialQueue';

import type { SqliteConnection } from './connection';
import { migrateDatabase, MIGRATIONS } from './migrate';

/** Exclusive access to the connection. Repositories take it as their first parameter. */
export type Transaction = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/** Tasks run one at a time. Calling `read` or `write` from inside a task deadlocks. */
export interface Database {
  read<Result>(task: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** Commits when `task` resolves and rolls back when it rejects. */
  write<Result>(task: (tx: Transaction) => Promise<Result>): Promise<Result>;
}

async function initializeClient(connection: SqliteConnection): Promise<Transaction> {
  await migrateDatabase(connection, MIGRATIONS);
  await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  // sqlite-proxy reads `casing` only from its third argument. This callback does not support get().
  return drizzle(
    async (sql, parameters) => ({ rows: await connection.executeStatement(sql, parameters) }),
    undefined,
    { casing: 'snake_case' },
  );
}

/** Opens and migrates the database on first use. After a failure, the next task tries again. */
export function createDatabase(openConnection: () => Promise<SqliteConnection>): Database {
  const enqueue = createSerialQueue();
  let connection: SqliteConnection | undefined;
  let client: Transaction | undefined;

  async function getClient(): Promise<Transaction> {
    connection ??= await openConnection();
    client ??= await initializeClient(connection);
    return client;
  }

  return {
    read: (task) => enqueue(async () => task(await getClient())),
    write: (task) => enqueue(async () => (await getClient()).transaction(task)),
  };
}
