import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { OrderLine } from '@/lib/production/productionSheet';

export const productionSheets = sqliteTable('production_sheets', {
  id: text().primaryKey(),
  name: text().notNull(),
  lossPct: real().notNull(),
  mixerCapacityGrams: real(),
  lines: text({ mode: 'json' }).$type<OrderLine[]>().notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
});
