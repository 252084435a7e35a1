import { useState } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import {
  createNumberInput,
  formatRangeError,
  isInputBlank,
  type NumberInput,
  readNumberInput,
} from '@/i18n/numberInput';
import type { NumberRange } from '@/lib/limits';

import type { NumberFieldProps } from './NumberField';

export type NumberFieldState = Pick<NumberFieldProps, 'quantity' | 'value' | 'onChange' | 'error'>;

export interface ControlledNumber {
  range: NumberRange;
  /** In stored units. Undefined while the field is invalid, or blank without a `blankValue`. */
  value: number | undefined;
  onChange: (value: number | undefined) => void;
  blankValue?: number;
}

/** Holds the text of a number field, and reports its value to the caller on every keystroke. */
export function useControlledNumber({
  range,
  value,
  onChange,
  blankValue,
}: ControlledNumber): NumberFieldState {
  const formatter = useFormatter();
  const [typed, setTyped] = useState<{ input: NumberInput; value: number | undefined }>();

  // The typed text stays until something else, such as a preset, changes the value.
  const input =
    typed && typed.value === value
      ? typed.input
      : createNumberInput(formatter, value === blankValue ? undefined : value, range.quantity);
  const isInvalid = value === undefined && !isInputBlank(input);

  function handleChange(newInput: NumberInput): void {
    const newValue = isInputBlank(newInput)
      ? blankValue
      : readNumberInput(formatter, newInput, range);
    setTyped({ input: newInput, value: newValue });
    onChange(newValue);
  }

  return {
    quantity: range.quantity,
    value: input,
    onChange: handleChange,
    error: isInvalid ? formatRangeError(formatter, range) : undefined,
  };
}
