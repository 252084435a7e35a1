import { eq, isNull } from 'drizzle-orm';

import type { Timer } from '@/lib/timer';

import type { Transaction } from '../database';
import { omitNulls, upsertRows } from '../rows';
import { timers } from '../schema/bakes';

export async function findTimer(tx: Transaction, id: string): Promise<Timer | undefined> {
  const [row] = await tx.select().from(timers).where(eq(timers.id, id));
  return row && omitNulls(row);
}

export async function findBakeTimer(tx: Transaction, bakeId: string): Promise<Timer | undefined> {
  const [row] = await tx.select().from(timers).where(eq(timers.bakeId, bakeId));
  return row && omitNulls(row);
}

export async function listTimers(tx: Transaction): Promise<Timer[]> {
  return (await tx.select().from(timers)).map(omitNulls);
}

export async function countRunningTimers(tx: Transaction): Promise<number> {
  return await tx.$count(timers, isNull(timers.pausedAt));
}

export function upsertTimer(tx: Transaction, timer: Timer): Promise<void> {
  return upsertRows(tx, timers, [timer]);
}

export async function deleteTimerRow(tx: Transaction, id: string): Promise<void> {
  await tx.delete(timers).where(eq(timers.id, id));
}

export async function deleteBakeTimer(tx: Transaction, bakeId: string): Promise<void> {
  await tx.delete(timers).where(eq(timers.bakeId, bakeId));
}
