import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RecipePicker } from '@/components/RecipePicker';
import { t } from '@/i18n/i18n';
import { useRecipeSearch } from '@/state/recipes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

interface SheetRecipePickerProps {
  onSelect: (recipeId: string) => void;
  /** For a sheet that offers a new recipe in another way. */
  isEmptyStateHidden?: boolean;
}

/** A RecipePicker whose empty state replaces the sheet with the recipe editor. */
export function SheetRecipePicker({
  onSelect,
  isEmptyStateHidden,
}: SheetRecipePickerProps): ReactNode {
  const { data, isPending } = useRecipeSearch({ query: '' }, 1);
  if (isPending) return null;
  if (data?.totalCount !== 0) return <RecipePicker onSelect={({ id }) => onSelect(id)} />;
  if (isEmptyStateHidden) return null;

  return (
    <EmptyState
      illustration="boule"
      title={t('recipes.empty.title')}
      message={t('calculators.noRecipes')}
    >
      <Button
        variant="primary"
        icon="add"
        label={t('recipes.empty.create')}
        onPress={() => router.replace('/recipes/new')}
      />
    </EmptyState>
  );
}
