import { useState } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import {
  createNumberInput,
  formatRangeError,
  isInputBlank,
  readNumberInput,
} from '@/i18n/numberInput';
import type { NumberRange } from '@/lib/limits';

import type { NumberFieldProps } from './NumberField';

export interface LiveNumber {
  /** In stored units. Undefined while the field is blank or invalid. */
  value: number | undefined;
  isBlank: boolean;
  setValue: (value: number | undefined) => void;
  fieldProps: Pick<NumberFieldProps, 'quantity' | 'value' | 'onChange' | 'error'>;
}

/** The state of a NumberField whose result is calculated on every keystroke. */
export function useLiveNumber(range: NumberRange, initialValue?: number): LiveNumber {
  const formatter = useFormatter();
  const [input, setInput] = useState(() =>
    createNumberInput(formatter, initialValue, range.quantity),
  );
  const value = readNumberInput(formatter, input, range);
  const isBlank = isInputBlank(input);

  return {
    value,
    isBlank,
    setValue: (newValue) => setInput(createNumberInput(formatter, newValue, range.quantity)),
    fieldProps: {
      quantity: range.quantity,
      value: input,
      onChange: setInput,
      error: value === undefined && !isBlank ? formatRangeError(formatter, range) : undefined,
    },
  };
}
