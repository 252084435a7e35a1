import type { ReactNode } from 'react';

import { STAGE_ICONS } from '@/components/recipeAppearance';
import { WeightRow } from '@/components/WeightRow';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { formatStageDuration } from '@/i18n/recipeText';
import {
  type Dough,
  type IngredientChange,
  listIngredientChanges,
} from '@/lib/calculators/ingredientEdits';
import { calculateFormula } from '@/lib/formula';
import type { Stage } from '@/lib/recipe';
import type { Quantity } from '@/lib/units';
import { Card, ListCard } from '@/ui/Card';
import { Row } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { Stat } from '@/ui/Stat';

function describeChange(
  { kind, ingredient }: IngredientChange,
  stages: Stage[],
): string | undefined {
  const stage = stages.find(({ id }) => id === ingredient.stageId);
  return (
    joinDetails(
      kind !== 'changed' && t(`calculators.save.${kind}`),
      stage?.kind === 'preferment' && stage.title,
    ) || undefined
  );
}

interface TotalChangeProps {
  label: string;
  quantity: Quantity;
  previous: number | undefined;
  next: number | undefined;
}

function TotalChange({ label, quantity, previous, next }: TotalChangeProps): ReactNode {
  const { formatQuantity } = useFormatter();
  if (previous === undefined || next === undefined) return null;
  const previousText = formatQuantity(previous, quantity);
  const nextText = formatQuantity(next, quantity);
  const messageKey = previousText === nextText ? 'calculators.save.same' : 'calculators.save.was';
  return <Stat value={nextText} label={t(messageKey, { label, value: previousText })} />;
}

/** The rows and stages that differ, and the effect on the totals. */
export function UpdatePreview({ previous, next }: { previous: Dough; next: Dough }): ReactNode {
  const previousFormula = calculateFormula(previous.ingredients);
  const nextFormula = calculateFormula(next.ingredients);
  const addedStages = next.stages.filter(
    (stage) => !previous.stages.some(({ id }) => id === stage.id),
  );

  return (
    <>
      <ListCard>
        {listIngredientChanges(previous.ingredients, next.ingredients).map((change) => (
          <WeightRow
            key={change.ingredient.id}
            name={change.ingredient.name}
            description={describeChange(change, next.stages)}
            grams={change.ingredient.grams}
            previousGrams={change.previousGrams}
          />
        ))}
        {addedStages.map((stage) => (
          <ListRow
            key={stage.id}
            icon={STAGE_ICONS[stage.kind]}
            title={stage.title}
            subtitle={joinDetails(t('calculators.save.newStage'), formatStageDuration(stage))}
          />
        ))}
      </ListCard>
      <Card>
        <Row gap="md" justify="space-between" isWrapping>
          <TotalChange
            label={t('recipes.hydration')}
            quantity="percent"
            previous={previousFormula.hydrationPct}
            next={nextFormula.hydrationPct}
          />
          <TotalChange
            label={t('recipes.dough')}
            quantity="weight"
            previous={previousFormula.totalGrams}
            next={nextFormula.totalGrams}
          />
        </Row>
      </Card>
    </>
  );
}
