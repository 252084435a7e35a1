import type { Transaction } from '@/db/database';
import { upsertStarterLogs, upsertStarters } from '@/db/repositories/starters';
import type { Starter, StarterLog } from '@/lib/starter/starter';
import { MS_PER_DAY, MS_PER_HOUR } from '@/lib/time';

const BASELINE_MM = 40;

/** One cycle's readings: hours after the feeding, and the rise as a fraction of the peak. */
const READINGS = [
  { elapsedHr: 1.5, riseFraction: 0.1 },
  { elapsedHr: 3.5, riseFraction: 0.58 },
  { elapsedHr: 6, riseFraction: 1 },
  { elapsedHr: 8.5, riseFraction: 0.84 },
  { elapsedHr: 11.5, riseFraction: 0.56 },
];

interface SampleStarter {
  starter: Pick<Starter, 'id' | 'name' | 'flourType'> & Partial<Starter>;
  ageDays: number;
  hoursSinceFeeding: number;
  cycleCount: number;
  /** `cycleIndex` is 0 for the oldest cycle. */
  getPeakPct: (cycleIndex: number) => number;
}

const SAMPLE_STARTERS: SampleStarter[] = [
  {
    starter: { id: 'rye-mother', name: 'Rye mother', flourType: 'Rye', feedIntervalHr: 12 },
    ageDays: 245,
    hoursSinceFeeding: 3.8,
    cycleCount: 40,
    getPeakPct: (cycleIndex) => 105 + cycleIndex + 14 * Math.sin(2 * cycleIndex),
  },
  {
    starter: { id: 'overdue', name: 'Old faithful', flourType: 'White' },
    ageDays: 1200,
    hoursSinceFeeding: 27,
    cycleCount: 6,
    getPeakPct: (cycleIndex) => 100 - 15 * cycleIndex,
  },
  {
    starter: { id: 'young', name: 'First try', flourType: 'Wholemeal' },
    ageDays: 4.1,
    hoursSinceFeeding: 1,
    cycleCount: 5,
    getPeakPct: (cycleIndex) => (cycleIndex === 2 ? 70 : 15),
  },
  {
    starter: {
      id: 'chilled',
      name: 'Pizza madre',
      flourType: 'Tipo 00',
      storageLocation: 'fridge',
    },
    ageDays: 400,
    hoursSinceFeeding: 75,
    cycleCount: 4,
    getPeakPct: () => 90,
  },
  {
    starter: { id: 'archived', name: 'Spelt experiment', flourType: 'Spelt', isArchived: true },
    ageDays: 90,
    hoursSinceFeeding: 1000,
    cycleCount: 3,
    getPeakPct: () => 70,
  },
];

/** Its peak follows the seasons. 6,000 logs span two years. */
const LONG_HISTORY_STARTER: Omit<SampleStarter, 'cycleCount'> = {
  starter: { id: 'two-years', name: 'Bakery levain', flourType: 'White', feedIntervalHr: 18 },
  ageDays: 760,
  hoursSinceFeeding: 12,
  getPeakPct: (cycleIndex) => 130 - 35 * Math.cos(cycleIndex / 78) + 12 * Math.sin(cycleIndex / 7),
};

function buildCycleLogs(feeding: StarterLog, peakPct: number): StarterLog[] {
  const rises = READINGS.map(({ elapsedHr, riseFraction }, index): StarterLog => {
    const risePct = Math.round(peakPct * riseFraction);
    return {
      id: `${feeding.id}-rise-${index}`,
      starterId: feeding.starterId,
      type: 'rise',
      loggedAt: feeding.loggedAt + elapsedHr * MS_PER_HOUR,
      heightMm: Math.round(BASELINE_MM * (1 + risePct / 100)),
      risePct,
      updatedAt: feeding.updatedAt,
    };
  });
  return [feeding, ...rises];
}

async function insertSample(tx: Transaction, sample: SampleStarter, now: number): Promise<void> {
  const establishedAt = Math.round(now - sample.ageDays * MS_PER_DAY);
  const starter: Starter = {
    feedIntervalHr: 24,
    storageLocation: 'counter',
    isArchived: false,
    establishedAt,
    createdAt: establishedAt,
    updatedAt: now,
    ...sample.starter,
  };
  const cycles = Array.from({ length: sample.cycleCount }, (_, cycleIndex) => {
    const laterCycleCount = sample.cycleCount - 1 - cycleIndex;
    const elapsedHr = sample.hoursSinceFeeding + laterCycleCount * starter.feedIntervalHr;
    const feeding: StarterLog = {
      id: `${starter.id}-feed-${cycleIndex}`,
      starterId: starter.id,
      type: 'feed',
      loggedAt: Math.round(now - elapsedHr * MS_PER_HOUR),
      retainedStarterGrams: 25,
      flourGrams: 50,
      waterGrams: 50,
      tempC: 24,
      heightMm: BASELINE_MM,
      updatedAt: now,
    };
    return buildCycleLogs(feeding, sample.getPeakPct(cycleIndex));
  });
  await upsertStarters(tx, [starter]);
  await upsertStarterLogs(
    tx,
    cycles.flat().filter(({ loggedAt }) => loggedAt <= now),
  );
}

export async function insertSampleStarters(tx: Transaction, now: number): Promise<void> {
  for (const sample of SAMPLE_STARTERS) await insertSample(tx, sample, now);
}

export function insertLongHistoryStarter(
  tx: Transaction,
  logCount: number,
  now: number,
): Promise<void> {
  const cycleCount = Math.ceil(logCount / (READINGS.length + 1));
  return insertSample(tx, { ...LONG_HISTORY_STARTER, cycleCount }, now);
}
