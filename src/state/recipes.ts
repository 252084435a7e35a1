import { listActiveBakes, listBakeHistory } from '@/db/repositories/bakes';
import { findNote, listRecipeNotes } from '@/db/repositories/notes';
import { findRecipe } from '@/db/repositories/recipes';
import {
  type RecipeFilter,
  type RecipeSearchResult,
  searchRecipeSummaries,
} from '@/db/repositories/recipeSummaries';
import type { Bake } from '@/lib/bake';
import type { Note, Recipe } from '@/lib/recipe';

import { type DatabaseQuery, useDatabaseQuery } from './useDatabaseQuery';

export type { RecipeSummary } from '@/db/repositories/recipeSummaries';

export interface RecipeDetail {
  recipe: Recipe;
  notes: Note[];
  history: Bake[];
  activeBakes: Bake[];
}

export function useRecipeSearch(
  filter: RecipeFilter,
  limit: number,
): DatabaseQuery<RecipeSearchResult> {
  return useDatabaseQuery(
    ['recipeSearch', filter, limit],
    (tx) => searchRecipeSummaries(tx, filter, limit),
    { keepsPreviousData: true },
  );
}

export function useRecipe(id: string): DatabaseQuery<Recipe> {
  return useDatabaseQuery(['recipe', id], (tx) => findRecipe(tx, id));
}

export function useRecipeDetail(id: string): DatabaseQuery<RecipeDetail> {
  return useDatabaseQuery(['recipeDetail', id], async (tx) => {
    const recipe = await findRecipe(tx, id);
    if (!recipe) return undefined;
    return {
      recipe,
      notes: await listRecipeNotes(tx, id),
      history: await listBakeHistory(tx, id),
      activeBakes: (await listActiveBakes(tx)).filter((bake) => bake.recipeId === id),
    };
  });
}

export function useNote(id: string): DatabaseQuery<Note> {
  return useDatabaseQuery(['note', id], (tx) => findNote(tx, id));
}
