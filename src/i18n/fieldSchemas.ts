// Zod schemas for form fields. Each one reports its error in the baker's words and units.
import { z } from 'zod';

import { MAX_NAME_LENGTH, type NumberRange } from '@/lib/limits';

import type { Formatter } from './formatter';
import { t } from './i18n';
import { formatRangeError, isInputBlank, type NumberInput, readNumberInput } from './numberInput';

/** Outputs the value in stored units. */
export function createNumberSchema(
  formatter: Formatter,
  range: NumberRange,
): z.ZodType<number, NumberInput> {
  return z
    .custom<NumberInput>()
    .transform((input) => readNumberInput(formatter, input, range))
    .pipe(z.number(formatRangeError(formatter, range)));
}

/** Outputs undefined for a blank field. */
export function createOptionalNumberSchema(
  formatter: Formatter,
  range: NumberRange,
): z.ZodType<number | undefined, NumberInput> {
  return z
    .custom<NumberInput>()
    .transform((input) =>
      isInputBlank(input) ? undefined : (readNumberInput(formatter, input, range) ?? NaN),
    )
    .pipe(z.number(formatRangeError(formatter, range)).optional());
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, t('format.lengthError', { count: maxLength }));
}

export function createNameSchema(requiredMessage: string): z.ZodString {
  return createTextSchema(MAX_NAME_LENGTH).min(1, requiredMessage);
}

/** Outputs undefined for a blank field. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | undefined, string> {
  return createTextSchema(maxLength).transform((text) => text || undefined);
}
