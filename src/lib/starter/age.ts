import type { NumberRange } from '../limits';
import { MS_PER_DAY } from '../time';

export const AGE_UNITS = ['days', 'weeks', 'months', 'years'] as const;
export type AgeUnit = (typeof AGE_UNITS)[number];

export const ESTABLISHED_AGE_DAYS = 14;

export const AGE_COUNT_RANGE: NumberRange = {
  quantity: 'unitless',
  min: 0,
  max: 500,
  isInteger: true,
};

interface Age {
  count: number;
  unit: AgeUnit;
}

const DAYS_PER_UNIT: Record<AgeUnit, number> = {
  days: 1,
  weeks: 7,
  months: 30.4375,
  years: 365.25,
};

export function getAgeDays(establishedAt: number, now: number): number {
  return Math.max(0, now - establishedAt) / MS_PER_DAY;
}

/** Uses the largest unit that fits at least twice: 13 days, 2 weeks, 18 months. */
export function getAge(establishedAt: number, now: number): Age {
  const ageDays = getAgeDays(establishedAt, now);
  const unit = AGE_UNITS.findLast((name) => ageDays >= 2 * DAYS_PER_UNIT[name]) ?? 'days';
  return { count: Math.floor(ageDays / DAYS_PER_UNIT[unit]), unit };
}

/** An age is rounded, so `storedTime` is kept for as long as it still has the given age. */
export function getEstablishedAt({ count, unit }: Age, now: number, storedTime = now): number {
  const storedAge = getAge(storedTime, now);
  if (storedAge.count === count && storedAge.unit === unit) return storedTime;
  return now - count * DAYS_PER_UNIT[unit] * MS_PER_DAY;
}
