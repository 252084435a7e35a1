import { eq, inArray, type SQL } from 'drizzle-orm';

import { calculateFormula } from '@/lib/formula';
import { getTotalDurationMin, type Recipe } from '@/lib/recipe';
import { normalizeSearchText } from '@/lib/search';

import type { Transaction } from '../database';
import { insertRows, omitNulls, splitIntoChunks, upsertRows } from '../rows';
import { ingredients, recipes, stages } from '../schema/recipes';

/** Uses three statements for any number of recipes. */
async function selectRecipes(tx: Transaction, condition?: SQL): Promise<Recipe[]> {
  const recipeIds = tx.select({ id: recipes.id }).from(recipes).where(condition);
  const recipeRows = await tx.select().from(recipes).where(condition).orderBy(recipes.id);
  const ingredientRows = await tx
    .select()
    .from(ingredients)
    .where(inArray(ingredients.recipeId, recipeIds))
    .orderBy(ingredients.sortIndex);
  const stageRows = await tx
    .select()
    .from(stages)
    .where(inArray(stages.recipeId, recipeIds))
    .orderBy(stages.sortIndex);

  const recipesById = new Map<string, Recipe>();
  for (const { searchText, hydrationPct, totalDurationMin, ...row } of recipeRows) {
    recipesById.set(row.id, { ...omitNulls(row), ingredients: [], stages: [] });
  }
  for (const { recipeId, sortIndex, ...row } of ingredientRows) {
    recipesById.get(recipeId)?.ingredients.push(omitNulls(row));
  }
  for (const { recipeId, sortIndex, ...row } of stageRows) {
    recipesById.get(recipeId)?.stages.push(omitNulls(row));
  }
  return [...recipesById.values()];
}

export async function findRecipe(tx: Transaction, id: string): Promise<Recipe | undefined> {
  const [recipe] = await selectRecipes(tx, eq(recipes.id, id));
  return recipe;
}

/** Returns the recipes with the given ids, or every recipe without `ids`. */
export function listRecipes(tx: Transaction, ids?: string[]): Promise<Recipe[]> {
  return selectRecipes(tx, ids && inArray(recipes.id, ids));
}

/** Inserts or replaces each recipe together with its ingredients and stages. */
export async function upsertRecipes(tx: Transaction, records: readonly Recipe[]): Promise<void> {
  const recipeRows = records.map((recipe) => ({
    ...recipe,
    searchText: normalizeSearchText(recipe.name),
    hydrationPct: calculateFormula(recipe.ingredients).hydrationPct,
    totalDurationMin: getTotalDurationMin(recipe.stages),
  }));
  const ingredientRows = records.flatMap((recipe) =>
    recipe.ingredients.map((row, sortIndex) => ({ ...row, recipeId: recipe.id, sortIndex })),
  );
  const stageRows = records.flatMap((recipe) =>
    recipe.stages.map((row, sortIndex) => ({ ...row, recipeId: recipe.id, sortIndex })),
  );

  await upsertRows(tx, recipes, recipeRows);
  for (const recipeIds of splitIntoChunks(records.map((recipe) => recipe.id))) {
    await tx.delete(ingredients).where(inArray(ingredients.recipeId, recipeIds));
    await tx.delete(stages).where(inArray(stages.recipeId, recipeIds));
  }
  await insertRows(tx, ingredients, ingredientRows);
  await insertRows(tx, stages, stageRows);
}

/** Cascades to the recipe's ingredients, stages, notes and plans, and detaches its bakes. */
export async function deleteRecipeRow(tx: Transaction, id: string): Promise<void> {
  await tx.delete(recipes).where(eq(recipes.id, id));
}
