// The change that the save sheet previews and then writes.
import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import { type Dough, listIngredientChanges } from '@/lib/calculators/ingredientEdits';
import { calculateFormula } from '@/lib/formula';
import { appendNameSuffix, type Recipe, type RecipeContent } from '@/lib/recipe';
import { recipeContentSchema } from '@/lib/recipeSchema';

import type { NoteContent, RecipeUpdate } from '../shared/calculation';

export type PendingSave =
  | { kind: 'create'; content: RecipeContent }
  | { kind: 'update'; recipe: Recipe; content: RecipeContent }
  | { kind: 'note'; recipe: Recipe; note: NoteContent }
  | { kind: 'refused'; reason: string };

function refuseIfInvalid(save: PendingSave & { content: RecipeContent }): PendingSave {
  return recipeContentSchema.safeParse(save.content).success
    ? save
    : { kind: 'refused', reason: t('calculators.save.invalid') };
}

/** With a loaded recipe, the new one is a copy of it. */
export function prepareNewRecipe(
  { formatPercent }: Formatter,
  dough: Dough,
  loadedRecipe: Recipe | undefined,
): PendingSave {
  if (loadedRecipe) {
    const name = appendNameSuffix(loadedRecipe.name, t('recipes.copySuffix'));
    return refuseIfInvalid({ kind: 'create', content: { ...loadedRecipe, ...dough, name } });
  }
  const { effectiveHydrationPct = 0 } = calculateFormula(dough.ingredients);
  const name = t('calculators.save.defaultName', { pct: formatPercent(effectiveHydrationPct) });
  const category = dough.ingredients.some((row) => row.role === 'starter') ? 'sourdough' : 'bread';
  return refuseIfInvalid({ kind: 'create', content: { ...dough, name, category } });
}

export function prepareUpdate(recipe: Recipe, update: RecipeUpdate): PendingSave {
  if ('refusal' in update) return { kind: 'refused', reason: update.refusal };
  const content = { ...recipe, ...update };
  if (listIngredientChanges(recipe.ingredients, content.ingredients).length === 0) {
    return { kind: 'refused', reason: t('calculators.save.unchanged', { name: recipe.name }) };
  }
  return refuseIfInvalid({ kind: 'update', recipe, content });
}

export function isNameMissing(save: PendingSave): boolean {
  return save.kind === 'create' && save.content.name.trim() === '';
}
