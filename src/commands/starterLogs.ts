import type { Transaction } from '@/db/database';
import { clearDeletion, recordDeletion } from '@/db/repositories/deletedRecords';
import { getNextVersionTime } from '@/db/repositories/recordVersions';
import {
  deleteStarterLogRow,
  findLastFeeding,
  findStarter,
  upsertStarterLogs,
} from '@/db/repositories/starters';
import type { StarterLog } from '@/lib/starter/starter';

import { CommandError, requireRecord } from './commandError';
import { commitChange } from './commitChange';
import type { Services } from './services';

/** `loggedAt` defaults to the current time. */
export type StarterLogInput = Pick<StarterLog, 'starterId' | 'type'> & Partial<StarterLog>;

export async function writeStarterLog(
  tx: Transaction,
  input: StarterLogInput & Pick<StarterLog, 'id'>,
  now: number,
): Promise<void> {
  const { id, starterId, loggedAt = now } = input;
  requireRecord(await findStarter(tx, starterId), starterId);
  if (loggedAt > now) {
    throw new CommandError(
      'starter.time.futureError',
      `loggedAt must be at most ${now}, received ${loggedAt}`,
    );
  }
  const updatedAt = await getNextVersionTime(tx, id, now);
  await upsertStarterLogs(tx, [{ ...input, loggedAt, updatedAt }]);
  await clearDeletion(tx, id);
}

/**
 * Creates a log when `input` has no id; otherwise updates or restores it. Returns its id.
 * `baselineMm` is stored on the feeding that precedes the log, if that feeding has none.
 */
export function saveStarterLog(
  services: Services,
  input: StarterLogInput,
  baselineMm?: number,
): Promise<string> {
  return commitChange(services, async (tx, now) => {
    const { id = services.createId(), starterId, loggedAt = now } = input;
    await writeStarterLog(tx, { ...input, id }, now);
    if (baselineMm !== undefined) {
      const feeding = await findLastFeeding(tx, starterId, loggedAt);
      if (feeding && feeding.heightMm === undefined) {
        await writeStarterLog(tx, { ...feeding, heightMm: baselineMm }, now);
      }
    }
    return id;
  });
}

/** Logs a copy of the last feeding at the current time, and returns its id. */
export function repeatLastFeeding(services: Services, starterId: string): Promise<string> {
  return commitChange(services, async (tx, now) => {
    const id = services.createId();
    const lastFeeding = await findLastFeeding(tx, starterId, now);
    await writeStarterLog(tx, { ...lastFeeding, id, starterId, type: 'feed', loggedAt: now }, now);
    return id;
  });
}

export function deleteStarterLog(services: Services, id: string): Promise<void> {
  return commitChange(services, async (tx, now) => {
    await recordDeletion(tx, id, now);
    await deleteStarterLogRow(tx, id);
  });
}
