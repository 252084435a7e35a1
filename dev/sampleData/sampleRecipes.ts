import brioche from '@/data/recipes/brioche.json';
import croissants from '@/data/recipes/croissants.json';
import neapolitanPizza from '@/data/recipes/neapolitan-pizza.json';
import poolishBaguettes from '@/data/recipes/poolish-baguettes.json';
import type { Recipe, RecipeContent } from '@/lib/recipe';
import { recipeContentSchema } from '@/lib/recipeSchema';
import { getStageTemplate } from '@/lib/stageTemplates';
import { MS_PER_DAY } from '@/lib/time';

const COUNTRY_SOURDOUGH: RecipeContent = {
  name: 'Country sourdough',
  category: 'sourdough',
  yieldNote: '2 loaves',
  doughTempC: 24,
  ingredients: [
    { id: 'bread-flour', name: 'Bread flour', grams: 800, role: 'flour' },
    { id: 'whole-wheat', name: 'Whole wheat', grams: 100, role: 'flour' },
    { id: 'water', name: 'Water', grams: 650, role: 'water' },
    { id: 'starter', name: 'Starter', grams: 200, role: 'starter', stageId: 'mix' },
    { id: 'salt', name: 'Salt', grams: 20, role: 'salt', stageId: 'mix' },
  ],
  stages: getStageTemplate('sourdough'),
};

/** The longest name and largest weights that the layouts must hold. */
const LONG_TEXT_RECIPE: RecipeContent = {
  name: 'Saturday market slow-fermented toasted sesame and honey spelt batards, wholesale',
  category: 'other',
  ingredients: [
    {
      id: 'flour',
      name: 'Stone-ground organic heritage spelt flour from the mill down the valley',
      grams: 599_999,
      role: 'flour',
    },
    { id: 'water', name: 'Water', grams: 399_999.97, role: 'water' },
    { id: 'yeast', name: 'Instant yeast', grams: 0.03, role: 'other' },
  ],
  stages: getStageTemplate('bread'),
};

const CONTENTS = {
  sourdough: COUNTRY_SOURDOUGH,
  baguettes: poolishBaguettes,
  pizza: neapolitanPizza,
  croissants,
  brioche,
  'long-text': LONG_TEXT_RECIPE,
};

export type SampleRecipeId = keyof typeof CONTENTS;

export const SAMPLE_RECIPE_IDS: readonly SampleRecipeId[] = [
  'sourdough',
  'baguettes',
  'pizza',
  'croissants',
  'brioche',
  'long-text',
];

export function buildSampleRecipe(id: SampleRecipeId, now: number): Recipe {
  const createdAt = now - 60 * MS_PER_DAY;
  return { ...recipeContentSchema.parse(CONTENTS[id]), id, createdAt, updatedAt: createdAt };
}
