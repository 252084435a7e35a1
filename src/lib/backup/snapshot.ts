// The content of a backup and of an export file. Unfinished bakes, timers and settings stay on their phone.
import type { Bake } from '../bake';
import type { Plan } from '../planner/plan';
import type { ProductionSheet } from '../production/productionSheet';
import type { Note, Recipe } from '../recipe';
import type { Starter, StarterLog } from '../starter/starter';
import { MS_PER_SEC } from '../time';

export const SNAPSHOT_HEADER = { format: 'loafwright-backup', formatVersion: 1 } as const;

export interface VersionedRecord {
  id: string;
  updatedAt: number;
}

export interface DeletedRecord {
  id: string;
  deletedAt: number;
}

export interface Collections {
  recipes: Recipe[];
  notes: Note[];
  bakes: Bake[];
  plans: Plan[];
  starters: Starter[];
  starterLogs: StarterLog[];
  productionSheets: ProductionSheet[];
}

export const COLLECTION_NAMES = [
  'recipes',
  'notes',
  'bakes',
  'plans',
  'starters',
  'starterLogs',
  'productionSheets',
] as const satisfies (keyof Collections)[];

export interface Snapshot extends Collections {
  deletedRecords: DeletedRecord[];
}

/** Identifies one saved state of a record. */
export function getVersionKey({ id, updatedAt }: VersionedRecord): string {
  return `${id}.${updatedAt}`;
}

/**
 * Returns the time of the version that follows one from `previousTime`. It is always later, even
 * if `previousTime` came from a phone whose clock is ahead, so a merge keeps the change.
 */
export function calculateVersionTime(previousTime: number, now: number): number {
  // The jitter keeps two phones that change the same version from producing equal times.
  const jitterMs = now % MS_PER_SEC;
  return previousTime < now ? now : previousTime + 1 + jitterMs;
}
