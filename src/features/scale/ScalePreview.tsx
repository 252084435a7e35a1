import type { ReactNode } from 'react';

import { WeightRow } from '@/components/WeightRow';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { formatScaleFactor } from '@/i18n/recipeText';
import { calculateFormula } from '@/lib/formula';
import type { Recipe } from '@/lib/recipe';
import { roundGrams, scaleRecipe } from '@/lib/scaling';
import { Badge } from '@/ui/Badge';
import { HighlightCard, ListCard } from '@/ui/Card';
import { FittedNumber } from '@/ui/FittedNumber';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';

function formatDoughWeight({ formatWeight }: Formatter, recipe: Recipe, factor: number): string {
  return formatWeight(roundGrams(calculateFormula(recipe.ingredients).totalGrams * factor));
}

/** The result in one line, for when its card is scrolled out of view. */
export function ScaleSummary({ recipe, factor }: { recipe: Recipe; factor: number }): ReactNode {
  const formatter = useFormatter();
  return (
    <Row justify="space-between" isWrapping>
      <Text variant="label" color="textSecondary">
        {t('recipes.scale.result')}
      </Text>
      <Text variant="numberSmall">{formatDoughWeight(formatter, recipe, factor)}</Text>
    </Row>
  );
}

interface ScalePreviewProps {
  recipe: Recipe;
  /** Without a factor, the card shows `prompt` and the list keeps the original weights. */
  factor: number | undefined;
  prompt: string;
}

export function ScalePreview({ recipe, factor, prompt }: ScalePreviewProps): ReactNode {
  const formatter = useFormatter();

  return (
    <>
      <HighlightCard tone="primary" style={{ minHeight: 106, justifyContent: 'center' }}>
        {factor === undefined ? (
          <Text variant="titleSmall" aria-live="polite">
            {prompt}
          </Text>
        ) : (
          <Row>
            <Column flex={1}>
              <Text variant="label">{t('recipes.scale.result')}</Text>
              <FittedNumber variant="numberLarge">
                {formatDoughWeight(formatter, recipe, factor)}
              </FittedNumber>
            </Column>
            <Column>
              <Badge label={formatScaleFactor(formatter, factor)} />
            </Column>
          </Row>
        )}
      </HighlightCard>
      <ListCard>
        {scaleRecipe(recipe, factor ?? 1).ingredients.map(({ id, name, grams, stageId }, index) => (
          <WeightRow
            key={id}
            name={name}
            description={
              recipe.stages.find((stage) => stage.id === stageId && stage.kind === 'preferment')
                ?.title
            }
            grams={grams}
            previousGrams={factor === undefined ? undefined : recipe.ingredients[index]?.grams}
          />
        ))}
      </ListCard>
    </>
  );
}
