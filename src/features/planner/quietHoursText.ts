import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import { setMinuteOfDay } from '@/lib/clockTime';
import type { QuietHours } from '@/lib/planner/quietHours';

/** A day without a clock change, on which every wall-clock time exists. */
const REFERENCE_DAY = Date.UTC(2024, 0, 10);

/** Returns a timestamp of which only the time of day is meaningful. */
export function convertToTimestamp(minuteOfDay: number): number {
  return setMinuteOfDay(REFERENCE_DAY, minuteOfDay);
}

/** "11:00 PM to 7:00 AM". */
export function formatQuietPeriod({ formatTime }: Formatter, quietHours: QuietHours): string {
  return t('planner.quietHours.period', {
    start: formatTime(convertToTimestamp(quietHours.startMinuteOfDay)),
    end: formatTime(convertToTimestamp(quietHours.endMinuteOfDay)),
  });
}
