import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IllustratedCard } from '@/components/IllustratedCard';
import { describeGuidedRecipe } from '@/components/learn/describeGuidedRecipe';
import { CATEGORY_ILLUSTRATIONS } from '@/components/recipeAppearance';
import type { GuidedRecipe } from '@/lib/learn/guidedRecipes';
import { findLockedPack, type Ownership } from '@/lib/learn/ownership';
import { Text } from '@/ui/Text';

import { LockedBadge } from './LockedBadge';
import { getPremiumHref } from './premiumRoute';

interface GuidedRecipeCardProps {
  recipe: GuidedRecipe;
  ownership: Ownership;
}

export function GuidedRecipeCard({ recipe, ownership }: GuidedRecipeCardProps): ReactNode {
  const lockedPack = findLockedPack(ownership, recipe.sourcePackId);
  return (
    <IllustratedCard
      illustration={CATEGORY_ILLUSTRATIONS[recipe.category]}
      title={recipe.name}
      subtitle={describeGuidedRecipe(recipe)}
      onPress={() =>
        router.push(lockedPack ? getPremiumHref(lockedPack) : `/guided-recipes/${recipe.id}`)
      }
    >
      {lockedPack ? <LockedBadge /> : <Text variant="caption">{recipe.summary}</Text>}
    </IllustratedCard>
  );
}
