import { z } from 'zod';

import { createOptionalNumberSchema, createOptionalTextSchema } from '@/i18n/fieldSchemas';
import type { Formatter } from '@/i18n/formatter';
import { createNumberInput, type NumberInput } from '@/i18n/numberInput';
import type { BakeReview } from '@/lib/bake';
import { KITCHEN_TEMP_C_RANGE, MAX_TEXT_LENGTH } from '@/lib/limits';

export interface ReviewValues {
  /** 0 means not rated. */
  rating: number;
  ambientTempC: NumberInput;
  note: string;
}

export function createReviewValues(
  formatter: Formatter,
  { rating = 0, ambientTempC, note = '' }: BakeReview,
): ReviewValues {
  return { rating, ambientTempC: createNumberInput(formatter, ambientTempC, 'temperature'), note };
}

export function createReviewSchema(formatter: Formatter): z.ZodType<BakeReview, ReviewValues> {
  return z.object({
    rating: z.number().transform((rating) => rating || undefined),
    ambientTempC: createOptionalNumberSchema(formatter, KITCHEN_TEMP_C_RANGE),
    note: createOptionalTextSchema(MAX_TEXT_LENGTH),
  });
}
