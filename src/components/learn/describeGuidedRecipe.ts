import { formatApproximateDuration } from '@/i18n/durations';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import type { GuidedRecipe } from '@/lib/learn/guidedRecipes';
import { getTotalDurationMin } from '@/lib/recipe';

/** "Easy · 15 h · 1 loaf". */
export function describeGuidedRecipe(recipe: GuidedRecipe): string {
  return joinDetails(
    t(`learn.recipe.difficulties.${recipe.difficulty}`),
    formatApproximateDuration(getTotalDurationMin(recipe.stages)),
    recipe.yieldNote,
  );
}
