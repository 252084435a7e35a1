import { router, useNavigation } from 'expo-router';

import { deleteNote, saveNote } from '@/commands/notes';
import { createRecipe, deleteRecipe, updateRecipe } from '@/commands/recipes';
import { t } from '@/i18n/i18n';
import type { Recipe, RecipeContent } from '@/lib/recipe';
import { useRunCommand } from '@/state/useRunCommand';
import { useUndoToast } from '@/ui/overlay/useUndoToast';
import { goBack } from '@/ui/screen/goBack';

import type { NoteContent } from '../shared/calculation';
import type { PendingSave } from './pendingSave';

/**
 * Returns a function that writes a save, closes the sheet and offers Undo. A new or changed recipe
 * opens; a note returns to the calculator.
 */
export function useCommitSave(): (save: PendingSave) => Promise<void> {
  const runCommand = useRunCommand();
  const navigation = useNavigation();
  const showUndoToast = useUndoToast();

  function showSavedToast(message: string, onUndo: () => void): void {
    showUndoToast(message, onUndo, 'checkmark-circle');
  }

  async function undoCreate(recipeId: string): Promise<void> {
    const params = navigation.getState()?.routes.at(-1)?.params;
    const isRecipeOpen = params && 'id' in params && params.id === recipeId;
    const { isSuccess } = await runCommand(deleteRecipe, recipeId);
    if (isSuccess && isRecipeOpen) goBack();
  }

  async function commitCreate(content: RecipeContent): Promise<void> {
    const { value: recipeId } = await runCommand(createRecipe, {
      ...content,
      name: content.name.trim(),
    });
    if (recipeId === undefined) return;
    router.replace(`/recipes/${recipeId}`);
    showSavedToast(t('calculators.save.created'), () => undoCreate(recipeId));
  }

  async function commitUpdate(recipe: Recipe, content: RecipeContent): Promise<void> {
    const { isSuccess } = await runCommand(updateRecipe, recipe.id, content);
    if (!isSuccess) return;
    router.replace(`/recipes/${recipe.id}`);
    showSavedToast(t('calculators.save.updated'), () =>
      runCommand(updateRecipe, recipe.id, recipe),
    );
  }

  async function commitNote(recipe: Recipe, note: NoteContent): Promise<void> {
    const { value: noteId } = await runCommand(saveNote, { ...note, recipeId: recipe.id });
    if (noteId === undefined) return;
    goBack();
    showSavedToast(t('calculators.save.noted', { name: recipe.name }), () =>
      runCommand(deleteNote, noteId),
    );
  }

  return async function commitSave(save) {
    if (save.kind === 'create') await commitCreate(save.content);
    if (save.kind === 'update') await commitUpdate(save.recipe, save.content);
    if (save.kind === 'note') await commitNote(save.recipe, save.note);
  };
}
