import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { type Plan, PLAN_ANCHORS } from '@/lib/planner/plan';

import { recipes } from './recipes';

export const plans = sqliteTable('plans', {
  id: text().primaryKey(),
  recipeId: text()
    .notNull()
    .references(() => recipes.id, { onDelete: 'cascade' }),
  scaleFactor: real().notNull(),
  anchor: text({ enum: PLAN_ANCHORS }).notNull(),
  startAt: integer().notNull(),
  readyAt: integer().notNull(),
  doughTempC: real(),
  coldProofDurationsMin: text({ mode: 'json' }).$type<Plan['coldProofDurationsMin']>().notNull(),
  updatedAt: integer().notNull(),
});
