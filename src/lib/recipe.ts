// The recipe model. Weights are grams, temperatures °C and timestamps epoch milliseconds.
import { MAX_NAME_LENGTH } from './limits';
import { sumBy } from './math';

export const CATEGORIES = ['bread', 'sourdough', 'pizza', 'pastry', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const INGREDIENT_ROLES = [
  'flour',
  'water',
  'salt',
  'starter',
  'preferment',
  'other',
] as const;
export type IngredientRole = (typeof INGREDIENT_ROLES)[number];

export const STAGE_KINDS = [
  'preferment',
  'mix',
  'bulk',
  'shape',
  'proof',
  'coldProof',
  'bake',
  'other',
] as const;
export type StageKind = (typeof STAGE_KINDS)[number];

export interface Ingredient {
  /** Unique within its recipe. */
  id: string;
  name: string;
  grams: number;
  role: IngredientRole;
  /** Roles `starter` and `preferment` only. Defaults to 100. */
  hydrationPct?: number;
  /** Role `other` only: the water inside milk, eggs or butter. */
  waterContentPct?: number;
  /** A topping or filling scales with the recipe but counts in neither dough weight nor hydration. */
  isExcludedFromDough?: boolean;
  /** The stage at which the row is weighed. Defaults to the first stage that is not a preferment. */
  stageId?: string;
}

export interface Stage {
  /** Unique within its recipe. */
  id: string;
  kind: StageKind;
  title: string;
  instructions: string;
  /** 0 means that the stage has no timer. */
  durationMin: number;
  reminderIntervalMin?: number;
  /** Without a count, reminders repeat until the end of the stage. */
  reminderCount?: number;
  /** Defaults to "Fold" in a bulk stage and to the stage title elsewhere. */
  reminderLabel?: string;
  /** Proof stages only: minutes before the end at which to preheat the oven. */
  preheatLeadMin?: number;
  /** The Learn item that explains this stage. */
  lessonId?: string;
}

/** What a baker writes. Array order is display order. */
export interface RecipeContent {
  name: string;
  category: Category;
  yieldNote?: string;
  /** The dough temperature that the stage durations assume. */
  doughTempC?: number;
  equipment?: string;
  sourcePackId?: string;
  ingredients: Ingredient[];
  stages: Stage[];
}

export interface Recipe extends RecipeContent {
  id: string;
  createdAt: number;
  updatedAt: number;
}

export interface Note {
  id: string;
  recipeId: string;
  text: string;
  ambientTempC?: number;
  createdAt: number;
  updatedAt: number;
}

/** True for the roles that hold both flour and water, at `hydrationPct`. */
export function hasOwnHydration(role: IngredientRole): boolean {
  return role === 'starter' || role === 'preferment';
}

export function isProofStage(kind: StageKind): boolean {
  return kind === 'proof' || kind === 'coldProof';
}

export function getTotalDurationMin(stages: readonly Pick<Stage, 'durationMin'>[]): number {
  return sumBy(stages, (stage) => stage.durationMin);
}

/** Returns the stage at which rows without a `stageId` are weighed. */
export function findDefaultStage<Item extends Pick<Stage, 'kind'>>(
  stages: readonly Item[],
): Item | undefined {
  return stages.find((stage) => stage.kind !== 'preferment') ?? stages[0];
}

/** Returns the rows weighed at `stageId`, including unassigned rows at the default stage. */
export function getStageIngredients(
  { ingredients, stages }: Pick<RecipeContent, 'ingredients' | 'stages'>,
  stageId: string,
): Ingredient[] {
  const defaultStage = findDefaultStage(stages);
  return ingredients.filter((ingredient) => {
    const assignedStage = stages.find((stage) => stage.id === ingredient.stageId);
    return (assignedStage ?? defaultStage)?.id === stageId;
  });
}

/** Shortens `name` where necessary, so that the result fits MAX_NAME_LENGTH. */
export function appendNameSuffix(name: string, suffix: string): string {
  const prefix = name.slice(0, MAX_NAME_LENGTH - suffix.length - 1);
  // A trailing high surrogate is the first half of a truncated emoji.
  return `${prefix.replace(/[\uD800-\uDBFF]$/, '').trimEnd()} ${suffix}`;
}

/** Drops the id, timestamps and any other property that is not part of RecipeContent. */
export function getRecipeContent(recipe: RecipeContent): RecipeContent {
  const { name, category, yieldNote, doughTempC, equipment, sourcePackId, ingredients, stages } =
    recipe;
  return { name, category, yieldNote, doughTempC, equipment, sourcePackId, ingredients, stages };
}
