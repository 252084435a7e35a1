// The recipe that an empty book suggests. It is read at launch, so it avoids guidedRecipes.ts.
import recipe from '@/data/recipes/overnight-no-knead.json';

import { getTotalDurationMin } from '../recipe';

export const FIRST_LOAF = {
  id: recipe.id,
  name: recipe.name,
  ingredientCount: recipe.ingredients.length,
  durationMin: getTotalDurationMin(recipe.stages),
};
