import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IllustratedCard } from '@/components/IllustratedCard';
import { getRecipeIllustration } from '@/components/recipeAppearance';
import { formatApproximateDuration } from '@/i18n/durations';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import type { RecipeSummary } from '@/state/recipes';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';

function AverageRatingBadge({ rating }: { rating: number }): ReactNode {
  const ratingText = rating.toFixed(1).replace('.', useFormatter().locale.decimalSeparator);
  return (
    <View accessible role="img" aria-label={t('recipes.averageRating', { rating: ratingText })}>
      <Badge tone="accent" icon="star" label={ratingText} />
    </View>
  );
}

export function RecipeSummaryCard({
  summary,
  now,
}: {
  summary: RecipeSummary;
  now: number;
}): ReactNode {
  const { formatPastDay, formatPercent } = useFormatter();
  const { id, name, category, hydrationPct, totalDurationMin, averageRating, lastBakedAt } =
    summary;

  return (
    <IllustratedCard
      illustration={getRecipeIllustration(summary)}
      title={name}
      subtitle={joinDetails(
        t(`recipes.categories.${category}`),
        hydrationPct !== undefined && hydrationPct > 0 && formatPercent(Math.round(hydrationPct)),
        totalDurationMin > 0 && formatApproximateDuration(totalDurationMin),
      )}
      onPress={() => router.push(`/recipes/${id}`)}
    >
      <Row isWrapping>
        {averageRating !== undefined && <AverageRatingBadge rating={averageRating} />}
        <Text variant="caption" color="textSecondary">
          {lastBakedAt === undefined
            ? t('recipes.notBaked')
            : t('recipes.baked', { day: formatPastDay(lastBakedAt, now) })}
        </Text>
      </Row>
    </IllustratedCard>
  );
}
