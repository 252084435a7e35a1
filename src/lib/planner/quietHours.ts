import { getMinuteOfDay } from '../clockTime';
import { MIN_PER_HOUR } from '../time';

/** A daily period in wall-clock time, which can span midnight. */
export interface QuietHours {
  isEnabled: boolean;
  startMinuteOfDay: number;
  endMinuteOfDay: number;
}

export const DEFAULT_QUIET_HOURS: QuietHours = {
  isEnabled: true,
  startMinuteOfDay: 23 * MIN_PER_HOUR,
  endMinuteOfDay: 7 * MIN_PER_HOUR,
};

/** Both boundaries are outside the period, so an action at exactly 23:00 or 07:00 is allowed. */
export function isInQuietHours(time: number, quietHours: QuietHours): boolean {
  const { isEnabled, startMinuteOfDay, endMinuteOfDay } = quietHours;
  if (!isEnabled) return false;
  const minuteOfDay = getMinuteOfDay(time);
  const isAfterStart = minuteOfDay > startMinuteOfDay;
  const isBeforeEnd = minuteOfDay < endMinuteOfDay;
  return startMinuteOfDay > endMinuteOfDay
    ? isAfterStart || isBeforeEnd
    : isAfterStart && isBeforeEnd;
}
