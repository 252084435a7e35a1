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
import { useLastEventTime, useTimerEntries } from '@/state/timers';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { TabHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';

import { DueCard } from './DueCard';
import { SwipeToCancel } from './SwipeToCancel';
import { TimerRow } from './TimerRow';

function describeCounts(entries: TimerEntry[], now: number): string {
  const dueCount = entries.filter((entry) => getDueEvent(entry, now)).length;
  const runningCount = getMostUrgentEvents(entries, now).length - dueCount;
  const waitingCount = entries.length - dueCount - runningCount;
  const counts = joinDetails(
    dueCount > 0 && t('timers.dueCount', { count: dueCount }),
    runningCount > 0 && t('timers.runningCount', { count: runningCount }),
    waitingCount > 0 && t('timers.waitingCount', { count: waitingCount }),
  );
  return counts || t('timers.idleOverline');
}

function TimerList({ entries }: { entries: TimerEntry[] }): ReactNode {
  const lastEventTime = useLastEventTime(entries);
  const hasRequestedPermission = useAlertStatus()?.hasRequestedPermission;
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
        <TabHeader title={t('timers.title')} overline={describeCounts(entries, lastEventTime)} />
      }
    >
      {(entries.length > 0 || hasRequestedPermission) && <AlertBanner />}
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
      {entries.length > 0 ? (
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
    </Screen>
  );
}

export function TimersScreen(): ReactNode {
  const query = useTimerEntries();
  return (
    <QueryBoundary
      query={query}
      header={<TabHeader title={t('timers.title')} overline={t('timers.idleOverline')} />}
    >
      {(entries) => <TimerList entries={entries} />}
    </QueryBoundary>
  );
}
