import { findBake, findBestBake } from '@/db/repositories/bakes';
import type { Bake } from '@/lib/bake';
import { listLoggedStages, type LoggedStage } from '@/lib/bulk/loggedStage';

import { type DatabaseQuery, useDatabaseQuery } from './useDatabaseQuery';

/** An unfinished bake counts as not found. */
export function useFinishedBake(id: string): DatabaseQuery<Bake> {
  return useDatabaseQuery(['finishedBake', id], async (tx) => {
    const bake = await findBake(tx, id);
    return bake?.finishedAt === undefined ? undefined : bake;
  });
}

export function useBestBake(recipeId: string): DatabaseQuery<Bake> {
  return useDatabaseQuery(['bestBake', recipeId], (tx) => findBestBake(tx, recipeId));
}

export function useLoggedStage(bakeId: string, stageIndex: number): DatabaseQuery<LoggedStage> {
  return useDatabaseQuery(['loggedStage', bakeId, stageIndex], async (tx) => {
    const bake = await findBake(tx, bakeId);
    return bake && listLoggedStages(bake)[stageIndex];
  });
}
