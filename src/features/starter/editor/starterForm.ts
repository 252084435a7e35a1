import { z } from 'zod';

import {
  createNameSchema,
  createNumberSchema,
  createOptionalNumberSchema,
} from '@/i18n/fieldSchemas';
import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import { createNumberInput, type NumberInput } from '@/i18n/numberInput';
import {
  AGE_COUNT_RANGE,
  AGE_UNITS,
  type AgeUnit,
  getAge,
  getEstablishedAt,
} from '@/lib/starter/age';
import { FEED_INTERVAL_HR_RANGE, type Starter, type StarterContent } from '@/lib/starter/starter';

import { pastTimeSchema, type TimeInput } from '../timeInput';

const DEFAULT_INTERVAL_HR = 24;

export interface StarterFormValues {
  name: string;
  flourType: string;
  feedIntervalHr: NumberInput;
  ageCount: NumberInput;
  ageUnit: AgeUnit;
  isInFridge: boolean;
  lastFedAt: TimeInput;
}

export interface StarterFormOutput {
  content: StarterContent;
  lastFedAt: number | undefined;
}

interface StarterFormContext {
  /** Undefined for a new starter. */
  starter: Starter | undefined;
  /** The time at which the form's age applies. */
  openedAt: number;
}

export function createStarterValues(
  formatter: Formatter,
  { starter, openedAt }: StarterFormContext,
): StarterFormValues {
  const age = starter && getAge(starter.establishedAt, openedAt);
  const feedIntervalHr = starter?.feedIntervalHr ?? DEFAULT_INTERVAL_HR;
  return {
    name: starter?.name ?? '',
    flourType: starter?.flourType ?? t('starter.form.flours.white'),
    feedIntervalHr: createNumberInput(formatter, feedIntervalHr, 'hours'),
    ageCount: createNumberInput(formatter, age?.count, 'unitless'),
    ageUnit: age?.unit ?? 'days',
    isInFridge: starter?.storageLocation === 'fridge',
    lastFedAt: { mode: 'now', time: openedAt },
  };
}

export function createStarterSchema(
  formatter: Formatter,
  { starter, openedAt }: StarterFormContext,
): z.ZodType<StarterFormOutput, StarterFormValues> {
  return z
    .object({
      name: createNameSchema(t('starter.form.nameRequired')),
      flourType: createNameSchema(t('starter.form.flourRequired')),
      feedIntervalHr: createNumberSchema(formatter, FEED_INTERVAL_HR_RANGE),
      ageCount: createOptionalNumberSchema(formatter, AGE_COUNT_RANGE),
      ageUnit: z.enum(AGE_UNITS),
      isInFridge: z.boolean(),
      lastFedAt: pastTimeSchema,
    })
    .transform(({ ageCount = 0, ageUnit, isInFridge, lastFedAt, ...fields }): StarterFormOutput => {
      const age = { count: ageCount, unit: ageUnit };
      const establishedAt = getEstablishedAt(age, openedAt, starter?.establishedAt);
      const storageLocation = isInFridge ? 'fridge' : 'counter';
      return { content: { ...fields, establishedAt, storageLocation }, lastFedAt };
    });
}
