import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { deletePlan, savePlan, startPlannedBake } from '@/commands/plans';
import { QueryBoundary } from '@/components/QueryBoundary';
import { useDueText } from '@/components/timer/useDueText';
import { useOpenNewBake } from '@/components/timer/useOpenNewBake';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { appendScaleFactor, formatDayAtTime } from '@/i18n/planText';
import { getPlanSchedule, getPlanWarning } from '@/lib/planner/plan';
import { getReadyAt, type Schedule } from '@/lib/planner/schedule';
import { useCurrentMinute } from '@/state/clock';
import { type PlanDetail, usePlanDetail } from '@/state/plans';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { Callout } from '@/ui/Callout';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Layout';
import { useUndoToast } from '@/ui/overlay/useUndoToast';
import { goBack } from '@/ui/screen/goBack';
import { StackHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';

import { DurationChanges } from './DurationChanges';
import { PlanTimeCard } from './PlanTimeCard';
import { ScheduleList } from './ScheduleList';

function DueNotice({ schedule }: { schedule: Schedule }): ReactNode {
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const dueText = useDueText(schedule.startAt);
  if (schedule.startAt > now) return null;

  const time = formatDayAtTime(formatter, getReadyAt({ ...schedule, startAt: now }), now);
  return (
    <Callout
      tone="primary"
      icon="notifications"
      title={dueText}
      message={t('planner.late', { time })}
    />
  );
}

function PlanWarning({ detail }: { detail: PlanDetail }): ReactNode {
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const warning = getPlanWarning(detail, detail.quietHours);
  if (!warning) return null;

  return (
    <Callout
      tone="danger"
      title={t(`planner.warnings.${warning}`)}
      message={t(`planner.warnings.${warning}Message`, {
        time: formatDayAtTime(formatter, getReadyAt(getPlanSchedule(detail)), now),
        plannedTime: formatDayAtTime(formatter, detail.plan.readyAt, now),
      })}
    />
  );
}

function SavedPlan({ detail }: { detail: PlanDetail }): ReactNode {
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  const openNewBake = useOpenNewBake();
  const showUndoToast = useUndoToast();
  const { plan, recipe, quietHours } = detail;
  const schedule = getPlanSchedule(detail);

  async function handleStart(): Promise<void> {
    const { value: entry } = await runCommand(startPlannedBake, plan.id);
    if (!entry) return;
    goBack();
    openNewBake(entry);
  }

  async function handleDelete(): Promise<void> {
    const { isSuccess } = await runCommand(deletePlan, plan.id);
    if (!isSuccess) return;
    goBack();
    showUndoToast(t('planner.deleted'), () => runCommand(savePlan, plan));
  }

  return (
    <Screen
      header={
        <StackHeader
          overline={appendScaleFactor(formatter, t('planner.savedTitle'), plan.scaleFactor)}
          title={recipe.name}
        >
          <IconButton icon="trash-outline" label={t('planner.delete')} onPress={handleDelete} />
        </StackHeader>
      }
      footer={
        <Row gap="md" align="stretch">
          <Button
            label={t('planner.change')}
            onPress={() => router.push(`/plans/${plan.id}/edit`)}
          />
          <Button
            variant="primary"
            flex={1}
            icon="play"
            label={t('planner.startNow')}
            onPress={handleStart}
          />
        </Row>
      }
    >
      <DueNotice schedule={schedule} />
      <PlanWarning detail={detail} />
      <PlanTimeCard shownTime="start" schedule={schedule} quietHours={quietHours} />
      <DurationChanges recipe={recipe} schedule={schedule} />
      <ScheduleList schedule={schedule} quietHours={quietHours} />
    </Screen>
  );
}

export function SavedPlanScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlanDetail(id);
  return <QueryBoundary query={query}>{(detail) => <SavedPlan detail={detail} />}</QueryBoundary>;
}
