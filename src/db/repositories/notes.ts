import { desc, eq } from 'drizzle-orm';

import type { Note } from '@/lib/recipe';

import type { Transaction } from '../database';
import { omitNulls, upsertRows } from '../rows';
import { notes } from '../schema/recipes';

export async function findNote(tx: Transaction, id: string): Promise<Note | undefined> {
  const [row] = await tx.select().from(notes).where(eq(notes.id, id));
  return row && omitNulls(row);
}

/** Returns the recipe's notes, newest first. */
export async function listRecipeNotes(tx: Transaction, recipeId: string): Promise<Note[]> {
  const rows = await tx
    .select()
    .from(notes)
    .where(eq(notes.recipeId, recipeId))
    .orderBy(desc(notes.createdAt));
  return rows.map(omitNulls);
}

export function upsertNotes(tx: Transaction, records: readonly Note[]): Promise<void> {
  return upsertRows(tx, notes, records);
}

export async function deleteNoteRow(tx: Transaction, id: string): Promise<void> {
  await tx.delete(notes).where(eq(notes.id, id));
}
