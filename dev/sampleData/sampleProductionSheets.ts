import type { Transaction } from '@/db/database';
import { upsertProductionSheets } from '@/db/repositories/productionSheets';

export function insertSampleProductionSheets(tx: Transaction, now: number): Promise<void> {
  const sourdough = { recipeId: 'sourdough', recipeName: 'Country sourdough' };
  return upsertProductionSheets(tx, [
    {
      id: 'saturday-market',
      name: 'Saturday market',
      lossPct: 2,
      mixerCapacityGrams: 15_000,
      lines: [
        { id: 'loaves', ...sourdough, pieceCount: 24, pieceGrams: 900 },
        { id: 'rolls', ...sourdough, pieceCount: 40, pieceGrams: 90 },
      ],
      createdAt: now,
      updatedAt: now,
    },
  ]);
}
