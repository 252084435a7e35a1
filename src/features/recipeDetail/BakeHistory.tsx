import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { formatScaleFactor } from '@/i18n/recipeText';
import type { Bake } from '@/lib/bake';
import { useCurrentMinute } from '@/state/clock';
import { ListRow } from '@/ui/ListRow';
import { PagedListCard } from '@/ui/PagedListCard';
import { RatingStars } from '@/ui/Rating';
import { Text } from '@/ui/Text';

function BakeRow({ bake }: { bake: Bake }): ReactNode {
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const { finishedAt = bake.startedAt, rating, ambientTempC, scaleFactor, note } = bake;
  return (
    <ListRow
      title={formatter.formatDate(finishedAt, now)}
      subtitle={joinDetails(
        scaleFactor !== 1 && formatScaleFactor(formatter, scaleFactor),
        ambientTempC !== undefined &&
          t('recipes.notes.kitchen', { temp: formatter.formatTemperature(ambientTempC) }),
        note,
      )}
      trailing={
        rating === undefined ? (
          <Text variant="caption" color="textSecondary">
            {t('recipes.history.notRated')}
          </Text>
        ) : (
          <RatingStars rating={rating} />
        )
      }
      onPress={() => router.push(`/finished-bakes/${bake.id}`)}
    />
  );
}

export function BakeHistory({ bakes }: { bakes: Bake[] }): ReactNode {
  if (bakes.length === 0) return <Text color="textSecondary">{t('recipes.history.none')}</Text>;
  return (
    <PagedListCard items={bakes} renderItem={(bake) => <BakeRow key={bake.id} bake={bake} />} />
  );
}
