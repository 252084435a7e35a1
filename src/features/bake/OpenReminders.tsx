import type { ReactNode } from 'react';

import { updateTimer } from '@/commands/timers';
import { useDueText } from '@/components/timer/useDueText';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { describeTimerEvent } from '@/i18n/timerEventText';
import type { Timer } from '@/lib/timer';
import { getElapsedEvents, type TimerEvent } from '@/lib/timerEvents';
import { useLastEventTime } from '@/state/timers';
import { useRunCommand } from '@/state/useRunCommand';
import { Callout } from '@/ui/Callout';

function OpenReminder({
  timer,
  event,
  missedCount = 0,
}: {
  timer: Timer;
  event: TimerEvent;
  missedCount?: number;
}): ReactNode {
  const runCommand = useRunCommand();
  const dueText = useDueText(event.triggerAt);
  const isPreheat = event.kind === 'preheat';
  return (
    <Callout
      tone="primary"
      icon={isPreheat ? 'flame' : 'notifications'}
      title={describeTimerEvent(timer, event)}
      message={joinDetails(dueText, missedCount > 0 && t('timers.missed', { count: missedCount }))}
      action={{
        label: t('timers.markDone'),
        onPress: () =>
          runCommand(updateTimer, timer.id, {
            type: isPreheat ? 'completePreheat' : 'completeReminders',
          }),
      }}
    />
  );
}

/** The reminders whose time has come. They stay until the baker marks them as done. */
export function OpenReminders({ timer }: { timer: Timer }): ReactNode {
  const elapsedEvents = getElapsedEvents(timer, useLastEventTime([{ timer }]));
  const reminders = elapsedEvents.filter((event) => event.kind === 'reminder');
  const latestReminder = reminders.at(-1);
  const preheat = elapsedEvents.find((event) => event.kind === 'preheat');

  return (
    <>
      {latestReminder && (
        <OpenReminder timer={timer} event={latestReminder} missedCount={reminders.length - 1} />
      )}
      {preheat && <OpenReminder timer={timer} event={preheat} />}
    </>
  );
}
