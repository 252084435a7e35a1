import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IllustratedCard } from '@/components/IllustratedCard';
import { describeGuidedRecipe } from '@/components/learn/describeGuidedRecipe';
import { getRecipeIllustration } from '@/components/recipeAppearance';
import type { GuidedRecipe } from '@/lib/learn/guidedRecipes';
import { findLockedPack, type Ownership } from '@/lib/learn/ownership';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { LockedBadge } from './LockedBadge';
import { getPremiumHref } from './premiumRoute';

interface GuidedRecipeCardProps {
  recipe: GuidedRecipe;
  ownership: Ownership;
}

export function GuidedRecipeCard({ recipe, ownership }: GuidedRecipeCardProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const lockedPack = findLockedPack(ownership, recipe.sourcePackId);
  return (
    <IllustratedCard
      illustration={getRecipeIllustration(recipe)}
      title={recipe.name}
      subtitle={describeGuidedRecipe(recipe)}
      onPress={() =>
        router.push(lockedPack ? getPremiumHref(lockedPack) : `/guided-recipes/${recipe.id}`)
      }
    >
      {lockedPack && <LockedBadge />}
      {!lockedPack && !isCompact && <Text variant="caption">{recipe.summary}</Text>}
    </IllustratedCard>
  );
}
