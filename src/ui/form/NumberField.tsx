import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import type { NumberInput } from '@/i18n/numberInput';
import type { Quantity } from '@/lib/units';

import { Text } from '../Text';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  /** Selects the unit label, which follows the unit settings. */
  quantity: Quantity;
  value: NumberInput;
  onChange: (value: NumberInput) => void;
}

export function NumberField({ quantity, value, onChange, ...props }: NumberFieldProps): ReactNode {
  const { getUnitLabel } = useFormatter();
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      textVariant="numberSmall"
      value={value.text}
      onChangeText={(text) => onChange({ text })}
      trailing={
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {getUnitLabel(quantity)}
        </Text>
      }
      {...props}
    />
  );
}
