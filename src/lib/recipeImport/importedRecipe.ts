// What reading a recipe's text produces.
import type { Ingredient, RecipeContent, Stage } from '../recipe';
import type { Activity } from './stages/activities';

export type ReviewReason =
  | 'volume'
  | 'count'
  | 'range'
  | 'percent'
  | 'missingUnit'
  | 'multipleAmounts'
  | 'role'
  | 'hydration'
  | 'doughMembership'
  | 'foundInMethod'
  | 'scaledBuild'
  | 'possibleRepeat'
  | 'outlier'
  | 'durationRange'
  | 'multipleDurations'
  | 'assumedDuration'
  | 'assumedInterval';

/** Marks a row whose values are estimated rather than stated. */
export interface Review {
  reason: ReviewReason;
  sourceText: string;
}

export interface ImportedIngredient extends Ingredient {
  review?: Review;
}

export interface ImportedStage extends Stage {
  /** Names the stage when the text gives it no title, in which case `title` is empty. */
  activity?: Activity;
  review?: Review;
}

export interface ImportedRecipe extends RecipeContent {
  ingredients: ImportedIngredient[];
  stages: ImportedStage[];
  /** The lines that are in neither the formula nor the stages. */
  unparsedLines: string[];
}
