import type { ReactNode } from 'react';

import { STAGE_ICONS } from '@/components/recipeAppearance';
import { formatDurationMin } from '@/i18n/durations';
import { t } from '@/i18n/i18n';
import { getActualDurationMin } from '@/lib/bulk/bakeSummary';
import type { LoggedStage } from '@/lib/bulk/loggedStage';
import { ListCard } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

/** How long each stage took, beside how long it was planned to take. */
export function StageTimes({ loggedStages }: { loggedStages: LoggedStage[] }): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <ListCard>
      {loggedStages.map(({ stage, log }) => (
        <ListRow
          key={stage.id}
          icon={isCompact ? undefined : STAGE_ICONS[stage.kind]}
          title={stage.title}
          subtitle={
            stage.durationMin > 0
              ? t('bake.finished.planned', { duration: formatDurationMin(stage.durationMin) })
              : t('recipes.stages.untimed')
          }
          trailing={
            <Text variant="bodyBold" color={log.isSkipped ? 'textSecondary' : 'timerStrong'}>
              {log.isSkipped
                ? t('bake.overview.skipped')
                : formatDurationMin(getActualDurationMin(log))}
            </Text>
          }
        />
      ))}
    </ListCard>
  );
}
