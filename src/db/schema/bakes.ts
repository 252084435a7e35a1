import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { StageLog } from '@/lib/bake';
import type { RecipeContent } from '@/lib/recipe';
import type { ReminderSeries } from '@/lib/timer';

import { recipes } from './recipes';

export const bakes = sqliteTable(
  'bakes',
  {
    id: text().primaryKey(),
    recipeId: text().references(() => recipes.id, { onDelete: 'set null' }),
    name: text().notNull(),
    recipe: text({ mode: 'json' }).$type<RecipeContent>().notNull(),
    scaleFactor: real().notNull(),
    currentStageIndex: integer().notNull(),
    stageLogs: text({ mode: 'json' }).$type<StageLog[]>().notNull(),
    weighedIngredientIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    startedAt: integer().notNull(),
    finishedAt: integer(),
    rating: integer(),
    ambientTempC: real(),
    note: text(),
    updatedAt: integer().notNull(),
  },
  (table) => [
    // Covers the recipe list's aggregates, which therefore read no snapshots.
    index('bakes_history_index').on(table.recipeId, table.finishedAt, table.rating),
    index('bakes_finished_at_index').on(table.finishedAt),
  ],
);

export const timers = sqliteTable('timers', {
  id: text().primaryKey(),
  bakeId: text()
    .unique('timers_bake_id_unique')
    .references(() => bakes.id, { onDelete: 'cascade' }),
  name: text().notNull(),
  stageTitle: text(),
  durationSec: real().notNull(),
  startedAt: integer().notNull(),
  pausedAt: integer(),
  hasStarted: integer({ mode: 'boolean' }).notNull(),
  reminders: text({ mode: 'json' }).$type<ReminderSeries>(),
  preheatLeadSec: integer(),
});
