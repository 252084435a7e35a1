// The records of backup format 1. Ranges are no narrower than any that the app's forms allow.
import { z } from 'zod';

import type { Bake, DoughReading, StageLog } from '../bake';
import { MAX_RATING } from '../limits';
import { type Plan, PLAN_ANCHORS } from '../planner/plan';
import type { OrderLine, ProductionSheet } from '../production/productionSheet';
import type { Note, Recipe } from '../recipe';
import { recipeContentSchema } from '../recipeSchema';
import { type Starter, type StarterLog, STORAGE_LOCATIONS } from '../starter/starter';
import type { DeletedRecord } from './snapshot';

/** Requires a schema for each optional property too, because parsing drops what has none. */
type Shape<Value> = { [Key in keyof Required<Value>]: z.ZodType<Value[Key]> };

const MAX_TIME = Date.UTC(3000, 0);

const id = z.string().regex(/^[\w.-]{1,200}$/);
const time = z.number().min(-MAX_TIME).max(MAX_TIME);
const amount = z.number().nonnegative();
const versioned = { id, updatedAt: time };

export const recipeSchema = recipeContentSchema.extend({
  ...versioned,
  createdAt: time,
}) satisfies z.ZodType<Recipe>;

export const noteSchema = z.object({
  ...versioned,
  recipeId: id,
  text: z.string(),
  ambientTempC: z.number().optional(),
  createdAt: time,
} satisfies Shape<Note>);

const readingSchema = z.object({
  loggedAt: time,
  doughTempC: z.number().optional(),
  risePct: z.number().optional(),
} satisfies Shape<DoughReading>);

const stageLogSchema = z.object({
  startedAt: time,
  endedAt: time.optional(),
  isSkipped: z.boolean().optional(),
  readings: z.array(readingSchema).optional(),
  targetRisePct: z.number().positive().optional(),
  startHeightMm: z.number().positive().optional(),
} satisfies Shape<StageLog>);

export const bakeSchema = z.object({
  ...versioned,
  recipeId: id,
  name: z.string(),
  recipe: recipeContentSchema,
  scaleFactor: z.number().positive(),
  currentStageIndex: amount.int(),
  stageLogs: z.array(stageLogSchema),
  weighedIngredientIds: z.array(z.string()),
  startedAt: time,
  finishedAt: time,
  rating: z.int().min(1).max(MAX_RATING).optional(),
  ambientTempC: z.number().optional(),
  note: z.string().optional(),
} satisfies Shape<Bake>);

export const planSchema = z.object({
  ...versioned,
  recipeId: id,
  scaleFactor: z.number().positive(),
  startAt: time,
  doughTempC: z.number().optional(),
  anchor: z.enum(PLAN_ANCHORS),
  readyAt: time,
  coldProofDurationsMin: z.record(z.string(), amount),
} satisfies Shape<Plan>);

export const starterSchema = z.object({
  ...versioned,
  name: z.string(),
  flourType: z.string(),
  feedIntervalHr: z.number().positive(),
  establishedAt: time,
  storageLocation: z.enum(STORAGE_LOCATIONS),
  isArchived: z.boolean(),
  createdAt: time,
} satisfies Shape<Starter>);

export const starterLogSchema = z.object({
  ...versioned,
  starterId: id,
  type: z.enum(['feed', 'rise']),
  loggedAt: time,
  flourGrams: amount.optional(),
  waterGrams: amount.optional(),
  retainedStarterGrams: amount.optional(),
  tempC: z.number().optional(),
  heightMm: amount.optional(),
  risePct: z.number().optional(),
} satisfies Shape<StarterLog>);

const orderLineSchema = z.object({
  id,
  recipeId: id,
  recipeName: z.string(),
  pieceCount: z.int().positive(),
  pieceGrams: z.number().positive(),
} satisfies Shape<OrderLine>);

export const productionSheetSchema = z.object({
  ...versioned,
  name: z.string(),
  lossPct: amount,
  mixerCapacityGrams: z.number().positive().optional(),
  lines: z.array(orderLineSchema),
  createdAt: time,
} satisfies Shape<ProductionSheet>);

export const deletedRecordSchema = z.object({ id, deletedAt: time } satisfies Shape<DeletedRecord>);
