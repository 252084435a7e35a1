// Wall-clock times in the device's time zone, as minutes after midnight.
import { MIN_PER_HOUR, MS_PER_MIN } from './time';

export const TIME_STEP_MS = 15 * MS_PER_MIN;
export const NOON_MIN = 12 * MIN_PER_HOUR;

const NAMED_TIMES_MIN = new Map([
  ['noon', NOON_MIN],
  ['midday', NOON_MIN],
  ['midnight', 0],
]);
/** Captures the hours, the minutes and the first letter of AM or PM. */
const TIME_PATTERN = /^(\d{1,2}?)\s*[:.,h]?\s*(\d{2})?\s*(?:([ap])\.?\s*m?\.?|h|uhr)?$/;

/**
 * Reads "9", "930", "9.30", "21h30", "9:30 p.m." or "noon". `defaultPeriod` applies to an hour from
 * 1 to 12 that has neither a period nor a leading zero; without it, that hour is in 24-hour form.
 */
export function parseClockTime(text: string, defaultPeriod?: 'am' | 'pm'): number | undefined {
  const normalizedText = text.trim().toLowerCase();
  const [, hourText, minuteText = '0', periodLetter] = TIME_PATTERN.exec(normalizedText) ?? [];
  if (hourText === undefined) return NAMED_TIMES_MIN.get(normalizedText);

  const hours = Number(hourText);
  const minutes = Number(minuteText);
  if (hours > 23 || minutes >= MIN_PER_HOUR) return undefined;

  const minuteOfDay = hours * MIN_PER_HOUR + minutes;
  if (hours > 12) return periodLetter === 'a' ? undefined : minuteOfDay;
  if (!periodLetter && (!defaultPeriod || hourText.startsWith('0'))) return minuteOfDay;
  const isPm = periodLetter ? periodLetter === 'p' : defaultPeriod === 'pm';
  return (minuteOfDay % NOON_MIN) + (isPm ? NOON_MIN : 0);
}

export function getMinuteOfDay(time: number): number {
  const date = new Date(time);
  return date.getHours() * MIN_PER_HOUR + date.getMinutes();
}

/** Returns `minuteOfDay` on the day of `time`. A time that daylight saving skips moves forward. */
export function setMinuteOfDay(time: number, minuteOfDay: number): number {
  return new Date(time).setHours(0, minuteOfDay, 0, 0);
}

/** Returns the nearest multiple of TIME_STEP_MS strictly after (1) or before (-1) `time`. */
export function stepTime(time: number, direction: 1 | -1): number {
  const round = direction === 1 ? Math.floor : Math.ceil;
  return (round(time / TIME_STEP_MS) + direction) * TIME_STEP_MS;
}
