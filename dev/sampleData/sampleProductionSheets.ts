import type { Transaction } from '@/db/database';
import { upsertProductionSheets } from '@/db/repositories/productionSheets';
import type { OrderLine } from '@/lib/production/productionSheet';
import { MS_PER_DAY } from '@/lib/time';

import { buildSampleRecipe, type SampleRecipeId } from './sampleRecipes';

const DELETED_RECIPE_LINE: OrderLine = {
  id: 'rye',
  recipeId: 'deleted',
  recipeName: 'Caraway rye',
  pieceCount: 12,
  pieceGrams: 750,
};

export function insertSampleProductionSheets(tx: Transaction, now: number): Promise<void> {
  const createdAt = now - 30 * MS_PER_DAY;

  function buildLine(recipeId: SampleRecipeId, pieceCount: number, pieceGrams: number): OrderLine {
    const recipeName = buildSampleRecipe(recipeId, now).name;
    return { id: `${recipeId}-${pieceGrams}`, recipeId, recipeName, pieceCount, pieceGrams };
  }

  return upsertProductionSheets(tx, [
    {
      id: 'saturday-market',
      name: 'Saturday market',
      lossPct: 2,
      mixerCapacityGrams: 15_000,
      lines: [
        buildLine('sourdough', 24, 900),
        buildLine('sourdough', 40, 90),
        buildLine('baguettes', 100, 350),
        buildLine('croissants', 96, 60),
        buildLine('brioche', 8, 500),
      ],
      createdAt,
      updatedAt: now,
    },
    {
      id: 'long-text',
      name: 'Wholesale standing order for the harbour festival weekend, two vans and the shop',
      lossPct: 0,
      mixerCapacityGrams: 120_000,
      lines: [
        DELETED_RECIPE_LINE,
        buildLine('long-text', 1001, 1250),
        buildLine('long-text', 10_000, 85),
      ],
      createdAt,
      updatedAt: now - 3 * MS_PER_DAY,
    },
  ]);
}
