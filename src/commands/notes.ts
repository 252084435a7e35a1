import { clearDeletion, recordDeletion } from '@/db/repositories/deletedRecords';
import { deleteNoteRow, upsertNotes } from '@/db/repositories/notes';
import { findRecipe } from '@/db/repositories/recipes';
import { getNextVersionTime } from '@/db/repositories/recordVersions';
import type { Note } from '@/lib/recipe';

import { requireRecord } from './commandError';
import { commitChange } from './commitChange';
import type { Services } from './services';

type NoteInput = Pick<Note, 'recipeId' | 'text' | 'ambientTempC'> & Partial<Note>;

/** Creates a note when `input` has no id; otherwise updates or restores it. Returns its id. */
export function saveNote(services: Services, input: NoteInput): Promise<string> {
  return commitChange(services, async (tx, now) => {
    requireRecord(await findRecipe(tx, input.recipeId), input.recipeId);
    const { id = services.createId(), createdAt = now } = input;
    const updatedAt = await getNextVersionTime(tx, id, now);
    await upsertNotes(tx, [{ ...input, id, createdAt, updatedAt }]);
    await clearDeletion(tx, id);
    return id;
  });
}

export function deleteNote(services: Services, id: string): Promise<void> {
  return commitChange(services, async (tx, now) => {
    await recordDeletion(tx, id, now);
    await deleteNoteRow(tx, id);
  });
}
