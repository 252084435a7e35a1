import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatDurationMin } from '@/i18n/durations';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { summarizeBake } from '@/lib/bulk/bakeSummary';
import { useBestBake } from '@/state/bakes';
import { useCurrentMinute } from '@/state/clock';
import { ListCard } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

/** Recalls the recipe's best bake. Without dough readings, it gives the kitchen's temperature. */
export function BestBakeCard({ recipeId }: { recipeId: string }): ReactNode {
  const { formatDate, formatTemperature } = useFormatter();
  const now = useCurrentMinute();
  const bake = useBestBake(recipeId).data;
  if (!bake) return null;

  const { bulkStage, durationMin, doughTempC } = summarizeBake(bake);
  const tempC = doughTempC ?? bake.ambientTempC;
  const values = { rating: bake.rating, duration: formatDurationMin(durationMin) };
  return (
    <ListCard>
      <ListRow
        icon="star"
        color="accentStrong"
        title={
          tempC === undefined
            ? t('bake.best.title', values)
            : t('bake.best.titleWithTemp', { ...values, temp: formatTemperature(tempC) })
        }
        subtitle={joinDetails(
          bulkStage?.title ?? t('recipes.totalTime'),
          formatDate(bake.finishedAt ?? bake.startedAt, now),
        )}
        onPress={() => router.push(`/finished-bakes/${bake.id}`)}
      />
    </ListCard>
  );
}
