import { findPlan, listPlans, storedQuietHours } from '@/db/repositories/plans';
import { findRecipe, listRecipes } from '@/db/repositories/recipes';
import type { PlanEntry } from '@/lib/planner/plan';
import type { QuietHours } from '@/lib/planner/quietHours';
import type { Recipe } from '@/lib/recipe';

import { type DatabaseQuery, useDatabaseQuery } from './useDatabaseQuery';

export interface PlannerData {
  recipe: Recipe;
  quietHours: QuietHours;
}

export type PlanDetail = PlanEntry & PlannerData;

export interface PlanList {
  /** Earliest start first. */
  entries: PlanEntry[];
  quietHours: QuietHours;
}

export function useQuietHours(): DatabaseQuery<QuietHours> {
  return useDatabaseQuery(['quietHours'], storedQuietHours.read);
}

export function usePlannerData(recipeId: string): DatabaseQuery<PlannerData> {
  return useDatabaseQuery(['plannerData', recipeId], async (tx) => {
    const recipe = await findRecipe(tx, recipeId);
    return recipe && { recipe, quietHours: await storedQuietHours.read(tx) };
  });
}

export function usePlanDetail(id: string): DatabaseQuery<PlanDetail> {
  return useDatabaseQuery(['planDetail', id], async (tx) => {
    const plan = await findPlan(tx, id);
    if (!plan) return undefined;
    const recipe = await findRecipe(tx, plan.recipeId);
    return recipe && { plan, recipe, quietHours: await storedQuietHours.read(tx) };
  });
}

export function usePlanList(): DatabaseQuery<PlanList> {
  return useDatabaseQuery(['planList'], async (tx) => {
    const plans = await listPlans(tx);
    const recipes = await listRecipes(tx, [...new Set(plans.map((plan) => plan.recipeId))]);
    const recipesById = new Map(recipes.map((recipe) => [recipe.id, recipe]));
    const entries = plans.flatMap((plan) => {
      const recipe = recipesById.get(plan.recipeId);
      return recipe ? [{ plan, recipe }] : [];
    });
    return { entries, quietHours: await storedQuietHours.read(tx) };
  });
}
