import { getNextFeedingAt, type StarterOverview } from '@/lib/starter/status';
import { useClockValue, useCurrentMinute } from '@/state/clock';

/** The current minute, or a due time that has passed within it, so that a status matches its reminder. */
export function useStatusTime(overviews: readonly StarterOverview[]): number {
  const currentMinute = useCurrentMinute();
  const dueTimes = overviews.map(getNextFeedingAt);
  return useClockValue((now) => Math.max(currentMinute, ...dueTimes.filter((time) => time <= now)));
}
