import type { ReactNode } from 'react';

import { NumberField, type NumberFieldProps } from '@/ui/form/NumberField';
import {
  type ControlledNumber,
  type NumberFieldState,
  useControlledNumber,
} from '@/ui/form/useControlledNumber';

type CalculatorFieldProps = ControlledNumber & Omit<NumberFieldProps, keyof NumberFieldState>;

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
