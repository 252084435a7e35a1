// The edits that calculators make to a recipe's ingredients.
import { DEFAULT_HYDRATION_PCT } from '../formula';
import { INGREDIENT_GRAMS_RANGE } from '../limits';
import { removeFloatError } from '../math';
import type { Ingredient, RecipeContent } from '../recipe';

export type Dough = Pick<RecipeContent, 'ingredients' | 'stages'>;

export interface IngredientChange {
  kind: 'added' | 'changed' | 'removed';
  /** A removed row has 0 g. */
  ingredient: Ingredient;
  previousGrams?: number;
}

/** True below the smallest weight that a recipe can store. */
export function isNegligible(grams: number): boolean {
  return Math.abs(grams) < INGREDIENT_GRAMS_RANGE.min;
}

export function getUnusedId(prefix: string, items: readonly { id: string }[]): string {
  const usedIds = new Set(items.map((item) => item.id));
  let ordinal = 1;
  while (usedIds.has(`${prefix}-${ordinal}`)) ordinal += 1;
  return `${prefix}-${ordinal}`;
}

export function sortByWeightDescending(rows: readonly Ingredient[]): Ingredient[] {
  return [...rows].sort((first, second) => second.grams - first.grams);
}

export function appendIngredient(
  ingredients: readonly Ingredient[],
  row: Omit<Ingredient, 'id'>,
): Ingredient[] {
  return [...ingredients, { ...row, id: getUnusedId(row.role, ingredients) }];
}

/** Adds `deltaGrams`, which may be negative, to the row `id`. A row that reaches zero is removed. */
export function adjustGrams(
  ingredients: readonly Ingredient[],
  id: string,
  deltaGrams: number,
): Ingredient[] {
  return ingredients.flatMap((row) => {
    if (row.id !== id) return row;
    const grams = removeFloatError(row.grams + deltaGrams);
    return isNegligible(grams) ? [] : { ...row, grams };
  });
}

/** Returns the portion that each row contributes to `totalGrams`, exhausting `rows` in order. */
export function allocatePortions(rows: readonly Ingredient[], totalGrams: number): Ingredient[] {
  const portions: Ingredient[] = [];
  let remainingGrams = totalGrams;
  for (const row of rows) {
    if (isNegligible(remainingGrams)) break;
    const grams = Math.min(row.grams, remainingGrams);
    portions.push({ ...row, grams: removeFloatError(grams) });
    remainingGrams -= grams;
  }
  return portions;
}

function isUnchanged(previous: Ingredient, next: Ingredient): boolean {
  return (
    previous.name === next.name &&
    previous.role === next.role &&
    isNegligible(previous.grams - next.grams) &&
    (previous.hydrationPct ?? DEFAULT_HYDRATION_PCT) ===
      (next.hydrationPct ?? DEFAULT_HYDRATION_PCT)
  );
}

export function listIngredientChanges(
  previousRows: readonly Ingredient[],
  nextRows: readonly Ingredient[],
): IngredientChange[] {
  const edits = nextRows.flatMap((ingredient): IngredientChange[] => {
    const previous = previousRows.find((row) => row.id === ingredient.id);
    if (!previous) return [{ kind: 'added', ingredient }];
    if (isUnchanged(previous, ingredient)) return [];
    return [{ kind: 'changed', ingredient, previousGrams: previous.grams }];
  });
  const removals = previousRows
    .filter((previous) => !nextRows.some((row) => row.id === previous.id))
    .map((previous): IngredientChange => ({
      kind: 'removed',
      ingredient: { ...previous, grams: 0 },
      previousGrams: previous.grams,
    }));
  return [...edits, ...removals];
}
