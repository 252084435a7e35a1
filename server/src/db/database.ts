import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: QUERY_TIMEOUT_MS,
  });

  // An unhandled 'error' event ends the process. A lost connection emits one on its client and,
  // if the client is idle, also on the pool. The pool then opens a new connection on demand.
  function handleConnectionError(error: Error): void {
    logger.warn({ err: error }, 'database connection lost');
  }
  pool.on('error', handleConnectionError);
  pool.on('acquire', (client) => client.on('error', handleConnectionError));
  pool.on('release', (_error, client) => client.off('error', handleConnectionError));

  return drizzle(pool);
}

/** Replaces `database.transaction`, which never releases its pool client if BEGIN fails. */
export async function runInTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client).transaction(operation);
  } finally {
    client.release();
  }
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}
