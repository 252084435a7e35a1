import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Ids of deleted records, so that merging a backup does not restore them. */
export const deletedRecords = sqliteTable('deleted_records', {
  id: text().primaryKey(),
  deletedAt: integer().notNull(),
});
