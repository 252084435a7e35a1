import {
  findStarter,
  findStarterLog,
  listLogsSince,
  listRecentLogs,
  listStarterDueRecords,
  listStarters,
} from '@/db/repositories/starters';
import { applyBaselines, buildCycles } from '@/lib/starter/cycles';
import type { Starter, StarterLog } from '@/lib/starter/starter';
import type { StarterOverview } from '@/lib/starter/status';

import { useClockValue } from './clock';
import { type DatabaseQuery, useDatabaseQuery } from './useDatabaseQuery';

export interface StarterDetail extends StarterOverview {
  /** The logs behind `cycles`, oldest first. */
  recentLogs: StarterLog[];
}

function buildDetail(starter: Starter, allRecentLogs: readonly StarterLog[]): StarterDetail {
  const recentLogs = applyBaselines(allRecentLogs.filter((log) => log.starterId === starter.id));
  return { starter, recentLogs, cycles: buildCycles(recentLogs) };
}

export function useStarterOverviews(): DatabaseQuery<StarterOverview[]> {
  return useDatabaseQuery(['starterOverviews'], async (tx) => {
    const logs = await listRecentLogs(tx);
    return (await listStarters(tx)).map((starter) => buildDetail(starter, logs));
  });
}

export function useStarterDetail(id: string): DatabaseQuery<StarterDetail> {
  return useDatabaseQuery(['starterDetail', id], async (tx) => {
    const starter = await findStarter(tx, id);
    return starter && buildDetail(starter, await listRecentLogs(tx));
  });
}

/** The logs from the start of the cycle that contains `time`, oldest first. */
export function useStarterLogsSince(starterId: string, time: number): DatabaseQuery<StarterLog[]> {
  return useDatabaseQuery(
    ['starterLogs', starterId, time],
    async (tx) => applyBaselines(await listLogsSince(tx, starterId, time)),
    { keepsPreviousData: true },
  );
}

export function useStarterLog(id: string): DatabaseQuery<StarterLog> {
  return useDatabaseQuery(['starterLog', id], (tx) => findStarterLog(tx, id));
}

export function useOverdueStarterCount(): number {
  const records = useDatabaseQuery(['starterDueRecords'], listStarterDueRecords).data ?? [];
  return useClockValue((now) => records.filter(({ dueAt }) => dueAt <= now).length);
}
