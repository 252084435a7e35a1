import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Starter, StarterLog } from '@/lib/starter/starter';

export const starters = sqliteTable('starters', {
  id: text().primaryKey(),
  name: text().notNull(),
  flourType: text().notNull(),
  feedIntervalHr: integer().notNull(),
  establishedAt: integer().notNull(),
  storageLocation: text().$type<Starter['storageLocation']>().notNull(),
  isArchived: integer({ mode: 'boolean' }).notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
});

export const starterLogs = sqliteTable(
  'starter_logs',
  {
    id: text().primaryKey(),
    starterId: text()
      .notNull()
      .references(() => starters.id, { onDelete: 'cascade' }),
    type: text().$type<StarterLog['type']>().notNull(),
    loggedAt: integer().notNull(),
    flourGrams: real(),
    waterGrams: real(),
    retainedStarterGrams: real(),
    tempC: real(),
    heightMm: real(),
    risePct: real(),
    updatedAt: integer().notNull(),
  },
  (table) => [
    index('starter_logs_timeline_index').on(table.starterId, table.type, table.loggedAt),
    index('starter_logs_range_index').on(table.starterId, table.loggedAt),
  ],
);
