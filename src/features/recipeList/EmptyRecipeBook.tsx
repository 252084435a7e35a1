import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

export function EmptyRecipeBook(): ReactNode {
  return (
    <EmptyState
      tone="accent"
      illustration="bowl"
      title={t('recipes.empty.title')}
      message={t('recipes.empty.message')}
    >
      <Button
        variant="inverse"
        icon="add"
        label={t('recipes.empty.create')}
        onPress={() => router.push('/recipes/new')}
      />
      <Button label={t('recipes.empty.browse')} onPress={() => router.navigate('/learn')} />
    </EmptyState>
  );
}
