import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Formatter } from './formatter';
import { t } from './i18n';

/** "Yesterday", "Today", "Tomorrow", and otherwise "Sun 10". */
export function formatDayLabel({ formatDateTime }: Formatter, time: number, now: number): string {
  switch (differenceInCalendarDays(time, now)) {
    case -1:
      return t('planner.days.yesterday');
    case 0:
      return t('planner.days.today');
    case 1:
      return t('planner.days.tomorrow');
    default:
      return `${formatDateTime(time, { weekday: 'short' })} ${new Date(time).getDate()}`;
  }
}
