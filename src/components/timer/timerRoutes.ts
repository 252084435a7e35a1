import type { Href } from 'expo-router';

import type { TimerEntry } from '@/lib/timerList';

/** Returns the Guided Bake of a bake, or else the screen of a quick timer. */
export function getTimerRoute({ bakeId, timerId }: { bakeId?: string; timerId: string }): Href {
  return bakeId === undefined ? `/quick-timers/${timerId}` : `/bakes/${bakeId}`;
}

export function getEntryRoute({ id, bake }: TimerEntry): Href {
  return getTimerRoute({ bakeId: bake?.id, timerId: id });
}
