import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { useRecipe } from '@/state/recipes';

import { RecipeEditor } from './RecipeEditor';

export function EditRecipeScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecipe(id);
  return (
    <QueryBoundary query={query}>
      {(recipe) => <RecipeEditor draft={recipe} recipeId={recipe.id} />}
    </QueryBoundary>
  );
}
