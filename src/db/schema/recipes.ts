import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Category, IngredientRole, StageKind } from '@/lib/recipe';

export const recipes = sqliteTable('recipes', {
  id: text().primaryKey(),
  name: text().notNull(),
  category: text().$type<Category>().notNull(),
  yieldNote: text(),
  doughTempC: real(),
  equipment: text(),
  sourcePackId: text(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
  // Derived on save, so that the recipe list reads neither ingredients nor stages.
  searchText: text().notNull(),
  hydrationPct: real(),
  totalDurationMin: integer().notNull(),
});

export const ingredients = sqliteTable(
  'ingredients',
  {
    recipeId: text()
      .notNull()
      .references(() => recipes.id, { onDelete: 'cascade' }),
    id: text().notNull(),
    sortIndex: integer().notNull(),
    name: text().notNull(),
    grams: real().notNull(),
    role: text().$type<IngredientRole>().notNull(),
    hydrationPct: real(),
    waterContentPct: real(),
    isExcludedFromDough: integer({ mode: 'boolean' }),
    stageId: text(),
  },
  (table) => [primaryKey({ columns: [table.recipeId, table.id] })],
);

export const stages = sqliteTable(
  'stages',
  {
    recipeId: text()
      .notNull()
      .references(() => recipes.id, { onDelete: 'cascade' }),
    id: text().notNull(),
    sortIndex: integer().notNull(),
    kind: text().$type<StageKind>().notNull(),
    title: text().notNull(),
    instructions: text().notNull(),
    durationMin: integer().notNull(),
    reminderIntervalMin: integer(),
    reminderCount: integer(),
    reminderLabel: text(),
    preheatLeadMin: integer(),
    lessonId: text(),
  },
  (table) => [primaryKey({ columns: [table.recipeId, table.id] })],
);

export const notes = sqliteTable(
  'notes',
  {
    id: text().primaryKey(),
    recipeId: text()
      .notNull()
      .references(() => recipes.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    ambientTempC: real(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
  },
  (table) => [index('notes_recipe_id_index').on(table.recipeId)],
);
