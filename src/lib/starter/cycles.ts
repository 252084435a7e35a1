// A cycle is one feeding and the rises logged before the next. Every list is oldest first.
import { calculateRisePct } from '../rise';
import type { StarterLog } from './starter';

export const MIN_HEALTHY_RISE_PCT = 50;

/** A reading counts as close to its cycle's maximum from this fraction of it. */
const NEAR_MAXIMUM_FRACTION = 0.95;
const FALLEN_FRACTION = 0.9;

export interface RisePoint {
  time: number;
  risePct: number;
}

export interface Cycle {
  feeding: StarterLog;
  readings: RisePoint[];
}

export function findFeedingAt(logs: readonly StarterLog[], time: number): StarterLog | undefined {
  return logs.findLast((log) => log.type === 'feed' && log.loggedAt <= time);
}

/** Recalculates `risePct` from each measured height, so that it follows an edited baseline. */
export function applyBaselines(logs: readonly StarterLog[]): StarterLog[] {
  let baselineMm: number | undefined;
  return logs.map((log) => {
    if (log.type === 'feed') {
      baselineMm = log.heightMm;
      return log;
    }
    if (log.heightMm === undefined || baselineMm === undefined) return log;
    return { ...log, risePct: calculateRisePct(log.heightMm, baselineMm) };
  });
}

/** A rise that precedes every feeding belongs to no cycle. */
export function buildCycles(logs: readonly StarterLog[]): Cycle[] {
  const cycles: Cycle[] = [];
  for (const log of logs) {
    if (log.type === 'feed') {
      cycles.push({ feeding: log, readings: [] });
    } else if (log.risePct !== undefined) {
      cycles.at(-1)?.readings.push({ time: log.loggedAt, risePct: log.risePct });
    }
  }
  return cycles;
}

/** The cycle's maximum rise, at the time of the first reading that came close to it. */
export function findPeak({ readings }: Cycle): RisePoint | undefined {
  const maxRisePct = Math.max(...readings.map(({ risePct }) => risePct));
  const reading = readings.find(({ risePct }) => risePct >= maxRisePct * NEAR_MAXIMUM_FRACTION);
  return reading && { time: reading.time, risePct: maxRisePct };
}

export function getLatestRisePct(cycle: Cycle | undefined): number {
  return cycle?.readings.at(-1)?.risePct ?? 0;
}

export function hasFallen(cycle: Cycle): boolean {
  const peak = findPeak(cycle);
  return peak !== undefined && getLatestRisePct(cycle) < peak.risePct * FALLEN_FRACTION;
}
