import { formatApproximateDuration } from '@/i18n/durations';
import { t } from '@/i18n/i18n';
import { MS_PER_MIN } from '@/lib/time';
import { useClockValue } from '@/state/clock';

/** "Due now" or "Due 2 min ago". */
export function useDueText(dueAt: number): string {
  const overdueMin = useClockValue((now) => Math.floor((now - dueAt) / MS_PER_MIN));
  return overdueMin < 1
    ? t('timers.dueNow')
    : t('timers.dueAgo', { time: formatApproximateDuration(overdueMin) });
}
