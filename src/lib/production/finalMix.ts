// A sheet's preferments are built ahead for all batches, so a batch weighs each as one ingredient.
import { getUnusedId } from '../calculators/ingredientEdits';
import { groupIngredients } from '../formula';
import { sumBy } from '../math';
import { getStageIngredients, type Ingredient, type RecipeContent, type Stage } from '../recipe';
import { roundGrams } from '../scaling';

function isAutolyse(recipe: RecipeContent, stage: Stage): boolean {
  return getStageIngredients(recipe, stage.id)
    .filter((row) => !row.isExcludedFromDough)
    .every(({ role }) => role === 'flour' || role === 'water');
}

/** Replaces each preferment stage and its rows with one row of their total weight. */
export function collapsePreferments<Content extends RecipeContent>(recipe: Content): Content {
  const { preferments, finalMix, excluded } = groupIngredients(recipe);
  const mixStage = recipe.stages.find(
    (stage) => stage.kind === 'mix' && !isAutolyse(recipe, stage),
  );
  const prefermentRows = preferments.map(({ stage, ingredients }): Ingredient => ({
    id: getUnusedId(stage.id, recipe.ingredients),
    name: stage.title,
    grams: roundGrams(sumBy(ingredients, (row) => row.grams)),
    // The bulk monitor identifies a sourdough by its starter row.
    role: ingredients.some(({ role }) => role === 'starter') ? 'starter' : 'preferment',
    stageId: mixStage?.id,
  }));
  return {
    ...recipe,
    ingredients: [...finalMix, ...prefermentRows, ...excluded],
    stages: recipe.stages.filter(({ kind }) => kind !== 'preferment'),
  };
}

/** Returns what goes into the mixer: the final dough's rows, then each preferment as one weight. */
export function listFinalMixWeights(recipe: RecipeContent): Ingredient[] {
  return groupIngredients(collapsePreferments(recipe)).finalMix;
}
