import type { ReactNode } from 'react';

import { formatApproximateDuration } from '@/i18n/durations';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { calculateFormula } from '@/lib/formula';
import { getTotalDurationMin, type RecipeContent } from '@/lib/recipe';
import { Divider, HighlightCard } from '@/ui/Card';
import { Illustration } from '@/ui/Illustration';
import { Column, Row } from '@/ui/Layout';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { getRecipeIllustration } from './recipeAppearance';

export function RecipeHeroCard({ recipe }: { recipe: RecipeContent }): ReactNode {
  const { formatPercent, formatWeight } = useFormatter();
  const isCompact = useIsCompactLayout();
  const { hydrationPct, effectiveHydrationPct, totalGrams } = calculateFormula(recipe.ingredients);
  // A dough made without water, such as brioche, would otherwise lead with 0%.
  const shownHydrationPct = hydrationPct === 0 ? effectiveHydrationPct : hydrationPct;
  const durationMin = getTotalDurationMin(recipe.stages);

  return (
    <HighlightCard tone="accent">
      <Row>
        <Column flex={1} gap="xs">
          <Text variant="label">
            {joinDetails(t(`recipes.categories.${recipe.category}`), recipe.yieldNote)}
          </Text>
          <Text role="heading" variant="title">
            {recipe.name}
          </Text>
        </Column>
        {!isCompact && <Illustration name={getRecipeIllustration(recipe).name} size={96} />}
      </Row>
      <Divider isStrong />
      <Row gap="md" justify="space-between" isWrapping>
        {shownHydrationPct !== undefined && (
          <Stat
            value={formatPercent(shownHydrationPct)}
            label={t(shownHydrationPct === hydrationPct ? 'recipes.hydration' : 'recipes.liquids')}
          />
        )}
        <Stat value={formatWeight(totalGrams)} label={t('recipes.dough')} />
        {durationMin > 0 && (
          <Stat value={formatApproximateDuration(durationMin)} label={t('recipes.totalTime')} />
        )}
      </Row>
    </HighlightCard>
  );
}
