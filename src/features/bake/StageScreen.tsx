import { type ReactNode, useEffect, useRef } from 'react';

import { STAGE_ICONS } from '@/components/recipeAppearance';
import { CountdownCard } from '@/components/timer/CountdownCard';
import { TimerControls } from '@/components/timer/TimerControls';
import { useAdvanceBake } from '@/components/timer/useAdvanceBake';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { formatStageDuration } from '@/i18n/recipeText';
import { getNextStage } from '@/lib/bake';
import { listLoggedStages } from '@/lib/bulk/loggedStage';
import type { Stage } from '@/lib/recipe';
import type { ActiveBake } from '@/state/timers';
import { ListCard } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Screen, type ScreenScrollView } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';

import { BakeHeader } from './BakeHeader';
import { ProjectedFinishRow, QuietHoursWarning } from './BakeProjection';
import { BulkDetails } from './bulk/BulkDetails';
import { BulkSummaryCard } from './bulk/BulkSummaryCard';
import { BestBakeCard } from './history/BestBakeCard';
import { OpenReminders } from './OpenReminders';
import { StageInstructions } from './StageInstructions';
import { WaitingCard } from './WaitingCard';
import { WeighingChecklist } from './WeighingChecklist';

/** Before its timer starts, a stage leads with what to do; afterwards, with the countdown. */
export function StageScreen({ bake, stage, timer }: ActiveBake & { stage: Stage }): ReactNode {
  const advanceBake = useAdvanceBake();
  const scrollRef = useRef<ScreenScrollView>(null);
  const startedTimer = timer?.hasStarted ? timer : undefined;
  const nextStage = getNextStage(bake);
  const isBulkUnderWay = stage.kind === 'bulk' && (!timer || timer.hasStarted);
  const bulk = isBulkUnderWay ? listLoggedStages(bake).at(-1) : undefined;
  const isBestBakeShown = bake.currentStageIndex === 0 || stage.kind === 'bulk';

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stage.id, timer?.hasStarted]);

  return (
    <Screen
      scrollRef={scrollRef}
      header={<BakeHeader bake={bake} />}
      footer={
        <TimerControls
          timer={timer}
          secondaryAction={{ label: t('bake.skip'), onPress: () => advanceBake(bake, 'skipped') }}
          onDone={() => advanceBake(bake, 'done')}
        />
      }
    >
      {startedTimer ? (
        <>
          <OpenReminders timer={startedTimer} />
          <CountdownCard title={stage.title} timer={startedTimer} />
        </>
      ) : (
        <Text role="heading" variant="titleLarge">
          {stage.title}
        </Text>
      )}
      {bulk && <BulkSummaryCard bulk={bulk} timer={timer} />}
      <StageInstructions stage={stage} />
      <WeighingChecklist bake={bake} stage={stage} />
      {!startedTimer && <WaitingCard bake={bake} stage={stage} timer={timer} />}
      <QuietHoursWarning bake={bake} timer={timer} />
      {bulk && <BulkDetails bulk={bulk} timer={timer} />}
      {isBestBakeShown && bake.recipeId !== undefined && <BestBakeCard recipeId={bake.recipeId} />}
      <ListCard>
        {startedTimer && nextStage && (
          <ListRow
            icon={STAGE_ICONS[nextStage.kind]}
            title={nextStage.title}
            subtitle={joinDetails(t('bake.upNext'), formatStageDuration(nextStage))}
          />
        )}
        <ProjectedFinishRow bake={bake} timer={timer} />
      </ListCard>
    </Screen>
  );
}
