import type { ReactNode } from 'react';

import { WeightRow } from '@/components/WeightRow';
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

interface ScalePreviewProps {
  recipe: Recipe;
  /** Without a factor, the card shows `prompt` and the list keeps the original weights. */
  factor: number | undefined;
  prompt: string;
}

export function ScalePreview({ recipe, factor, prompt }: ScalePreviewProps): ReactNode {
  const formatter = useFormatter();
  const { totalGrams } = calculateFormula(recipe.ingredients);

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
                {formatter.formatWeight(roundGrams(totalGrams * factor))}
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
