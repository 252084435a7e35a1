// What a stored recipe must satisfy, whether it comes from a screen, bundled JSON or a backup.
import { z } from 'zod';

import {
  DURATION_MIN_RANGE,
  HYDRATION_PCT_RANGE,
  INGREDIENT_GRAMS_RANGE,
  KITCHEN_TEMP_C_RANGE,
  MAX_INGREDIENT_COUNT,
  MAX_NAME_LENGTH,
  MAX_STAGE_COUNT,
  MAX_TEXT_LENGTH,
  type NumberRange,
  PREHEAT_LEAD_MIN_RANGE,
  REMINDER_COUNT_RANGE,
  REMINDER_INTERVAL_MIN_RANGE,
  WATER_CONTENT_PCT_RANGE,
} from './limits';
import {
  CATEGORIES,
  type Ingredient,
  INGREDIENT_ROLES,
  type RecipeContent,
  type Stage,
  STAGE_KINDS,
} from './recipe';

function createRangeSchema({ min, max, isInteger }: NumberRange): z.ZodNumber {
  const schema = z.number().min(min).max(max);
  return isInteger ? schema.int() : schema;
}

export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const textSchema = z.string().max(MAX_TEXT_LENGTH);

const ingredientSchema = z.object({
  id: nameSchema,
  name: nameSchema,
  grams: createRangeSchema(INGREDIENT_GRAMS_RANGE),
  role: z.enum(INGREDIENT_ROLES),
  hydrationPct: createRangeSchema(HYDRATION_PCT_RANGE).optional(),
  waterContentPct: createRangeSchema(WATER_CONTENT_PCT_RANGE).optional(),
  isExcludedFromDough: z.boolean().optional(),
  stageId: nameSchema.optional(),
}) satisfies z.ZodType<Ingredient>;

export const stageSchema = z.object({
  id: nameSchema,
  kind: z.enum(STAGE_KINDS),
  title: nameSchema,
  instructions: textSchema,
  durationMin: createRangeSchema(DURATION_MIN_RANGE).int(),
  reminderIntervalMin: createRangeSchema(REMINDER_INTERVAL_MIN_RANGE).optional(),
  reminderCount: createRangeSchema(REMINDER_COUNT_RANGE).optional(),
  reminderLabel: nameSchema.optional(),
  preheatLeadMin: createRangeSchema(PREHEAT_LEAD_MIN_RANGE).optional(),
  lessonId: nameSchema.optional(),
}) satisfies z.ZodType<Stage>;

function hasUniqueIds(rows: readonly { id: string }[]): boolean {
  return new Set(rows.map((row) => row.id)).size === rows.length;
}

export const recipeContentSchema = z.object({
  name: nameSchema,
  category: z.enum(CATEGORIES),
  yieldNote: nameSchema.optional(),
  doughTempC: createRangeSchema(KITCHEN_TEMP_C_RANGE).optional(),
  equipment: textSchema.optional(),
  sourcePackId: nameSchema.optional(),
  ingredients: z.array(ingredientSchema).max(MAX_INGREDIENT_COUNT).refine(hasUniqueIds),
  stages: z.array(stageSchema).max(MAX_STAGE_COUNT).refine(hasUniqueIds),
}) satisfies z.ZodType<RecipeContent>;
