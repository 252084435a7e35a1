import { saveStarterLog } from '@/commands/starterLogs';
import { createStarter } from '@/commands/starters';
import { MS_PER_DAY, MS_PER_HOUR } from '@/lib/time';

import { NOW } from './clock';

/** A 1:2:2 feeding at 24 °C. */
export const STANDARD_FEEDING = {
  retainedStarterGrams: 20,
  flourGrams: 40,
  waterGrams: 40,
  tempC: 24,
};

const STARTER_CONTENT = {
  name: 'Rye mother',
  flourType: 'Rye',
  feedIntervalHr: 12,
  establishedAt: NOW - 100 * MS_PER_DAY,
  storageLocation: 'counter',
};

/** Negative `hours` are in the past. */
export function getTimeAtHour(hours) {
  return NOW + hours * MS_PER_HOUR;
}

export function buildStarter(overrides = {}) {
  return {
    ...STARTER_CONTENT,
    id: 'starter',
    isArchived: false,
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildLog(type, hour, overrides = {}) {
  return {
    id: `${type}:${hour}`,
    starterId: 'starter',
    type,
    loggedAt: getTimeAtHour(hour),
    updatedAt: NOW,
    ...overrides,
  };
}

/** `risePctByHour` maps whole hours after the feeding to the rise measured then. */
export function buildCycle(fedAtHour, risePctByHour = {}, feeding = STANDARD_FEEDING) {
  return {
    feeding: buildLog('feed', fedAtHour, feeding),
    readings: Object.entries(risePctByHour).map(([elapsedHr, risePct]) => ({
      time: getTimeAtHour(fedAtHour + Number(elapsedHr)),
      risePct,
    })),
  };
}

export function seedLog(services, starterId, type, hour, overrides = {}) {
  return saveStarterLog(services, { starterId, type, loggedAt: getTimeAtHour(hour), ...overrides });
}

/** Stores a starter with a 12-hour interval and one feeding, and returns its id. */
export async function seedStarter(
  services,
  { fedAtHour = -3, feeding = STANDARD_FEEDING, ...overrides } = {},
) {
  const starterId = await createStarter(services, { ...STARTER_CONTENT, ...overrides });
  await seedLog(services, starterId, 'feed', fedAtHour, feeding);
  return starterId;
}
