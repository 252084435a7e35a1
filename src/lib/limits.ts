// Inclusive ranges and maximum lengths. Forms, schemas and commands all read them from here.

export interface NumberRange {
  min: number;
  max: number;
}

export const MAX_NAME_LENGTH = 80;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_INGREDIENT_COUNT = 100;
export const MAX_STAGE_COUNT = 50;
export const MAX_DOUGH_GRAMS = 1_000_000;
export const MAX_RUNNING_TIMER_COUNT = 20;

export const INGREDIENT_GRAMS_RANGE: NumberRange = { min: 0.001, max: MAX_DOUGH_GRAMS };
export const DOUGH_GRAMS_RANGE: NumberRange = { min: 1, max: MAX_DOUGH_GRAMS };
export const BAKERS_PCT_RANGE: NumberRange = { min: 0.001, max: 1000 };
export const HYDRATION_PCT_RANGE: NumberRange = { min: 10, max: 500 };
export const WATER_CONTENT_PCT_RANGE: NumberRange = { min: 0, max: 100 };
export const MULTIPLIER_RANGE: NumberRange = { min: 0.1, max: 100 };
export const PIECE_COUNT_RANGE: NumberRange = { min: 1, max: 100_000 };
export const LOSS_PCT_RANGE: NumberRange = { min: 0, max: 50 };
export const STAGE_DURATION_MIN_RANGE: NumberRange = { min: 0, max: 4320 };
export const REMINDER_INTERVAL_MIN_RANGE: NumberRange = { min: 1, max: 4320 };
export const REMINDER_COUNT_RANGE: NumberRange = { min: 1, max: 200 };
export const PREHEAT_LEAD_MIN_RANGE: NumberRange = { min: 1, max: 240 };
export const TIMER_DURATION_SEC_RANGE: NumberRange = { min: 1, max: 72 * 3600 };
export const AMBIENT_TEMP_C_RANGE: NumberRange = { min: 0, max: 50 };
export const DOUGH_TEMP_C_RANGE: NumberRange = { min: 0, max: 50 };
export const RATING_RANGE: NumberRange = { min: 1, max: 5 };
export const FEED_INTERVAL_HR_RANGE: NumberRange = { min: 4, max: 168 };
