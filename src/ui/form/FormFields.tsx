// The design system's inputs, bound to react-hook-form.
import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import type { NumberInput } from '@/i18n/numberInput';

import { ChipGroup, type ChipGroupProps } from '../ChipGroup';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { NumberField, type NumberFieldProps } from './NumberField';
import { TextField, type TextFieldProps } from './TextField';

type BoundProps<Props, Values extends FieldValues, Output, Name> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText'
> & {
  control: Control<Values, unknown, Output>;
  name: Name;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output, FieldPathByValue<Values, string>>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<NumberFieldProps, Values, Output, FieldPathByValue<Values, NumberInput>>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <NumberField
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SwitchRowProps, Values, Output, FieldPathByValue<Values, boolean>>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}

export function FormChipGroup<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  control,
  name,
  ...props
}: BoundProps<ChipGroupProps<FieldPathValue<Values, Name>>, Values, Output, Name>): ReactNode {
  const { field } = useController({ control, name });
  return <ChipGroup value={field.value} onChange={field.onChange} {...props} />;
}
