import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { sharePdf, shareText } from '@/commands/documents';
import { createRecipe, deleteRecipe } from '@/commands/recipes';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { appendNameSuffix, type Recipe } from '@/lib/recipe';
import { formatSharedText } from '@/lib/recipeImport/sharedText/formatSharedText';
import { scaleRecipe } from '@/lib/scaling';
import { useRunCommand } from '@/state/useRunCommand';
import { IconButton } from '@/ui/IconButton';
import { useOverlay } from '@/ui/overlay/useOverlay';
import { goBack } from '@/ui/screen/goBack';

import { renderRecipeDocument } from './recipeDocument';

interface RecipeMenuButtonProps {
  recipe: Recipe;
  scaleFactor: number;
  activeBakeCount: number;
}

export function RecipeMenuButton({
  recipe,
  scaleFactor,
  activeBakeCount,
}: RecipeMenuButtonProps): ReactNode {
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  const { showDialog, showMenu, showToast } = useOverlay();

  async function handleDuplicate(): Promise<void> {
    const { value: copyId } = await runCommand(createRecipe, {
      ...recipe,
      name: appendNameSuffix(recipe.name, t('recipes.copySuffix')),
    });
    if (copyId === undefined) return;
    router.push(`/recipes/${copyId}`);
    showToast({ icon: 'copy', message: t('recipes.duplicated') });
  }

  function handleShareText(): void {
    void runCommand(shareText, formatSharedText(formatter, scaleRecipe(recipe, scaleFactor)));
  }

  function handleSharePdf(): void {
    void runCommand(sharePdf, recipe.name, renderRecipeDocument(formatter, recipe, scaleFactor));
  }

  async function handleDelete(): Promise<void> {
    const { isSuccess } = await runCommand(deleteRecipe, recipe.id);
    if (!isSuccess) return;
    goBack();
    showToast({ message: t('recipes.delete.done') });
  }

  function confirmDelete(): void {
    const sentences = [t('recipes.delete.message', { name: recipe.name })];
    if (activeBakeCount > 0) {
      sentences.push(t('recipes.delete.activeBakes', { count: activeBakeCount }));
    }
    showDialog({
      title: t('recipes.delete.title'),
      message: sentences.join(' '),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: handleDelete,
    });
  }

  function handlePress(): void {
    showMenu({
      title: recipe.name,
      items: [
        {
          icon: 'document-text-outline',
          label: t('recipes.notes.add'),
          onPress: () => router.push({ pathname: '/new-note', params: { recipeId: recipe.id } }),
        },
        { icon: 'copy-outline', label: t('recipes.actions.duplicate'), onPress: handleDuplicate },
        { icon: 'share-outline', label: t('share.asText'), onPress: handleShareText },
        { icon: 'print-outline', label: t('share.asPdf'), onPress: handleSharePdf },
        {
          icon: 'trash-outline',
          label: t('recipes.actions.delete'),
          isDestructive: true,
          onPress: confirmDelete,
        },
      ],
    });
  }

  return <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={handlePress} />;
}
