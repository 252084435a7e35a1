// The state of a number field, and its conversion to and from stored units.
import { isInRange, type NumberRange } from '@/lib/limits';
import { parseNumber } from '@/lib/parseNumber';
import { convertToStoredUnit, type Quantity } from '@/lib/units';

import type { Formatter } from './formatter';
import { t } from './i18n';

export interface NumberInput {
  text: string;
  /** The stored value behind the rounded `text`. Typing drops it, so an untouched field saves unchanged. */
  exactValue?: number;
}

export function createNumberInput(
  formatter: Formatter,
  value: number | undefined,
  quantity: Quantity,
): NumberInput {
  if (value === undefined) return { text: '' };
  return { text: formatter.formatInputText(value, quantity), exactValue: value };
}

export function isInputBlank(input: NumberInput): boolean {
  return input.text.trim() === '';
}

/** Returns the value in stored units, or undefined when it is blank, invalid or out of range. */
export function readNumberInput(
  formatter: Formatter,
  input: NumberInput,
  range: NumberRange,
): number | undefined {
  const typedValue = parseNumber(input.text, formatter.locale.decimalSeparator);
  if (typedValue === undefined) return undefined;
  const value =
    input.exactValue ?? convertToStoredUnit(typedValue, range.quantity, formatter.units);
  return isInRange(value, range) ? value : undefined;
}

export function formatRangeError(
  formatter: Formatter,
  { quantity, min, max, isInteger }: NumberRange,
): string {
  return t(isInteger ? 'format.integerRangeError' : 'format.rangeError', {
    min: formatter.formatValue(min, quantity),
    max: formatter.formatQuantity(max, quantity),
  });
}
