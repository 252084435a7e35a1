import { deleteBakeHistory } from '@/db/repositories/bakes';
import { recordDeletion } from '@/db/repositories/deletedRecords';
import { deleteRecipeRow, findRecipe, upsertRecipes } from '@/db/repositories/recipes';
import { getNextVersionTime } from '@/db/repositories/recordVersions';
import type { RecipeContent } from '@/lib/recipe';
import { recipeContentSchema } from '@/lib/recipeSchema';

import { requireRecord } from './commandError';
import { commitChange } from './commitChange';
import type { Services } from './services';

/** Returns the new recipe's id. An invalid recipe is refused, because a backup could not restore it. */
export function createRecipe(services: Services, content: RecipeContent): Promise<string> {
  return commitChange(services, async (tx, now) => {
    const id = services.createId();
    await upsertRecipes(tx, [
      { ...recipeContentSchema.parse(content), id, createdAt: now, updatedAt: now },
    ]);
    return id;
  });
}

export function updateRecipe(
  services: Services,
  id: string,
  content: RecipeContent,
): Promise<void> {
  return commitChange(services, async (tx, now) => {
    const { createdAt } = requireRecord(await findRecipe(tx, id), id);
    const updatedAt = await getNextVersionTime(tx, id, now);
    await upsertRecipes(tx, [{ ...recipeContentSchema.parse(content), id, createdAt, updatedAt }]);
  });
}

/** Also deletes the recipe's notes and history. An unfinished bake continues from its snapshot. */
export function deleteRecipe(services: Services, id: string): Promise<void> {
  return commitChange(services, async (tx, now) => {
    await deleteBakeHistory(tx, id);
    await recordDeletion(tx, id, now);
    await deleteRecipeRow(tx, id);
  });
}
