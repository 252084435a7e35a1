import type { ReactNode } from 'react';

import { getRecipeIllustration } from '@/components/recipeAppearance';
import { formatApproximateDuration, formatCompactCountdown } from '@/i18n/durations';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { describeTimerEvent, lowercaseFirstLetter } from '@/i18n/timerEventText';
import { getCurrentStage } from '@/lib/bake';
import { SEC_PER_MIN } from '@/lib/time';
import {
  getDueAt,
  getProgress,
  getRemainingSec,
  getTimerStatus,
  isTimerRunning,
  type Timer,
  type TimerStatus,
} from '@/lib/timer';
import { getNextEvent, getSecUntilEvent } from '@/lib/timerEvents';
import { getDueEvent, type TimerEntry } from '@/lib/timerList';
import { useClockValue, useCurrentMinute } from '@/state/clock';
import { useLastEventTime } from '@/state/timers';
import type { ColorName } from '@/theme/theme';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IllustrationTile } from '@/ui/Illustration';
import { Column, Row } from '@/ui/Layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { useOpenEntry } from './SwipeToCancel';

const PROGRESS_COLORS: Record<TimerStatus, ColorName> = {
  ready: 'fieldOutline',
  paused: 'fieldOutline',
  running: 'timerStrong',
  due: 'primaryStrong',
};

interface TimerPartProps {
  timer: Timer;
  status: TimerStatus;
}

function Countdown({ timer, status }: TimerPartProps): ReactNode {
  const countdown = useClockValue((now) => formatCompactCountdown(getRemainingSec(timer, now)));
  return (
    <Text variant="number" color={status === 'due' ? 'primaryStrong' : 'text'}>
      {countdown}
    </Text>
  );
}

function EndTime({ timer, status }: TimerPartProps): ReactNode {
  const { formatDayAndTime } = useFormatter();
  const currentMinute = useCurrentMinute();
  return (
    <Text variant="caption" color="textSecondary">
      {status === 'running'
        ? formatDayAndTime(getDueAt(timer), currentMinute)
        : t(`timers.status.${status}`)}
    </Text>
  );
}

function Progress({ timer, status }: TimerPartProps): ReactNode {
  const progressPct = useClockValue((now) => Math.floor(getProgress(timer, now) * 100));
  return <ProgressBar progressPct={progressPct} color={PROGRESS_COLORS[status]} />;
}

/** "Bulk fermentation · fold in 12 min". */
function StageLine({
  entry: { bake, timer },
  lastEventTime,
}: {
  entry: TimerEntry;
  lastEventTime: number;
}): ReactNode {
  const nextEvent = timer && isTimerRunning(timer) ? getNextEvent(timer, lastEventTime) : undefined;
  const reminder = nextEvent?.kind === 'reminder' ? nextEvent : undefined;
  const waitMin = useClockValue((now) =>
    timer && reminder ? Math.ceil(getSecUntilEvent(timer, reminder, now) / SEC_PER_MIN) : 0,
  );
  const stage = bake && getCurrentStage(bake);
  const stageText = bake
    ? (stage?.title ?? t('timers.status.review'))
    : t('timers.quickTimer.title');

  return (
    <Text variant="caption" color="textSecondary" numberOfLines={2}>
      {joinDetails(
        stageText,
        stage && !timer && t('timers.status.untimed'),
        reminder &&
          t('timers.eventIn', {
            event: lowercaseFirstLetter(reminder.label),
            time: formatApproximateDuration(waitMin),
          }),
      )}
    </Text>
  );
}

export function TimerRow({ entry }: { entry: TimerEntry }): ReactNode {
  const openEntry = useOpenEntry(entry);
  const isCompact = useIsCompactLayout();
  const lastEventTime = useLastEventTime([entry]);
  const { bake, timer } = entry;
  const dueEvent = getDueEvent(entry, lastEventTime);
  const timerProps = timer && { timer, status: getTimerStatus(timer, lastEventTime) };

  return (
    <Card onPress={openEntry}>
      <Row gap="md">
        {!isCompact && <IllustrationTile {...getRecipeIllustration(bake?.recipe)} size={52} />}
        <Column flex={1}>
          <Text variant="bodyBold" numberOfLines={1} ellipsizeMode="middle">
            {entry.name}
          </Text>
          <StageLine entry={entry} lastEventTime={lastEventTime} />
        </Column>
        {timerProps ? (
          <Column align="flex-end">
            <Countdown {...timerProps} />
            <EndTime {...timerProps} />
          </Column>
        ) : (
          <Icon name="chevron-forward" color="textSecondary" />
        )}
      </Row>
      {timer && dueEvent && dueEvent.kind !== 'due' && (
        <Badge
          tone="primary"
          icon="notifications"
          label={joinDetails(t('timers.status.due'), describeTimerEvent(timer, dueEvent))}
        />
      )}
      {timerProps && <Progress {...timerProps} />}
    </Card>
  );
}
