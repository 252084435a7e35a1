import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { useFormatter } from '@/i18n/FormatterProvider';
import { createNumberInput, type NumberInput, readNumberInput } from '@/i18n/numberInput';
import type { NumberRange } from '@/lib/limits';

import { ChipGroup, type ChipGroupProps } from '../ChipGroup';

interface FormPresetChipsProps<Values extends FieldValues, Output> extends Pick<
  ChipGroupProps<number>,
  'label' | 'layout'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, NumberInput>;
  range: NumberRange;
  /** In stored units. */
  presets: readonly number[];
}

/** Chips that fill the form's number field `name` with a common value. */
export function FormPresetChips<Values extends FieldValues, Output>({
  control,
  name,
  range,
  presets,
  ...props
}: FormPresetChipsProps<Values, Output>): ReactNode {
  const formatter = useFormatter();
  const { field } = useController({ control, name });
  const { quantity } = range;
  return (
    <ChipGroup
      options={presets.map((value) => ({
        value,
        label: formatter.formatQuantity(value, quantity),
      }))}
      value={readNumberInput(formatter, field.value, range)}
      onChange={(value) => field.onChange(createNumberInput(formatter, value, quantity))}
      {...props}
    />
  );
}
