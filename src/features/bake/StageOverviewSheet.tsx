import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { STAGE_ICONS } from '@/components/recipeAppearance';
import { useConfirmCancel } from '@/components/timer/useConfirmCancel';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { formatStageDuration } from '@/i18n/recipeText';
import type { Bake, StageLog } from '@/lib/bake';
import { getStageIngredients, type Stage } from '@/lib/recipe';
import { useCurrentMinute } from '@/state/clock';
import { useActiveBake } from '@/state/timers';
import { Button } from '@/ui/Button';
import { ListCard } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/screen/Sheet';
import { Text } from '@/ui/Text';

function describeLog(
  { formatDayAndTime }: Formatter,
  { endedAt, isSkipped }: StageLog,
  now: number,
): string {
  if (endedAt === undefined) return t('bake.overview.now');
  return isSkipped
    ? t('bake.overview.skipped')
    : t('bake.overview.doneAt', { time: formatDayAndTime(endedAt, now) });
}

function describeWeighing({ formatWeight }: Formatter, bake: Bake, stage: Stage): string {
  return getStageIngredients(bake.recipe, stage.id)
    .map(({ name, grams }) => `${name} ${formatWeight(grams)}`)
    .join(', ');
}

function StageOverview({ bake }: { bake: Bake }): ReactNode {
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const confirmCancel = useConfirmCancel();

  function handleCancel(): void {
    // Closes this sheet and the Guided Bake under it.
    confirmCancel({ id: bake.id, name: bake.name, bake }, () => router.dismiss(2));
  }

  return (
    <Sheet
      title={t('bake.allStages')}
      footer={
        <Button
          icon="close-circle-outline"
          label={t('timers.cancelBake.confirm')}
          onPress={handleCancel}
        />
      }
    >
      <ListCard>
        {bake.recipe.stages.map((stage, index) => {
          const log = bake.stageLogs[index];
          return (
            <ListRow
              key={stage.id}
              icon={index < bake.currentStageIndex ? 'checkmark-circle' : STAGE_ICONS[stage.kind]}
              color={index === bake.currentStageIndex ? 'primaryStrong' : 'text'}
              title={stage.title}
              subtitle={
                log ? describeLog(formatter, log, now) : describeWeighing(formatter, bake, stage)
              }
              trailing={
                <Text variant="caption" color="textSecondary">
                  {formatStageDuration(stage)}
                </Text>
              }
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}

export function StageOverviewSheet(): ReactNode {
  const { bakeId } = useLocalSearchParams<{ bakeId: string }>();
  const query = useActiveBake(bakeId);
  return (
    <QueryBoundary query={query} isSheet>
      {({ bake }) => <StageOverview bake={bake} />}
    </QueryBoundary>
  );
}
