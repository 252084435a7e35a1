// Sentences about a schedule that the planner, Timers and the Guided Bake share.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { getStageReminders } from '@/lib/bake';
import type { PlanAnchor } from '@/lib/planner/plan';
import type { ScheduleAction } from '@/lib/planner/schedule';

import { formatRelativeDay } from './dayLabel';
import type { Formatter } from './formatter';
import { t } from './i18n';
import { joinDetails } from './joinDetails';
import { formatScaleFactor } from './recipeText';
import { lowercaseFirstLetter } from './timerEventText';

/** "Rye · × 2", or `text` alone at the original size. */
export function appendScaleFactor(formatter: Formatter, text: string, scaleFactor: number): string {
  return joinDetails(text, scaleFactor !== 1 && formatScaleFactor(formatter, scaleFactor));
}

/** "tomorrow at 9:00 AM" or "Sun 10 at 9:00 AM", for use inside a sentence. */
export function formatDayAtTime(formatter: Formatter, time: number, now: number): string {
  const dayLabel = formatRelativeDay(formatter, time, now);
  const isWeekdayLabel = Math.abs(differenceInCalendarDays(time, now)) > 1;
  return t('planner.dayAtTime', {
    day: isWeekdayLabel ? dayLabel : lowercaseFirstLetter(dayLabel),
    time: formatter.formatTime(time),
  });
}

/** "Start today at 12:45 PM" or "Ready tomorrow at 9:00 AM". */
export function describePlanTime(
  formatter: Formatter,
  anchor: PlanAnchor,
  time: number,
  now: number,
): string {
  return t(`planner.times.${anchor}`, { time: formatDayAtTime(formatter, time, now) });
}

/** "Fold would be due tomorrow at 2:48 AM." */
export function describeAction(
  formatter: Formatter,
  { kind, time, stage }: ScheduleAction,
  now: number,
): string {
  return t(`planner.actions.${kind}`, {
    stageTitle: stage.title,
    label: getStageReminders(stage, t('timers.fold'))?.label,
    time: formatDayAtTime(formatter, time, now),
  });
}
