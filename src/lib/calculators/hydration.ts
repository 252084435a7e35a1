import { calculateFormula, type FormulaIngredient, groupIngredients } from '../formula';
import { sumBy } from '../math';
import type { Ingredient } from '../recipe';
import { roundWeight } from '../roundWeight';
import { DEFAULT_SETTINGS } from '../settings';
import type { UnitSettings } from '../units';
import {
  adjustGrams,
  allocatePortions,
  appendIngredient,
  type Dough,
  isNegligible,
  sortByWeightDescending,
} from './ingredientEdits';

export interface HydrationInputs {
  flourGrams?: number;
  waterGrams?: number;
  starterGrams?: number;
  starterHydrationPct?: number;
  prefermentGrams?: number;
  prefermentHydrationPct?: number;
  targetPct?: number;
}

export const DEFAULT_HYDRATION_INPUTS: HydrationInputs = {
  flourGrams: 900,
  waterGrams: 600,
  starterGrams: 200,
  starterHydrationPct: 100,
  prefermentGrams: 0,
  prefermentHydrationPct: 100,
};

type WaterAdjustment =
  | { error: 'noFlour' | 'excessWater' }
  | { error?: undefined; deltaGrams: number; ingredients: Ingredient[] };

/** Returns the rows that weigh something, or undefined while an input that they need is missing. */
export function getHydrationRows(inputs: HydrationInputs): FormulaIngredient[] | undefined {
  const { flourGrams, waterGrams } = inputs;
  if (flourGrams === undefined || waterGrams === undefined) return undefined;
  const rows: FormulaIngredient[] = [
    { role: 'flour', grams: flourGrams },
    { role: 'water', grams: waterGrams },
  ];
  for (const role of ['starter', 'preferment'] as const) {
    const grams = inputs[`${role}Grams`];
    const hydrationPct = inputs[`${role}HydrationPct`];
    if (grams === undefined || (grams > 0 && hydrationPct === undefined)) return undefined;
    rows.push({ role, grams, hydrationPct });
  }
  return rows.filter((row) => row.grams > 0);
}

/**
 * Changes the water of the final mix, largest row first, so that the dough reaches `targetPct`.
 * `waterName` names the new row of a dough that has no water there.
 */
export function adjustWater(
  dough: Dough,
  targetPct: number,
  waterName: string,
  units: UnitSettings = DEFAULT_SETTINGS,
): WaterAdjustment {
  const { totalFlourGrams, totalWaterGrams } = calculateFormula(dough.ingredients);
  if (totalFlourGrams === 0) return { error: 'noFlour' };
  const missingGrams = (totalFlourGrams * targetPct) / 100 - totalWaterGrams;
  if (isNegligible(missingGrams)) return { deltaGrams: 0, ingredients: dough.ingredients };

  const grams = roundWeight(Math.abs(missingGrams), units);
  const waterRows = sortByWeightDescending(
    groupIngredients(dough).finalMix.filter((row) => row.role === 'water'),
  );
  if (missingGrams > 0) {
    const ingredients = waterRows[0]
      ? adjustGrams(dough.ingredients, waterRows[0].id, grams)
      : appendIngredient(dough.ingredients, { name: waterName, role: 'water', grams });
    return { deltaGrams: grams, ingredients };
  }

  if (grams > sumBy(waterRows, (row) => row.grams)) return { error: 'excessWater' };
  const ingredients = allocatePortions(waterRows, grams).reduce(
    (rows, portion) => adjustGrams(rows, portion.id, -portion.grams),
    dough.ingredients,
  );
  return { deltaGrams: -grams, ingredients };
}
