import { recordDeletion } from '@/db/repositories/deletedRecords';
import { getNextVersionTime } from '@/db/repositories/recordVersions';
import { deleteStarterRow, findStarter, upsertStarters } from '@/db/repositories/starters';
import type { Starter, StarterContent } from '@/lib/starter/starter';

import { requireRecord } from './commandError';
import { commitChange } from './commitChange';
import type { Services } from './services';
import { writeStarterLog } from './starterLogs';

type StarterChanges = Partial<StarterContent & Pick<Starter, 'isArchived'>>;

/** `lastFedAt` becomes a feeding without weights. Returns the new starter's id. */
export function createStarter(
  services: Services,
  content: StarterContent,
  lastFedAt?: number,
): Promise<string> {
  return commitChange(services, async (tx, now) => {
    const starterId = services.createId();
    await upsertStarters(tx, [
      { ...content, id: starterId, isArchived: false, createdAt: now, updatedAt: now },
    ]);
    if (lastFedAt !== undefined) {
      const id = services.createId();
      await writeStarterLog(tx, { id, starterId, type: 'feed', loggedAt: lastFedAt }, now);
    }
    return starterId;
  });
}

export function updateStarter(
  services: Services,
  id: string,
  changes: StarterChanges,
): Promise<void> {
  return commitChange(services, async (tx, now) => {
    const starter = requireRecord(await findStarter(tx, id), id);
    const updatedAt = await getNextVersionTime(tx, id, now);
    await upsertStarters(tx, [{ ...starter, ...changes, updatedAt }]);
  });
}

/** Also deletes the starter's logs. */
export function deleteStarter(services: Services, id: string): Promise<void> {
  return commitChange(services, async (tx, now) => {
    await recordDeletion(tx, id, now);
    await deleteStarterRow(tx, id);
  });
}
