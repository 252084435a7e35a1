// The content of a backup and of an export file. Unfinished bakes, timers and settings stay on their phone.
import type { Bake } from '../bake';
import type { Plan } from '../planner/plan';
import type { ProductionSheet } from '../production/productionSheet';
import type { Note, Recipe } from '../recipe';
import type { Starter, StarterLog } from '../starter/starter';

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
