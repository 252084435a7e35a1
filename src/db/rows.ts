// Conversions between rows and domain objects, which use optional properties in place of NULL.
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Transaction } from './database';

/** Keeps a statement well below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

type NullableKey<Row> = { [Key in keyof Row]: null extends Row[Key] ? Key : never }[keyof Row];
type WithoutNulls<Row> = Omit<Row, NullableKey<Row>> & {
  [Key in NullableKey<Row>]?: NonNullable<Row[Key]>;
};

export function omitNulls<Row extends object>(row: Row): WithoutNulls<Row> {
  return Object.fromEntries(
    Object.entries(row).filter(([, value]) => value !== null),
  ) as WithoutNulls<Row>;
}

export function splitIntoChunks<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

export async function insertRows<Table extends SQLiteTable>(
  tx: Transaction,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
  for (const chunk of splitIntoChunks(rows)) {
    await tx.insert(table).values(chunk);
  }
}

/** Inserts each row, or overwrites the row with its id. A missing property becomes NULL. */
export async function upsertRows<Table extends SQLiteTable & { id: SQLiteColumn }>(
  tx: Transaction,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
  const set: object = Object.fromEntries(
    Object.keys(getTableColumns(table)).map((key) => [
      key,
      sql`excluded.${sql.identifier(toSnakeCase(key))}`,
    ]),
  );
  for (const chunk of splitIntoChunks(rows)) {
    await tx.insert(table).values(chunk).onConflictDoUpdate({ target: table.id, set });
  }
}
