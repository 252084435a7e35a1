import { upsertNotes } from '@/db/repositories/notes';
import { upsertRecipes } from '@/db/repositories/recipes';
import type { RecipeContent } from '@/lib/recipe';
import { splitNoteText } from '@/lib/recipeImport/splitNoteText';
import { recipeContentSchema } from '@/lib/recipeSchema';

import { commitChange } from './commitChange';
import type { Services } from './services';

/** Stores the recipe and `noteText`, which may be empty, in one transaction. Returns the recipe's id. */
export function createRecipeWithNote(
  services: Services,
  content: RecipeContent,
  noteText: string,
): Promise<string> {
  return commitChange(services, async (tx, now) => {
    const recipeId = services.createId();
    const timestamps = { createdAt: now, updatedAt: now };
    await upsertRecipes(tx, [
      { ...recipeContentSchema.parse(content), id: recipeId, ...timestamps },
    ]);
    await upsertNotes(
      tx,
      splitNoteText(noteText).map((text) => ({
        id: services.createId(),
        recipeId,
        text,
        ...timestamps,
      })),
    );
    return recipeId;
  });
}
