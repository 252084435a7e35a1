export const STORAGE_LOCATIONS = ['counter', 'fridge'] as const;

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
  risePct?: number;
  updatedAt: number;
}
