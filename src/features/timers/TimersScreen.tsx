import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AlertBanner } from '@/components/AlertBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import {
  getDueEvent,
  getMostUrgentEvents,
  sortTimerEntries,
  type TimerEntry,
} from '@/lib/timerList';
import { useAlertStatus } from '@/state/alerts';
import { useClockValue } from '@/state/clock';
import { type PlanList, usePlanList } from '@/state/plans';
import { useLastEventTime, useTimerEntries } from '@/state/timers';
import { Button } from '@/ui/Button';
import { Callout } from '@/ui/Callout';
import { EmptyState } from '@/ui/EmptyState';
import { TabHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';

import { DueCard } from './DueCard';
import { DuePlanCard } from './DuePlanCard';
import { SwipeToCancel } from './SwipeToCancel';
import { TimerRow } from './TimerRow';
import { UpcomingPlans } from './UpcomingPlans';

function describeCounts(
  entries: TimerEntry[],
  { planCount, duePlanCount }: { planCount: number; duePlanCount: number },
  now: number,
): string {
  const dueTimerCount = entries.filter((entry) => getDueEvent(entry, now)).length;
  const runningCount = getMostUrgentEvents(entries, now).length - dueTimerCount;
  const waitingCount = entries.length - dueTimerCount - runningCount;
  const dueCount = dueTimerCount + duePlanCount;
  const counts = joinDetails(
    dueCount > 0 && t('timers.dueCount', { count: dueCount }),
    runningCount > 0 && t('timers.runningCount', { count: runningCount }),
    waitingCount > 0 && t('timers.waitingCount', { count: waitingCount }),
  );
  if (counts) return counts;
  return planCount > 0
    ? t('planner.upcoming.count', { count: planCount })
    : t('timers.idleOverline');
}

function TimerList({ entries, plans }: { entries: TimerEntry[]; plans: PlanList }): ReactNode {
  const lastEventTime = useLastEventTime(entries);
  const hasRequestedPermission = useAlertStatus()?.hasRequestedPermission;
  const planCount = plans.entries.length;
  const duePlanCount = useClockValue(
    (now) => plans.entries.filter(({ plan }) => plan.startAt <= now).length,
  );
  // The latest due plan is the one whose alert opened this screen.
  const duePlan = plans.entries[duePlanCount - 1];
  const hasDueTimer = entries.some((entry) => getDueEvent(entry, lastEventTime));
  const hasContent = entries.length > 0 || planCount > 0;
  const quickTimerButton = (
    <Button
      icon="add"
      label={t('timers.quickTimer.title')}
      onPress={() => router.push('/quick-timer')}
    />
  );

  return (
    <Screen
      header={
        <TabHeader
          title={t('timers.title')}
          overline={describeCounts(entries, { planCount, duePlanCount }, lastEventTime)}
        />
      }
    >
      {(hasContent || hasRequestedPermission) && <AlertBanner />}
      {duePlan && <DuePlanCard key={duePlan.plan.id} {...duePlan} isHighlighted={!hasDueTimer} />}
      {hasContent && entries.length === 0 && !duePlan && (
        <Callout
          tone="timer"
          icon="timer-outline"
          title={t('timers.empty.title')}
          message={t('timers.empty.message')}
        />
      )}
      {sortTimerEntries(entries, lastEventTime).map((entry, index) => {
        const dueEvent = getDueEvent(entry, lastEventTime);
        return (
          <SwipeToCancel key={entry.id} entry={entry}>
            {index === 0 && dueEvent && entry.timer ? (
              <DueCard entry={entry} timer={entry.timer} event={dueEvent} />
            ) : (
              <TimerRow entry={entry} />
            )}
          </SwipeToCancel>
        );
      })}
      {hasContent ? (
        quickTimerButton
      ) : (
        <EmptyState
          tone="accent"
          illustration="bowl"
          title={t('timers.empty.title')}
          message={t('timers.empty.message')}
        >
          <Button
            variant="inverse"
            label={t('timers.empty.action')}
            onPress={() => router.navigate('/')}
          />
          {quickTimerButton}
        </EmptyState>
      )}
      <UpcomingPlans {...plans} entries={plans.entries.filter((entry) => entry !== duePlan)} />
    </Screen>
  );
}

export function TimersScreen(): ReactNode {
  const entriesQuery = useTimerEntries();
  const plansQuery = usePlanList();
  const header = <TabHeader title={t('timers.title')} overline={t('timers.idleOverline')} />;
  return (
    <QueryBoundary query={entriesQuery} header={header}>
      {(entries) => (
        <QueryBoundary query={plansQuery} header={header}>
          {(plans) => <TimerList entries={entries} plans={plans} />}
        </QueryBoundary>
      )}
    </QueryBoundary>
  );
}
