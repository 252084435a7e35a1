// The form behind a new quick timer and behind editing the remaining time.
import { z } from 'zod';

import { createOptionalNumberSchema, createOptionalTextSchema } from '@/i18n/fieldSchemas';
import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import type { NumberInput } from '@/i18n/numberInput';
import {
  DURATION_HR_RANGE,
  DURATION_MIN_RANGE,
  DURATION_SEC_RANGE,
  MAX_NAME_LENGTH,
} from '@/lib/limits';
import { type DurationParts, joinDuration, splitDuration } from '@/lib/time';

export interface TimerFormValues extends Record<keyof DurationParts, NumberInput> {
  name: string;
}

export interface TimerFormOutput {
  name?: string;
  durationSec: number;
}

export function createTimerFormValues(durationSec: number, name = ''): TimerFormValues {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return {
    name,
    hours: { text: String(hours) },
    minutes: { text: String(minutes) },
    seconds: { text: String(seconds) },
  };
}

export function createTimerFormSchema(
  formatter: Formatter,
): z.ZodType<TimerFormOutput, TimerFormValues> {
  return z
    .object({
      name: createOptionalTextSchema(MAX_NAME_LENGTH),
      hours: createOptionalNumberSchema(formatter, DURATION_HR_RANGE),
      minutes: createOptionalNumberSchema(formatter, DURATION_MIN_RANGE),
      seconds: createOptionalNumberSchema(formatter, DURATION_SEC_RANGE),
    })
    .transform(({ name, ...parts }) => ({ name, durationSec: joinDuration(parts) }))
    .refine(({ durationSec }) => durationSec >= 1 && durationSec <= DURATION_SEC_RANGE.max, {
      path: ['minutes'],
      error: t('timers.duration.rangeError'),
    });
}
