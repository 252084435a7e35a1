import { DOUBLED_RISE_PCT } from '../rise';
import { ESTABLISHED_AGE_DAYS, getAgeDays } from './age';
import { findPeak, MIN_HEALTHY_RISE_PCT } from './cycles';
import type { StarterOverview } from './status';

export interface StarterHealth {
  level: 'establishing' | 'unmeasured' | 'weak' | 'active' | 'strong';
  /** 1 during the culture's first 24 hours. */
  dayNumber: number;
  /** The peak that `level` is based on. */
  peakRisePct?: number;
}

/** Age comes first. The current cycle is ignored, because a just-fed starter has not risen yet. */
export function assessHealth({ starter, cycles }: StarterOverview, now: number): StarterHealth {
  const ageDays = getAgeDays(starter.establishedAt, now);
  const dayNumber = Math.floor(ageDays) + 1;
  if (ageDays < ESTABLISHED_AGE_DAYS) return { level: 'establishing', dayNumber };

  const completedPeaks = cycles.slice(0, -1).flatMap((cycle) => findPeak(cycle) ?? []);
  const peakRisePct = completedPeaks.at(-1)?.risePct;
  if (peakRisePct === undefined) return { level: 'unmeasured', dayNumber };
  if (peakRisePct < MIN_HEALTHY_RISE_PCT) return { level: 'weak', dayNumber, peakRisePct };
  return { level: peakRisePct < DOUBLED_RISE_PCT ? 'active' : 'strong', dayNumber, peakRisePct };
}
