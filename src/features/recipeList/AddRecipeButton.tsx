import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import { IconButton } from '@/ui/IconButton';
import { useOverlay } from '@/ui/overlay/useOverlay';

export function AddRecipeButton(): ReactNode {
  const { showMenu } = useOverlay();

  function handlePress(): void {
    showMenu({
      title: t('recipes.add'),
      items: [
        {
          icon: 'create-outline',
          label: t('editor.new'),
          description: t('editor.newHint'),
          onPress: () => router.push('/recipes/new'),
        },
        {
          icon: 'clipboard-outline',
          label: t('paste.title'),
          description: t('paste.menuHint'),
          onPress: () => router.push('/recipes/paste'),
        },
      ],
    });
  }

  return (
    <IconButton variant="floating" icon="add" label={t('recipes.add')} onPress={handlePress} />
  );
}
