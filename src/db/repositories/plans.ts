import { eq } from 'drizzle-orm';

import type { DueRecord } from '@/lib/notificationSchedule';
import type { Plan } from '@/lib/planner/plan';
import { DEFAULT_QUIET_HOURS } from '@/lib/planner/quietHours';

import type { Transaction } from '../database';
import { omitNulls, upsertRows } from '../rows';
import { plans } from '../schema/plans';
import { recipes } from '../schema/recipes';
import { defineStoredValue } from './storedValue';

export const storedQuietHours = defineStoredValue('quietHours', DEFAULT_QUIET_HOURS);

export async function findPlan(tx: Transaction, id: string): Promise<Plan | undefined> {
  const [row] = await tx.select().from(plans).where(eq(plans.id, id));
  return row && omitNulls(row);
}

/** Returns every plan, earliest start first. */
export async function listPlans(tx: Transaction): Promise<Plan[]> {
  return (await tx.select().from(plans).orderBy(plans.startAt)).map(omitNulls);
}

export function listPlanDueRecords(tx: Transaction): Promise<DueRecord[]> {
  return tx
    .select({ id: plans.id, name: recipes.name, dueAt: plans.startAt })
    .from(plans)
    .innerJoin(recipes, eq(recipes.id, plans.recipeId));
}

export function upsertPlans(tx: Transaction, records: readonly Plan[]): Promise<void> {
  return upsertRows(tx, plans, records);
}

export async function deletePlanRow(tx: Transaction, id: string): Promise<void> {
  await tx.delete(plans).where(eq(plans.id, id));
}
