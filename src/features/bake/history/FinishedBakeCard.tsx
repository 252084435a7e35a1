import type { ReactNode } from 'react';

import { getRecipeIllustration } from '@/components/recipeAppearance';
import { formatApproximateDuration } from '@/i18n/durations';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { formatScaleFactor } from '@/i18n/recipeText';
import type { Bake } from '@/lib/bake';
import { getBakeDurationMin } from '@/lib/bulk/bakeSummary';
import { useCurrentMinute } from '@/state/clock';
import { spacing } from '@/theme/tokens';
import { Divider, HighlightCard } from '@/ui/Card';
import { Illustration } from '@/ui/Illustration';
import { Column, Row } from '@/ui/Layout';
import { RatingStars } from '@/ui/Rating';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';

export function FinishedBakeCard({ bake }: { bake: Bake }): ReactNode {
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const { finishedAt = bake.startedAt, rating, ambientTempC, scaleFactor } = bake;

  return (
    <HighlightCard tone="accent">
      <Row>
        <Column flex={1} gap="xs">
          <Text variant="label">
            {t('recipes.baked', { day: formatter.formatDate(finishedAt, now) })}
          </Text>
          <Text role="heading" variant="title">
            {rating === undefined
              ? t('recipes.history.notRated')
              : t('common.stars', { count: rating })}
          </Text>
          {rating !== undefined && <RatingStars rating={rating} />}
        </Column>
        <Illustration name={getRecipeIllustration(bake.recipe).name} size={84} />
      </Row>
      <Divider isStrong />
      <Row gap="xl" isWrapping style={{ rowGap: spacing.sm }}>
        <Stat
          value={formatApproximateDuration(getBakeDurationMin(bake))}
          label={t('recipes.totalTime')}
        />
        {ambientTempC !== undefined && (
          <Stat
            value={formatter.formatTemperature(ambientTempC)}
            label={t('bake.finished.kitchen')}
          />
        )}
        {scaleFactor !== 1 && (
          <Stat
            value={formatScaleFactor(formatter, scaleFactor)}
            label={t('bake.finished.scale')}
          />
        )}
      </Row>
    </HighlightCard>
  );
}
