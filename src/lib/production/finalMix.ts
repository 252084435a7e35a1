import { groupIngredients } from '../formula';
import { sumBy } from '../math';
import type { RecipeContent } from '../recipe';
import { roundGrams } from '../scaling';
import type { IngredientTotal } from './totals';

/** Returns what goes into the mixer: the final dough's rows, then each preferment as one weight. */
export function listFinalMixWeights(recipe: RecipeContent): IngredientTotal[] {
  const { preferments, finalMix } = groupIngredients(recipe);
  const prefermentWeights = preferments.map(({ stage, ingredients }) => ({
    name: stage.title,
    grams: roundGrams(sumBy(ingredients, (row) => row.grams)),
  }));
  return [...finalMix, ...prefermentWeights];
}
