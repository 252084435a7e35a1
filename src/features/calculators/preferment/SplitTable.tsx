import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { Dough } from '@/lib/calculators/ingredientEdits';
import { getPrefermentRows } from '@/lib/calculators/preferment';
import { calculateFormula, groupIngredients } from '@/lib/formula';
import type { Ingredient, Stage } from '@/lib/recipe';
import type { ColorName } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { Card, Divider } from '@/ui/Card';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';

interface SplitCellProps {
  columnTitle: string;
  name: string;
  grams: number;
  color?: ColorName;
}

function SplitCell({ columnTitle, name, grams, color }: SplitCellProps): ReactNode {
  const weight = useFormatter().formatWeight(grams);
  return (
    <Column accessible role="group" aria-label={[columnTitle, name, weight].join(', ')}>
      <Text variant="caption" color="textSecondary">
        {name}
      </Text>
      <Text variant="numberSmall" color={color} maxFontSizeMultiplier={1.3}>
        {weight}
      </Text>
    </Column>
  );
}

function SplitColumn({ title, rows }: { title: string; rows: Ingredient[] }): ReactNode {
  return (
    <Card style={{ flex: 1, gap: spacing.sm, padding: spacing.md }}>
      <Text role="heading" variant="titleSmall" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Column gap="sm" style={{ flexGrow: 1 }}>
        {rows.map(({ id, name, grams }) => (
          <SplitCell key={id} columnTitle={title} name={name} grams={grams} />
        ))}
      </Column>
      <Divider />
      <SplitCell
        columnTitle={title}
        name={t('calculators.preferment.total')}
        grams={calculateFormula(rows).totalGrams}
        color="timerStrong"
      />
    </Card>
  );
}

/** The preferment and the final mix, side by side. */
export function SplitTable({ dough, stage }: { dough: Dough; stage: Stage }): ReactNode {
  return (
    <Row gap="md" align="stretch">
      <SplitColumn title={stage.title} rows={getPrefermentRows(dough, stage)} />
      <SplitColumn
        title={t('calculators.preferment.finalMix')}
        rows={groupIngredients(dough).finalMix}
      />
    </Row>
  );
}
