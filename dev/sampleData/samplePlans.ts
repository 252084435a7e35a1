import type { Transaction } from '@/db/database';
import { upsertPlans } from '@/db/repositories/plans';
import { MS_PER_DAY } from '@/lib/time';

export function insertSamplePlans(tx: Transaction, now: number): Promise<void> {
  return upsertPlans(tx, [
    {
      id: 'pizza-plan',
      recipeId: 'pizza',
      scaleFactor: 1,
      startAt: now + MS_PER_DAY,
      stageDurationsMin: {},
      updatedAt: now,
    },
  ]);
}
