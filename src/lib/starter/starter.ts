import type { NumberRange } from '../limits';
import { MS_PER_HOUR } from '../time';

export const STORAGE_LOCATIONS = ['counter', 'fridge'] as const;

const FRIDGE_INTERVAL_HR = 168;

export const FEED_INTERVAL_HR_RANGE: NumberRange = {
  quantity: 'hours',
  min: 4,
  max: 168,
  isInteger: true,
};
export const HEIGHT_MM_RANGE: NumberRange = { quantity: 'millimetres', min: 1, max: 1000 };
export const RISE_PCT_RANGE: NumberRange = { quantity: 'percent', min: 0, max: 500 };

export interface Starter {
  id: string;
  name: string;
  flourType: string;
  /** Applies on the counter. In the fridge the interval is one week. */
  feedIntervalHr: number;
  /** When the culture was begun, which can be long before `createdAt`. */
  establishedAt: number;
  storageLocation: (typeof STORAGE_LOCATIONS)[number];
  isArchived: boolean;
  createdAt: number;
  updatedAt: number;
}

export interface StarterLog {
  id: string;
  starterId: string;
  type: 'feed' | 'rise';
  loggedAt: number;
  flourGrams?: number;
  waterGrams?: number;
  retainedStarterGrams?: number;
  tempC?: number;
  /** On a feeding, the baseline; on a rise, the measured height. */
  heightMm?: number;
  /** On a rise with `heightMm`, it applies only while the preceding feeding has no baseline. */
  risePct?: number;
  updatedAt: number;
}

export type StarterContent = Omit<Starter, 'id' | 'isArchived' | 'createdAt' | 'updatedAt'>;

/** A starter that has never been fed counts from its creation. */
export function getFeedDueAt(starter: Starter, lastFedAt: number | undefined): number {
  const intervalHr =
    starter.storageLocation === 'fridge' ? FRIDGE_INTERVAL_HR : starter.feedIntervalHr;
  return (lastFedAt ?? starter.createdAt) + intervalHr * MS_PER_HOUR;
}
