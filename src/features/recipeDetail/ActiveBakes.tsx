import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { type Bake, getCurrentStage } from '@/lib/bake';
import { ListCard } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

export function ActiveBakes({ bakes }: { bakes: Bake[] }): ReactNode {
  if (bakes.length === 0) return null;
  return (
    <ListCard>
      {bakes.map((bake) => (
        <ListRow
          key={bake.id}
          icon="timer-outline"
          color="timerStrong"
          title={joinDetails(
            t('recipes.history.inProgress'),
            getCurrentStage(bake)?.title ?? t('timers.status.review'),
          )}
          subtitle={bake.name}
          onPress={() => router.push(`/bakes/${bake.id}`)}
        />
      ))}
    </ListCard>
  );
}
