import { z } from 'zod';

import type { ReadingInput } from '@/commands/bulk';
import { createOptionalNumberSchema } from '@/i18n/fieldSchemas';
import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import { createNumberInput, type NumberInput } from '@/i18n/numberInput';
import type { StageLog } from '@/lib/bake';
import {
  convertHeightToRisePct,
  DOUGH_HEIGHT_MM_RANGE,
  DOUGH_RISE_PCT_RANGE,
  hasMeasurement,
} from '@/lib/bulk/readings';
import { KITCHEN_TEMP_C_RANGE } from '@/lib/limits';

export const RISE_MODES = ['percent', 'height'] as const;
const BLANK_INPUT: NumberInput = { text: '' };

interface ReadingValues {
  doughTempC: NumberInput;
  mode: (typeof RISE_MODES)[number];
  risePct: NumberInput;
  startHeightMm: NumberInput;
  heightMm: NumberInput;
}

export function createReadingValues(
  formatter: Formatter,
  { startHeightMm }: StageLog,
): ReadingValues {
  return {
    doughTempC: BLANK_INPUT,
    mode: startHeightMm === undefined ? 'percent' : 'height',
    risePct: BLANK_INPUT,
    startHeightMm: createNumberInput(formatter, startHeightMm, 'millimetres'),
    heightMm: BLANK_INPUT,
  };
}

/** The fields of the other mode are hidden, so they are neither validated nor saved. */
function clearHiddenFields({ mode, ...fields }: ReadingValues): Omit<ReadingValues, 'mode'> {
  return mode === 'percent'
    ? { ...fields, startHeightMm: BLANK_INPUT, heightMm: BLANK_INPUT }
    : { ...fields, risePct: BLANK_INPUT };
}

export function createReadingSchema(formatter: Formatter): z.ZodType<ReadingInput, ReadingValues> {
  const heightSchema = createOptionalNumberSchema(formatter, DOUGH_HEIGHT_MM_RANGE);
  const fieldsSchema = z.object({
    doughTempC: createOptionalNumberSchema(formatter, KITCHEN_TEMP_C_RANGE),
    risePct: createOptionalNumberSchema(formatter, DOUGH_RISE_PCT_RANGE),
    startHeightMm: heightSchema,
    heightMm: heightSchema,
  });
  return z
    .custom<ReadingValues>()
    .transform(clearHiddenFields)
    .pipe(fieldsSchema)
    .refine(
      ({ startHeightMm, heightMm }) => heightMm === undefined || startHeightMm !== undefined,
      {
        path: ['startHeightMm'],
        error: t('bulk.reading.startHeightRequired'),
      },
    )
    .transform(({ doughTempC, risePct, startHeightMm, heightMm }) => ({
      doughTempC,
      startHeightMm,
      risePct:
        heightMm && startHeightMm ? convertHeightToRisePct(heightMm, startHeightMm) : risePct,
    }))
    .refine((input) => hasMeasurement(input) || input.startHeightMm !== undefined, {
      path: ['doughTempC'],
      error: t('bulk.reading.required'),
    })
    .refine(({ risePct = 0 }) => risePct <= DOUGH_RISE_PCT_RANGE.max, {
      path: ['heightMm'],
      error: t('bulk.reading.tooHigh', { max: formatter.formatPercent(DOUGH_RISE_PCT_RANGE.max) }),
    });
}
