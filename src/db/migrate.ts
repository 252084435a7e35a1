// Applies drizzle-kit's migrations. SQLite's user_version holds the number already applied.
import type { SqliteConnection } from './connection';
import bundle from './migrations/migrations';

export const MIGRATIONS: readonly string[] = Object.values(bundle.migrations);

/** Applies the pending migrations in one transaction, so a failure leaves the database unchanged. */
export async function migrateDatabase(
  connection: SqliteConnection,
  migrations: readonly string[],
): Promise<void> {
  const [versionRow] = await connection.executeStatement('PRAGMA user_version', []);
  const version = Number(versionRow?.[0]);
  if (version > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, received ${version}`);
  }
  if (version === migrations.length) return;

  // With foreign keys on, rebuilding a table would delete its child rows.
  await connection.executeScript('PRAGMA foreign_keys = OFF; BEGIN');
  try {
    await connection.executeScript(migrations.slice(version).join('\n'));
    await connection.executeScript(`PRAGMA user_version = ${migrations.length}; COMMIT`);
  } catch (error) {
    await connection.executeScript('ROLLBACK');
    throw error;
  }
}
