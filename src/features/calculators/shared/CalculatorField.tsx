import { type ReactNode, useState } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import {
  createNumberInput,
  formatRangeError,
  isInputBlank,
  type NumberInput,
  readNumberInput,
} from '@/i18n/numberInput';
import type { NumberRange } from '@/lib/limits';
import { NumberField, type NumberFieldProps } from '@/ui/form/NumberField';
import type { LiveNumber } from '@/ui/form/useLiveNumber';

interface ControlledNumber {
  range: NumberRange;
  /** In stored units. Undefined while the field is invalid, or blank without a `blankValue`. */
  value: number | undefined;
  onChange: (value: number | undefined) => void;
  blankValue?: number;
}

/** Like `useLiveNumber`, for a value that the parent owns. */
export function useControlledNumber({
  range,
  value,
  onChange,
  blankValue,
}: ControlledNumber): LiveNumber['fieldProps'] {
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

type CalculatorFieldProps = ControlledNumber &
  Omit<NumberFieldProps, keyof LiveNumber['fieldProps']>;

export function CalculatorField({
  range,
  value,
  onChange,
  blankValue,
  ...props
}: CalculatorFieldProps): ReactNode {
  const fieldProps = useControlledNumber({ range, value, onChange, blankValue });
  return <NumberField {...fieldProps} {...props} />;
}
