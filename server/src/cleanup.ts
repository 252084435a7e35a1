// Removes expired codes, sessions and rate-limit counters. Safe to run in every process.
import { lte } from 'drizzle-orm';

import type { Database } from './db/database.js';
import { rateLimits, sessions, signInCodes } from './db/schema.js';
import type { Dependencies } from './dependencies.js';

const CLEANUP_INTERVAL_MS = 15 * 60 * 1000;

type CleanupDependencies = Pick<Dependencies, 'database' | 'clock' | 'logger'>;

export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  await database.delete(sessions).where(lte(sessions.expiresAt, now));
  await database.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}

/** Returns a function that cancels the schedule. */
export function scheduleCleanup({ database, clock, logger }: CleanupDependencies): () => void {
  const interval = setInterval(() => {
    deleteExpiredRows(database, clock.getCurrentTime()).catch((error: unknown) => {
      logger.error({ err: error }, 'cleanup failed');
    });
  }, CLEANUP_INTERVAL_MS);
  return () => {
    clearInterval(interval);
  };
}
