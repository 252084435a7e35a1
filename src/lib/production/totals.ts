// Totals add up the rounded weights of the batches, so that they match what is weighed.
import { DEFAULT_HYDRATION_PCT, groupIngredients } from '../formula';
import { sumBy } from '../math';
import { hasOwnHydration, type Ingredient, type Stage } from '../recipe';
import { roundGrams, scaleRecipe, sumIngredientsByName } from '../scaling';
import type { Dough } from './production';

export type IngredientTotal = Pick<Ingredient, 'name' | 'grams'>;

interface StarterTotal extends IngredientTotal {
  hydrationPct: number;
}

/** A preferment stage, built once for all batches of its dough. */
export interface PrefermentBuild {
  dough: Dough;
  stage: Stage;
  ingredients: Ingredient[];
  totalGrams: number;
}

function listWeighedIngredients(doughs: readonly Dough[]): Ingredient[] {
  return doughs.flatMap(({ batchRecipe, batchCount }) =>
    batchRecipe.ingredients.map((row) => ({ ...row, grams: row.grams * batchCount })),
  );
}

function sumRoundedTotals(ingredients: readonly Ingredient[]): IngredientTotal[] {
  return sumIngredientsByName(ingredients)
    .map(({ name, grams }) => ({ name, grams: roundGrams(grams) }))
    .sort((first, second) => second.grams - first.grams);
}

/** Heaviest first. Includes toppings, fillings and the ingredients of preferment stages. */
export function calculateIngredientTotals(doughs: readonly Dough[]): IngredientTotal[] {
  return sumRoundedTotals(listWeighedIngredients(doughs));
}

/** Adds up the rows with role `starter` or `preferment` that share a name and a hydration. */
export function calculateStarterTotals(doughs: readonly Dough[]): StarterTotal[] {
  const rows = listWeighedIngredients(doughs)
    .filter((row) => hasOwnHydration(row.role))
    .map((row) => ({ ...row, hydrationPct: row.hydrationPct ?? DEFAULT_HYDRATION_PCT }));
  const hydrationPcts = new Set(rows.map((row) => row.hydrationPct));

  return [...hydrationPcts].flatMap((hydrationPct) => {
    const matchingRows = rows.filter((row) => row.hydrationPct === hydrationPct);
    return sumRoundedTotals(matchingRows).map((total) => ({ ...total, hydrationPct }));
  });
}

export function listPrefermentBuilds(doughs: readonly Dough[]): PrefermentBuild[] {
  return doughs.flatMap((dough) => {
    const { preferments } = groupIngredients(scaleRecipe(dough.batchRecipe, dough.batchCount));
    return preferments.map(({ stage, ingredients }) => ({
      dough,
      stage,
      ingredients,
      totalGrams: roundGrams(sumBy(ingredients, (row) => row.grams)),
    }));
  });
}
