import { z } from 'zod';

import { createOptionalNumberSchema } from '@/i18n/fieldSchemas';
import type { Formatter } from '@/i18n/formatter';
import { createNumberInput, type NumberInput } from '@/i18n/numberInput';
import { KITCHEN_TEMP_C_RANGE } from '@/lib/limits';
import { FEEDING_GRAMS_RANGE, type FeedingWeights } from '@/lib/starter/feeding';
import { HEIGHT_MM_RANGE, type StarterLog } from '@/lib/starter/starter';

import { pastTimeSchema, type TimeInput } from '../timeInput';
import type { LogFormOutput } from './LogFormSheet';

export interface FeedingValues extends Record<keyof FeedingWeights, NumberInput> {
  tempC: NumberInput;
  heightMm: NumberInput;
  loggedAt: TimeInput;
}

export function createFeedingValues(
  formatter: Formatter,
  feeding: Partial<StarterLog>,
  loggedAt: TimeInput,
): FeedingValues {
  return {
    retainedStarterGrams: createNumberInput(formatter, feeding.retainedStarterGrams, 'weight'),
    flourGrams: createNumberInput(formatter, feeding.flourGrams, 'weight'),
    waterGrams: createNumberInput(formatter, feeding.waterGrams, 'weight'),
    tempC: createNumberInput(formatter, feeding.tempC, 'temperature'),
    heightMm: createNumberInput(formatter, feeding.heightMm, 'millimetres'),
    loggedAt,
  };
}

/** Every measurement is optional, because many bakers feed by eye. */
export function createFeedingSchema(formatter: Formatter): z.ZodType<LogFormOutput, FeedingValues> {
  const weightSchema = createOptionalNumberSchema(formatter, FEEDING_GRAMS_RANGE);
  return z
    .object({
      retainedStarterGrams: weightSchema,
      flourGrams: weightSchema,
      waterGrams: weightSchema,
      tempC: createOptionalNumberSchema(formatter, KITCHEN_TEMP_C_RANGE),
      heightMm: createOptionalNumberSchema(formatter, HEIGHT_MM_RANGE),
      loggedAt: pastTimeSchema,
    })
    .transform((fields): LogFormOutput => ({ ...fields, type: 'feed' }));
}
