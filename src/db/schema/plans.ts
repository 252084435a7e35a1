import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Plan } from '@/lib/planner/plan';

import { recipes } from './recipes';

export const plans = sqliteTable('plans', {
  id: text().primaryKey(),
  recipeId: text()
    .notNull()
    .references(() => recipes.id, { onDelete: 'cascade' }),
  scaleFactor: real().notNull(),
  startAt: integer().notNull(),
  doughTempC: real(),
  stageDurationsMin: text({ mode: 'json' }).$type<Plan['stageDurationsMin']>().notNull(),
  updatedAt: integer().notNull(),
});
