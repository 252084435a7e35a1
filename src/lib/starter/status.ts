// Whether a starter is hungry, and when it can be mixed.
import { DOUBLED_RISE_PCT } from '../rise';
import { MS_PER_HOUR } from '../time';
import { ESTABLISHED_AGE_DAYS, getAgeDays } from './age';
import { type Cycle, getLatestRisePct, hasFallen } from './cycles';
import { forecastPeak, type PeakForecast } from './forecast';
import { getFeedDueAt, type Starter } from './starter';

const PEAK_WINDOW_BEFORE_MS = 0.5 * MS_PER_HOUR;
const PEAK_WINDOW_AFTER_MS = 2 * MS_PER_HOUR;

export interface StarterOverview {
  starter: Starter;
  /** The recent cycles, oldest first. */
  cycles: Cycle[];
}

type PhaseStatus =
  | { phase: 'archived' | 'overdue' | 'refrigerated' | 'unfed' | 'immature'; forecast?: undefined }
  | { phase: 'rising' | 'peak' | 'falling'; forecast: PeakForecast };

export type StarterStatus = PhaseStatus & {
  dueAt: number;
  lastFedAt: number | undefined;
  latestRisePct: number;
};

export function getNextFeedingAt({ starter, cycles }: StarterOverview): number {
  return getFeedDueAt(starter, cycles.at(-1)?.feeding.loggedAt);
}

/** Until a new culture has doubled, reaching the forecast's time does not make it ripe. */
function isImmature({ starter, cycles }: StarterOverview, now: number): boolean {
  return (
    getAgeDays(starter.establishedAt, now) < ESTABLISHED_AGE_DAYS &&
    cycles.flatMap(({ readings }) => readings).every(({ risePct }) => risePct < DOUBLED_RISE_PCT)
  );
}

function getPhaseStatus(overview: StarterOverview, now: number): PhaseStatus {
  const { starter, cycles } = overview;
  if (starter.isArchived) return { phase: 'archived' };
  if (getNextFeedingAt(overview) <= now) return { phase: 'overdue' };
  if (starter.storageLocation === 'fridge') return { phase: 'refrigerated' };

  const cycle = cycles.at(-1);
  const forecast = forecastPeak(cycles);
  if (!cycle || !forecast) return { phase: 'unfed' };
  if (!hasFallen(cycle) && now < forecast.time - PEAK_WINDOW_BEFORE_MS) {
    return { phase: 'rising', forecast };
  }
  if (isImmature(overview, now)) return { phase: 'immature' };
  const isPastPeak = hasFallen(cycle) || now > forecast.time + PEAK_WINDOW_AFTER_MS;
  return { phase: isPastPeak ? 'falling' : 'peak', forecast };
}

export function getStarterStatus(overview: StarterOverview, now: number): StarterStatus {
  const cycle = overview.cycles.at(-1);
  return {
    ...getPhaseStatus(overview, now),
    dueAt: getNextFeedingAt(overview),
    lastFedAt: cycle?.feeding.loggedAt,
    latestRisePct: getLatestRisePct(cycle),
  };
}

export function sortByNextFeeding(overviews: readonly StarterOverview[]): StarterOverview[] {
  return [...overviews].sort((first, second) => getNextFeedingAt(first) - getNextFeedingAt(second));
}
