import type { ReactNode } from 'react';

import { getRecipeIllustration } from '@/components/recipeAppearance';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { Bake } from '@/lib/bake';
import { divideBatches } from '@/lib/production/division';
import type { Dough } from '@/lib/production/production';
import { useCurrentMinute } from '@/state/clock';
import { Badge } from '@/ui/Badge';
import { Divider, HighlightCard } from '@/ui/Card';
import { FittedNumber } from '@/ui/FittedNumber';
import { Illustration } from '@/ui/Illustration';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { describeCarry, formatDoughWeight, formatPieces } from './productionText';

export interface BatchProps {
  dough: Dough;
  batchIndex: number;
  /** The batch's unfinished bake. */
  bake?: Bake;
}

function Division({ dough, batchIndex }: BatchProps): ReactNode {
  const formatter = useFormatter();
  const division = divideBatches(dough.lines, dough.batchCount)[batchIndex];
  if (!division) return null;

  return (
    <Column gap="xs">
      <Text variant="label">{t('production.batch.divide')}</Text>
      {division.pieces.map((pieces) => (
        <Text key={pieces.pieceGrams} variant="number">
          {formatPieces(formatter, pieces)}
        </Text>
      ))}
      {describeCarry(formatter, division, batchIndex + 1).map((instruction) => (
        <Text key={instruction} variant="bodyBold">
          {instruction}
        </Text>
      ))}
    </Column>
  );
}

function StartedBadge({ startedAt }: { startedAt: number }): ReactNode {
  const { formatDayAndTime } = useFormatter();
  const time = formatDayAndTime(startedAt, useCurrentMinute());
  return <Badge icon="timer" label={t('production.batch.startedAt', { time })} />;
}

/** A batch's weight and the pieces to divide it into. */
export function BatchCard({ dough, batchIndex, bake }: BatchProps): ReactNode {
  const formatter = useFormatter();
  const isCompact = useIsCompactLayout();

  return (
    <HighlightCard tone={bake ? 'timer' : 'accent'}>
      <Row>
        <Column flex={1}>
          <Text variant="label">
            {t('production.batch.position', { position: batchIndex + 1, total: dough.batchCount })}
          </Text>
          <FittedNumber variant="numberLarge">
            {formatDoughWeight(formatter, dough.batchGrams)}
          </FittedNumber>
          {bake && <StartedBadge startedAt={bake.startedAt} />}
        </Column>
        {!isCompact && (
          <Illustration name={getRecipeIllustration(dough.batchRecipe).name} size={84} />
        )}
      </Row>
      <Divider isStrong />
      <Division dough={dough} batchIndex={batchIndex} />
    </HighlightCard>
  );
}
