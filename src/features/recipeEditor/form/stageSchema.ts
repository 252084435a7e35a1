import { z } from 'zod';

import {
  createNameSchema,
  createOptionalNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
} from '@/i18n/fieldSchemas';
import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import {
  DURATION_HR_RANGE,
  DURATION_MIN_RANGE,
  MAX_DURATION_MIN,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  PREHEAT_LEAD_MIN_RANGE,
  REMINDER_COUNT_RANGE,
  REMINDER_INTERVAL_MIN_RANGE,
} from '@/lib/limits';
import { isProofStage, type Stage, STAGE_KINDS } from '@/lib/recipe';
import { MIN_PER_HOUR } from '@/lib/time';

import type { StageValues } from './formValues';

export function createStageSchema(formatter: Formatter): z.ZodType<Stage, StageValues> {
  const fieldsSchema = z.object({
    rowId: z.string(),
    kind: z.enum(STAGE_KINDS),
    title: createNameSchema(t('editor.errors.stageTitle')),
    instructions: createTextSchema(MAX_TEXT_LENGTH),
    storedInstructions: z.string(),
    hours: createOptionalNumberSchema(formatter, DURATION_HR_RANGE),
    minutes: createOptionalNumberSchema(formatter, { ...DURATION_MIN_RANGE, isInteger: true }),
    reminderIntervalMin: createOptionalNumberSchema(formatter, REMINDER_INTERVAL_MIN_RANGE),
    reminderCount: createOptionalNumberSchema(formatter, REMINDER_COUNT_RANGE),
    reminderLabel: createOptionalTextSchema(MAX_NAME_LENGTH),
    preheatLeadMin: createOptionalNumberSchema(formatter, PREHEAT_LEAD_MIN_RANGE),
    lessonId: createOptionalTextSchema(MAX_NAME_LENGTH),
  });

  return (
    z
      .custom<StageValues>()
      // The preheat field is hidden outside proof stages, where its text must not count.
      .transform((values) =>
        isProofStage(values.kind) ? values : { ...values, preheatLeadMin: { text: '' } },
      )
      .pipe(fieldsSchema)
      .transform(
        ({ rowId, hours = 0, minutes = 0, instructions, storedInstructions, ...fields }): Stage => {
          const isTextUnchanged =
            instructions === formatter.formatTemperatureTokens(storedInstructions);
          return {
            ...fields,
            id: rowId,
            durationMin: Math.round(hours * MIN_PER_HOUR + minutes),
            instructions: isTextUnchanged ? storedInstructions : instructions,
          };
        },
      )
      .refine((stage) => stage.durationMin <= MAX_DURATION_MIN, {
        path: ['hours'],
        error: t('editor.errors.stageTooLong'),
      })
      .refine(({ reminderIntervalMin = -1, durationMin }) => reminderIntervalMin < durationMin, {
        path: ['reminderIntervalMin'],
        error: t('editor.errors.shorterThanStage'),
      })
      .refine(
        ({ reminderIntervalMin, reminderCount }) =>
          reminderCount === undefined || reminderIntervalMin !== undefined,
        { path: ['reminderIntervalMin'], error: t('editor.errors.intervalMissing') },
      )
      .refine(({ preheatLeadMin = -1, durationMin }) => preheatLeadMin < durationMin, {
        path: ['preheatLeadMin'],
        error: t('editor.errors.shorterThanStage'),
      })
  );
}
