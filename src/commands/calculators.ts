import { storedCalculators } from '@/db/repositories/calculators';
import { findRecipe } from '@/db/repositories/recipes';
import type {
  CalculatorInputs,
  CalculatorName,
  RecipeCalculatorName,
} from '@/lib/calculators/calculator';
import {
  createBakersPercentInputs,
  DEFAULT_BAKERS_PERCENT_INPUTS,
} from '@/lib/calculators/formulaRows';
import {
  createPrefermentInputs,
  DEFAULT_PREFERMENT_INPUTS,
} from '@/lib/calculators/prefermentInputs';
import type { Recipe } from '@/lib/recipe';

import { requireRecord } from './commandError';
import type { Services } from './services';

export function readRecipe({ database }: Services, id: string): Promise<Recipe> {
  return database.read(async (tx) => requireRecord(await findRecipe(tx, id), id));
}

export function saveCalculatorInputs<Name extends CalculatorName>(
  { database }: Services,
  name: Name,
  inputs: CalculatorInputs[Name],
): Promise<void> {
  return database.write((tx) => storedCalculators[name].update(tx, { inputs }));
}

/** Replaces the calculator's inputs with those of a recipe, or without `recipeId` with the defaults. */
export function setCalculatorRecipe(
  { database }: Services,
  name: RecipeCalculatorName,
  recipeId: string | undefined,
): Promise<void> {
  return database.write(async (tx) => {
    const recipe =
      recipeId === undefined ? undefined : requireRecord(await findRecipe(tx, recipeId), recipeId);
    const revision = (await storedCalculators[name].read(tx)).revision + 1;

    if (name === 'bakersPercent') {
      const inputs = recipe ? createBakersPercentInputs(recipe) : DEFAULT_BAKERS_PERCENT_INPUTS;
      await storedCalculators.bakersPercent.update(tx, { inputs, recipeId, revision });
    } else {
      const inputs = recipe ? createPrefermentInputs(recipe) : DEFAULT_PREFERMENT_INPUTS;
      await storedCalculators.preferment.update(tx, { inputs, recipeId, revision });
    }
  });
}
