import { z } from 'zod';

import bigaPizza from '@/data/recipes/biga-pizza.json';
import brioche from '@/data/recipes/brioche.json';
import countrySourdough from '@/data/recipes/country-sourdough.json';
import croissants from '@/data/recipes/croissants.json';
import detroitPizza from '@/data/recipes/detroit-pizza.json';
import focaccia from '@/data/recipes/focaccia.json';
import neapolitanPizza from '@/data/recipes/neapolitan-pizza.json';
import newYorkPizza from '@/data/recipes/new-york-pizza.json';
import overnightNoKnead from '@/data/recipes/overnight-no-knead.json';
import poolishBaguettes from '@/data/recipes/poolish-baguettes.json';
import romanTeglia from '@/data/recipes/roman-teglia.json';
import ryeSourdough from '@/data/recipes/rye-sourdough.json';
import sandwichLoaf from '@/data/recipes/sandwich-loaf.json';
import seededSourdough from '@/data/recipes/seeded-sourdough.json';
import sourdoughBagels from '@/data/recipes/sourdough-bagels.json';
import sourdoughCiabatta from '@/data/recipes/sourdough-ciabatta.json';
import sourdoughPizza from '@/data/recipes/sourdough-pizza.json';
import sourdoughSandwichLoaf from '@/data/recipes/sourdough-sandwich-loaf.json';
import weeknightPizza from '@/data/recipes/weeknight-pizza.json';
import wholeWheatSourdough from '@/data/recipes/whole-wheat-sourdough.json';

import { nameSchema, recipeContentSchema, textSchema } from '../recipeSchema';

const guidedRecipeSchema = recipeContentSchema.extend({
  id: nameSchema,
  summary: textSchema,
  difficulty: z.enum(['easy', 'medium', 'advanced']),
});

export type GuidedRecipe = z.infer<typeof guidedRecipeSchema>;

/** In display order: the free recipes, then each pack, easiest first. */
export const GUIDED_RECIPES: readonly GuidedRecipe[] = z
  .array(guidedRecipeSchema)
  .parse([
    overnightNoKnead,
    focaccia,
    sandwichLoaf,
    weeknightPizza,
    countrySourdough,
    poolishBaguettes,
    brioche,
    croissants,
    detroitPizza,
    neapolitanPizza,
    newYorkPizza,
    sourdoughPizza,
    bigaPizza,
    romanTeglia,
    sourdoughSandwichLoaf,
    wholeWheatSourdough,
    seededSourdough,
    ryeSourdough,
    sourdoughBagels,
    sourdoughCiabatta,
  ]);

export function findGuidedRecipe(recipeId: string): GuidedRecipe | undefined {
  return GUIDED_RECIPES.find((recipe) => recipe.id === recipeId);
}

/** Returns the recipes of a pack, or the free recipes without `packId`. */
export function listGuidedRecipes(packId?: string): GuidedRecipe[] {
  return GUIDED_RECIPES.filter((recipe) => recipe.sourcePackId === packId);
}
