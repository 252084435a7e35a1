// The one clock behind every countdown. It runs only while it has listeners and the app is in front.
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { MS_PER_MIN, MS_PER_SEC } from '@/lib/time';

const listeners = new Set<() => void>();
let currentTime = Date.now();
let isAppInForeground = true;
let interval: ReturnType<typeof setInterval> | undefined;

export function tickClock(): void {
  currentTime = Date.now();
  listeners.forEach((listener) => listener());
}

function updateInterval(): void {
  if (isAppInForeground && listeners.size > 0) {
    interval ??= setInterval(tickClock, MS_PER_SEC);
  } else {
    clearInterval(interval);
    interval = undefined;
  }
}

export function setClockForeground(isInForeground: boolean): void {
  isAppInForeground = isInForeground;
  updateInterval();
}

export function subscribeToClock(listener: () => void): () => void {
  listeners.add(listener);
  updateInterval();
  return () => {
    listeners.delete(listener);
    updateInterval();
  };
}

function skipSubscription(): () => void {
  return () => undefined;
}

/** Stable between ticks, as useSyncExternalStore requires, and refreshed after an idle period. */
function getClockTime(): number {
  if (Math.abs(Date.now() - currentTime) > 1.5 * MS_PER_SEC) currentTime = Date.now();
  return currentTime;
}

/** Re-renders only when the selected value changes, and never while the screen is hidden. */
export function useClockValue<Value extends string | number | boolean | undefined>(
  select: (now: number) => Value,
): Value {
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? subscribeToClock : skipSubscription, () =>
    select(getClockTime()),
  );
}

/** The current time, rounded down to the minute. */
export function useCurrentMinute(): number {
  return useClockValue((now) => now - (now % MS_PER_MIN));
}
