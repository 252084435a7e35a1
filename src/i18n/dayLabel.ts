import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Formatter } from './formatter';
import { t } from './i18n';

/** Beyond this many days from today, a day of the month alone is ambiguous. */
const MAX_MONTHLESS_DAY_COUNT = 14;

/** "Yesterday", "Today", "Tomorrow", then "Sun 10", then "Jan 24". */
export function formatRelativeDay(
  { formatDate, formatDateTime }: Formatter,
  time: number,
  now: number,
): string {
  const dayCount = differenceInCalendarDays(time, now);
  if (Math.abs(dayCount) > MAX_MONTHLESS_DAY_COUNT) return formatDate(time, now);
  switch (dayCount) {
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
