import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import { IconButton } from '@/ui/IconButton';

export function AddRecipeButton(): ReactNode {
  return (
    <IconButton
      variant="floating"
      icon="add"
      label={t('recipes.add')}
      onPress={() => router.push('/recipes/new')}
    />
  );
}
