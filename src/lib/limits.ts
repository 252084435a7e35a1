// Inclusive ranges and maximum lengths. Forms, schemas and commands all read them from here.
import type { Quantity } from './units';

/** `min` and `max` are in the stored unit of `quantity`. */
export interface NumberRange {
  quantity: Quantity;
  min: number;
  max: number;
  isInteger?: boolean;
}

export const MAX_NAME_LENGTH = 80;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_INGREDIENT_COUNT = 100;
export const MAX_STAGE_COUNT = 50;
export const MAX_DOUGH_GRAMS = 1_000_000;
export const MAX_DURATION_MIN = 4320;
export const MAX_RUNNING_TIMER_COUNT = 20;
export const MAX_RATING = 5;

export const INGREDIENT_GRAMS_RANGE: NumberRange = {
  quantity: 'weight',
  min: 0.001,
  max: MAX_DOUGH_GRAMS,
};
export const DOUGH_GRAMS_RANGE: NumberRange = { quantity: 'weight', min: 1, max: MAX_DOUGH_GRAMS };
export const BAKERS_PCT_RANGE: NumberRange = { quantity: 'percent', min: 0.001, max: 1000 };
export const HYDRATION_PCT_RANGE: NumberRange = { quantity: 'percent', min: 10, max: 500 };
export const WATER_CONTENT_PCT_RANGE: NumberRange = { quantity: 'percent', min: 0, max: 100 };
export const LOSS_PCT_RANGE: NumberRange = { quantity: 'percent', min: 0, max: 50 };
export const MULTIPLIER_RANGE: NumberRange = { quantity: 'unitless', min: 0.1, max: 100 };
export const PIECE_COUNT_RANGE: NumberRange = {
  quantity: 'unitless',
  min: 1,
  max: 100_000,
  isInteger: true,
};
export const DURATION_HR_RANGE: NumberRange = { quantity: 'hours', min: 0, max: 72 };
export const DURATION_MIN_RANGE: NumberRange = {
  quantity: 'minutes',
  min: 0,
  max: MAX_DURATION_MIN,
};
export const DURATION_SEC_RANGE: NumberRange = {
  quantity: 'seconds',
  min: 0,
  max: MAX_DURATION_MIN * 60,
  isInteger: true,
};
export const REMINDER_INTERVAL_MIN_RANGE: NumberRange = {
  quantity: 'minutes',
  min: 1,
  max: MAX_DURATION_MIN,
  isInteger: true,
};
export const REMINDER_COUNT_RANGE: NumberRange = {
  quantity: 'unitless',
  min: 1,
  max: 200,
  isInteger: true,
};
export const PREHEAT_LEAD_MIN_RANGE: NumberRange = {
  quantity: 'minutes',
  min: 1,
  max: 240,
  isInteger: true,
};
export const KITCHEN_TEMP_C_RANGE: NumberRange = { quantity: 'temperature', min: 0, max: 50 };

export function isInRange(value: number, { min, max, isInteger }: NumberRange): boolean {
  return value >= min && value <= max && (!isInteger || Number.isInteger(value));
}
