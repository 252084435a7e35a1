// Every scaling mode produces one factor, which `scaleRecipe` applies.
import { calculateFormula } from './formula';
import { INGREDIENT_GRAMS_RANGE, MAX_DOUGH_GRAMS } from './limits';
import { removeFloatError } from './math';
import type { Ingredient, RecipeContent } from './recipe';
import { normalizeSearchText } from './search';

export interface PieceOrder {
  pieceCount: number;
  pieceGrams: number;
  lossPct?: number;
}

export type ScaleTarget =
  | { mode: 'multiplier'; multiplier: number }
  | { mode: 'total'; totalGrams: number }
  | ({ mode: 'pieces' } & PieceOrder)
  | { mode: 'ingredient'; ingredientName: string; availableGrams: number };

export function calculateOrderGrams({ pieceCount, pieceGrams, lossPct = 0 }: PieceOrder): number {
  return (pieceCount * pieceGrams * (100 + lossPct)) / 100;
}

type NamedWeight = Pick<Ingredient, 'name' | 'grams'>;

/** Adds up the rows that share a name, such as the flour of a poolish and of its final mix. */
export function sumIngredientsByName(ingredients: readonly NamedWeight[]): NamedWeight[] {
  const totals = new Map<string, NamedWeight>();
  for (const { name, grams } of ingredients) {
    const key = normalizeSearchText(name);
    const total = totals.get(key) ?? { name, grams: 0 };
    totals.set(key, { name: total.name, grams: total.grams + grams });
  }
  return [...totals.values()];
}

/** Returns undefined when the weight that the target refers to is zero or missing. */
export function calculateScaleFactor(
  ingredients: readonly Ingredient[],
  target: ScaleTarget,
): number | undefined {
  if (target.mode === 'multiplier') return target.multiplier;
  if (target.mode === 'ingredient') {
    const ingredient = sumIngredientsByName(ingredients).find(
      (row) => row.name === target.ingredientName,
    );
    return ingredient && target.availableGrams / ingredient.grams;
  }
  const { totalGrams } = calculateFormula(ingredients);
  const targetGrams = target.mode === 'total' ? target.totalGrams : calculateOrderGrams(target);
  return totalGrams > 0 ? targetGrams / totalGrams : undefined;
}

/** True when `factor` is positive and neither the dough nor any row would exceed MAX_DOUGH_GRAMS. */
export function isScaleFactorAllowed(ingredients: readonly Ingredient[], factor: number): boolean {
  const largestGrams = Math.max(
    calculateFormula(ingredients).totalGrams,
    ...ingredients.map((row) => row.grams),
  );
  return factor > 0 && removeFloatError(largestGrams * factor) <= MAX_DOUGH_GRAMS;
}

/** Rounds to 1 g, or to 0.1 g below 10 g. A positive weight never rounds to zero. */
export function roundGrams(grams: number): number {
  const stepsPerGram = grams < 10 ? 10 : 1;
  const roundedGrams = Math.round(removeFloatError(grams * stepsPerGram)) / stepsPerGram;
  if (roundedGrams > 0 || grams <= 0) return roundedGrams;
  return Math.max(Number(grams.toFixed(3)), INGREDIENT_GRAMS_RANGE.min);
}

/** Stage durations stay the same. The yield note is dropped, because it describes the original size. */
export function scaleRecipe<Content extends RecipeContent>(
  recipe: Content,
  factor: number,
): Content {
  if (factor === 1) return recipe;
  return {
    ...recipe,
    yieldNote: undefined,
    ingredients: recipe.ingredients.map((row) => ({
      ...row,
      grams: roundGrams(row.grams * factor),
    })),
  };
}

/** Reads a route's `scale` parameter. A missing or unusable one means the original size. */
export function parseScaleFactor(
  ingredients: readonly Ingredient[],
  parameter: string | undefined,
): number {
  const factor = Number(parameter);
  return isScaleFactorAllowed(ingredients, factor) ? factor : 1;
}
