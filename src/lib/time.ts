export const SEC_PER_MIN = 60;
export const MIN_PER_HOUR = 60;
const SEC_PER_HOUR = 3600;
export const MS_PER_SEC = 1000;
export const MS_PER_MIN = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;

export interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

export function splitDuration(durationSec: number): DurationParts {
  return {
    hours: Math.floor(durationSec / SEC_PER_HOUR),
    minutes: Math.floor((durationSec % SEC_PER_HOUR) / SEC_PER_MIN),
    seconds: durationSec % SEC_PER_MIN,
  };
}

/** Returns whole seconds. Parts may be fractional or exceed 59. */
export function joinDuration({
  hours = 0,
  minutes = 0,
  seconds = 0,
}: Partial<DurationParts>): number {
  return Math.round(hours * SEC_PER_HOUR + minutes * SEC_PER_MIN + seconds);
}
