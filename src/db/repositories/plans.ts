import { eq } from 'drizzle-orm';

import type { DueRecord } from '@/lib/notificationSchedule';
import type { Plan } from '@/lib/planner/plan';

import type { Transaction } from '../database';
import { upsertRows } from '../rows';
import { plans } from '../schema/plans';
import { recipes } from '../schema/recipes';

export function listPlanDueRecords(tx: Transaction): Promise<DueRecord[]> {
  return tx
    .select({ id: plans.id, name: recipes.name, dueAt: plans.startAt })
    .from(plans)
    .innerJoin(recipes, eq(recipes.id, plans.recipeId));
}

export function upsertPlans(tx: Transaction, records: readonly Plan[]): Promise<void> {
  return upsertRows(tx, plans, records);
}
